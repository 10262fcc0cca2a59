/* Scroll bars, tick boxes and the calendar follow the theme too. */
:root {
  color-scheme: light dark;
}

textarea {
  field-sizing: content;
}

@media (hover: hover) {
  :is(button, a, [role='radio'], [role='checkbox']):not(:disabled):hover {
    filter: brightness(0.95);
  }
}
