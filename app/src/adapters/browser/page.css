/* Scrollbars and autofill follow the theme. */
:root {
  color-scheme: light dark;
}

/* Panels and scroll views clip a focus ring that is drawn outside its control. */
:focus-visible {
  outline-offset: -2px;
}

/* A field that takes the focus scrolls into view with its label and its error. */
input,
textarea {
  scroll-margin-block: 32px 48px;
}

/* MapLibre's controls have only a light style. */
@media (prefers-color-scheme: dark) {
  .maplibregl-ctrl {
    filter: invert(0.9);
  }
}
