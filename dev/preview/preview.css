/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

:root {
  --status-bar-height: 44px;
  --home-bar-height: 24px;
}

@media (max-height: 700px) {
  :root {
    --status-bar-height: 24px;
    --home-bar-height: 0px;
  }
}

/* A browser cannot set env(), so this sizes the element from which the app reads its safe area. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-bar-height) !important;
}

/* The phone's clock and home bar, which show whether content stays clear of them. */
body::before,
body::after {
  position: fixed;
  z-index: 1;
  pointer-events: none;
  mix-blend-mode: difference;
}

body::before {
  content: '9:41' / '';
  top: 0;
  left: 28px;
  color: white;
  font: 600 14px / var(--status-bar-height) sans-serif;
}

body::after {
  content: '';
  bottom: calc(var(--home-bar-height) / 2 - 4px);
  left: 34%;
  width: 32%;
  height: 4px;
  border-radius: 2px;
  background: white;
}
