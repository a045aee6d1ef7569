:root {
  --inset-top: 54px;
  --inset-bottom: 34px;
  --status-glyph-height: 14px;
  --status-glyph-top: 19px;
}

/* A short window stands for a phone with a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
    --status-glyph-height: 10px;
    --status-glyph-top: 5px;
  }

  body::after {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  overflow: clip;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* Native text breaks a word that is wider than its parent. */
:where([dir='auto']) {
  max-width: 100%;
}

/* Native text inputs have no focus ring; the fields draw their own border. */
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The status bar and the home indicator: black on a light backdrop, white on a dark one. */
body::before,
body::after {
  content: '';
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(20);
}

body::before {
  inset: var(--status-glyph-top) 7% auto 12%;
  height: var(--status-glyph-height);
  mask:
    url('./frame/statusTime.svg') left / contain no-repeat,
    url('./frame/statusIcons.svg') right / contain no-repeat;
}

body::after {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
}
