/* Draws a clock, a battery and a home indicator in the safe-area insets of a screenshot. */
html::before,
html::after,
body::after {
  position: fixed;
  z-index: 10000;
  color: light-dark(#000, #fff);
  color-scheme: light dark;
  pointer-events: none;
}

html::before {
  content: '7:30';
  top: 0;
  left: calc(env(safe-area-inset-top) * 0.7);
  font: calc(10px + env(safe-area-inset-top) / 8) / env(safe-area-inset-top) Inter_600SemiBold;
}

html::after {
  content: '';
  top: calc(env(safe-area-inset-top) / 2 - 6px);
  right: calc(env(safe-area-inset-top) * 0.7);
  width: 16px;
  height: 8px;
  padding: 1px 5px 1px 1px;
  border: 1px solid;
  border-radius: 3.5px;
  background: currentColor content-box;
}

body::after {
  content: '';
  bottom: calc(env(safe-area-inset-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
