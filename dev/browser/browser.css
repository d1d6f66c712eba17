/* Focusing a field in a sheet that is still sliding in must not scroll the page behind it. */
#root main,
[role='dialog'] {
  overflow: clip;
}

/* gluestack positions toasts against the window, in containers that take pointer events. */
[data-testid='toast-layer'] {
  contain: layout;
}

[data-testid='toast-layer'] div {
  pointer-events: none !important;
}

[data-testid='toast-layer'] button {
  pointer-events: auto;
}

[role='dialog']:focus {
  outline: none;
}

:focus-visible {
  outline-offset: -2px;
}

#root main,
[role='dialog'] {
  scrollbar-color: var(--color-hairline) transparent;
}

body {
  font-synthesis: none;
  -webkit-tap-highlight-color: transparent;
}

/* The time input shows only while it has focus. Otherwise the app's own formatting shows. */
.time-input {
  position: absolute;
  inset: 0 -8px 0 auto;
  min-width: 100%;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: var(--color-sheet);
  color: var(--color-accent);
  opacity: 0;
  outline: none;
  cursor: pointer;
}

.time-input:focus {
  opacity: 1;
}
