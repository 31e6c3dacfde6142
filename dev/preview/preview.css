:root {
  --status-bar-height: 32px;
  --gesture-bar-height: 20px;
}

/* A desktop browser reports no insets. The safe-area provider measures this element's padding. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--gesture-bar-height) !important;
}

/* Android's scroll indicators take no width. */
#root:not(:has(.workbench)) * {
  scrollbar-width: none;
}

.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 36px;
  padding: 0 24px;
  background: var(--panel-page);
}

.workbench-phone {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #14121c;
  border-radius: 42px;
  background: #14121c;
  box-shadow:
    0 0 0 1.5px #55506a,
    0 24px 48px rgb(30 10 30 / 25%);
}

.workbench-panel {
  flex: 0 1 860px;
  min-width: 0;
  overflow-y: auto;
}

.system-ui {
  display: contents;
  font-family: var(--panel-font);
}

.system-bars {
  position: fixed;
  inset: 0;
  color: light-dark(#1e1e2e, #faf7fa);
  pointer-events: none;
}

.system-bars::before {
  content: attr(data-time);
  margin-left: 24px;
  font: 600 13px / var(--status-bar-height) var(--panel-font);
}

.system-bars::after {
  content: '';
  position: absolute;
  bottom: 8px;
  left: calc(50% - 54px);
  width: 108px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}

.system-bars svg {
  position: absolute;
  top: 10px;
  right: 22px;
  height: 12px;
  fill: currentColor;
  fill-rule: evenodd;
}

.system-launcher {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  color: white;
  background: linear-gradient(160deg, #1e1e2e, #5b1a57);
}

.system-launcher + .system-bars {
  color: white;
}

.system-launcher strong {
  font-size: 72px;
  font-weight: 300;
}

.system-drawer {
  position: fixed;
  inset: 0;
  padding: 16px 12px 0;
  overflow-y: auto;
  background: var(--panel-page);
}

.system-drawer-handle {
  position: fixed;
  top: 0;
  left: 50%;
  translate: -50%;
  padding: 6px 16px;
  border: 0;
  border-radius: 0 0 12px 12px;
  font: 700 13px var(--panel-font);
  color: var(--panel-on-primary);
  background: var(--panel-primary);
  cursor: pointer;
}

.system-dialog {
  padding: 24px;
  border: 0;
  border-radius: 28px;
  font: 600 14px var(--panel-font);
  color: var(--panel-text);
  background: var(--panel-card);
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}

.system-dialog input {
  display: block;
  margin: 16px 0;
  padding: 8px 20px;
  border: 0;
  border-radius: 12px;
  font: 44px var(--panel-font);
  color: inherit;
  color-scheme: light dark;
  background: var(--panel-page);
}

.system-dialog button {
  float: right;
  padding: 12px 16px;
  border: 0;
  font: inherit;
  color: var(--panel-primary);
  background: none;
  cursor: pointer;
}
