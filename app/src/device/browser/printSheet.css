/* Unseen but laid out at the width of a page, so that its parts can measure themselves. */
@media screen {
  .print-sheet {
    position: fixed;
    top: 0;
    width: 180mm;
    visibility: hidden;
  }
}

/* A page that strays from the others still says which record it belongs to. */
@page {
  margin: 15mm;
  font:
    8pt Rubik-Regular,
    sans-serif;

  @bottom-left {
    content: var(--sheet-title);
  }

  @bottom-right {
    content: counter(page) ' / ' counter(pages);
  }
}

@media print {
  html:has(.print-sheet),
  body:has(.print-sheet) {
    height: auto;
    overflow: visible;
    background: white;
    color-scheme: light;
  }

  body:has(.print-sheet) > :not(.print-sheet) {
    display: none !important;
  }

  .print-sheet {
    print-color-adjust: exact;
  }
}
