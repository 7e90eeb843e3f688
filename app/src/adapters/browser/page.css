/* Scrollbars and autofill follow the theme. */
:root {
  color-scheme: light dark;
}

/* Panels and scroll views clip a focus ring that is drawn outside its control. */
:focus-visible {
  outline-offset: -2px;
}
