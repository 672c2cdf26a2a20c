/* Unseen but laid out at the width of a page, so that its parts can measure themselves. */
@media screen {
  .print-sheet {
    position: fixed;
    top: 0;
    width: 180mm;
    visibility: hidden;
  }
}

@page {
  margin: 15mm;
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
