/* Focusing a control in a sheet or a week that is still sliding in must not scroll its container. */
#root main,
#root [data-testid='week-strip'],
#root [data-testid='carousel-content-container'],
[role='dialog'] {
  overflow: clip !important;
}

/* On a device, `pointerEvents: 'none'` on a closing sheet's container applies to all its descendants. */
[aria-hidden='true']:has([aria-modal]) {
  interactivity: inert;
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

[tabindex='-1']:focus {
  outline: none;
}

:focus-visible {
  outline-offset: -2px;
}

#root main,
[role='dialog'] {
  scrollbar-color: var(--color-separator) transparent;
}

/* A sideways swipe must not go back in the browser's history. */
html,
body {
  overscroll-behavior: none;
}

/* The stack sets the height from a variable, which it stops updating once its last card closes. */
body {
  height: 100% !important;
}

body {
  font-synthesis: none;
  -webkit-tap-highlight-color: transparent;
}

/* A browser has no system switch. These rules give react-native-web's the proportions of one. */
[data-testid='switch'] {
  width: 51px !important;
  height: 44px !important;
}

[data-testid='switch'] > :nth-child(1) {
  height: 31px;
  border-radius: 16px !important;
}

[data-testid='switch'] > :nth-child(2) {
  top: 8.5px;
  left: 2px;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background: var(--color-switchThumb) !important;
}

[data-testid='switch'] > :nth-child(2):has(+ :checked) {
  left: 22px;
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
