html,
body,
#root {
  height: 100%;
}

/* Screens scroll inside themselves. Pulling down must not reload a form. */
html,
body {
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  flex-direction: column;
}

/* The page colour of each theme, shown until the script has loaded. */
body {
  margin: 0;
  background: #ecf1f3;
}

@media screen and (prefers-color-scheme: dark) {
  body {
    background: #171717;
    color: #f2f5f9;
  }
}
