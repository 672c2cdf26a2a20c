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

/* The colours of each theme, for the time until the script has loaded. */
body {
  --action: #0068c9;
  --gradient: #abebeb 6%, #78d0ff 25%, #c8faf2 57%, #c2ebf2;
  margin: 0;
  background: #ecf1f3;
  color: #14181f;
}

@media screen and (prefers-color-scheme: dark) {
  body {
    --action: #5dbfff;
    --gradient: #1b6f73 6%, #14607f 25%, #10161c 57%, #0e1919;
    background: #171717;
    color: #f2f5f9;
  }
}

/* In the system's font, so that the script has the link to itself. */
.starting {
  flex: 1;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.75rem;
  background: linear-gradient(165deg, var(--gradient));
  font-family: system-ui, sans-serif;
}

.starting svg {
  width: 64px;
  fill: none;
  stroke: var(--action);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.starting h1 {
  margin: 0 0 1.5rem;
  font-size: 2.25rem;
  font-weight: 700;
  line-height: 2.5rem;
}

.starting [role='progressbar'] {
  box-sizing: border-box;
  width: 36px;
  height: 36px;
  border: 4px solid var(--action);
  border-right-color: transparent;
  border-radius: 50%;
  animation: turn 0.75s linear infinite;
}

/* Only a script that never came takes this long, and an installed app has no reload button. */
.starting a {
  position: absolute;
  bottom: 15%;
  padding: 0.875rem;
  color: inherit;
  text-decoration: underline;
  animation: wait 60s step-end;
}

@keyframes turn {
  to {
    transform: rotate(1turn);
  }
}

@keyframes wait {
  from {
    visibility: hidden;
  }
}
