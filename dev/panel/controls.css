.panel-row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}

.panel-row .panel-field {
  flex: 1;
}

.panel-row .panel-field:has([type='datetime-local']) {
  flex-basis: 210px;
}

.panel-button {
  flex: none;
  height: 38px;
  padding: 0 14px;
  border: 1px solid var(--panel-border);
  border-radius: 19px;
  font: 600 13px var(--panel-font);
  color: var(--panel-primary);
  background: var(--panel-card);
  cursor: pointer;
}

.panel-button-primary {
  border-color: transparent;
  color: var(--panel-on-primary);
  background: var(--panel-primary);
}

.panel-button:enabled:hover {
  border-color: var(--panel-primary);
}

.panel-button:enabled:active {
  scale: 0.97;
}

.panel-button:disabled {
  opacity: 0.4;
  cursor: default;
}

.panel-field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  min-width: 0;
}

.panel-field span {
  font-size: 12px;
  font-weight: 600;
  color: var(--panel-text-secondary);
}

.panel-field :is(input, select) {
  box-sizing: border-box;
  width: 100%;
  height: 38px;
  padding: 0 10px;
  border: 1px solid var(--panel-border);
  border-radius: 10px;
  font: inherit;
  color: inherit;
  background: var(--panel-card);
}

.panel-toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
  cursor: pointer;
}

.panel-toggle input {
  appearance: none;
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, var(--thumb-colour) 8px, transparent 9px) left / 24px
    no-repeat var(--panel-border);
  transition: background 0.15s;
  cursor: inherit;
  --thumb-colour: var(--panel-text-secondary);
}

.panel-toggle input:checked {
  background-color: var(--panel-primary);
  background-position: right;
  --thumb-colour: var(--panel-on-primary);
}

.panel-item {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--panel-page);
}

.panel-item img {
  width: 34px;
}

.panel-item div {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}
