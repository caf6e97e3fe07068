/* The root element itself takes the phone's size, because the safe-area frame is measured on it. */
html:has(.desktop-panel) {
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 48px);
  --panel-width: 300px;
  --panel-gap: 44px;
  --phone-left: calc((100vw - var(--phone-width) - var(--panel-gap) - var(--panel-width)) / 2);
  --phone-top: calc((100vh - var(--phone-height)) / 2);

  width: var(--phone-width);
  height: var(--phone-height);
  margin: var(--phone-top) 0 0 var(--phone-left);
  background: #e9eaee;
}

@media (prefers-color-scheme: dark) {
  html:has(.desktop-panel) {
    background: #242427;
  }
}

#root:has(.desktop-panel) {
  overflow: hidden;
  border-radius: 24px;
  box-shadow:
    0 0 0 10px #050505,
    0 0 0 11px #545458,
    0 24px 64px rgb(0 0 0 / 35%);
}

.desktop-panel {
  position: fixed;
  top: var(--phone-top);
  left: calc(var(--phone-left) + var(--phone-width) + var(--panel-gap));
  width: var(--panel-width);
  max-height: var(--phone-height);
  overflow-y: auto;
}
