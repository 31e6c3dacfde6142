:root {
  --panel-font: 'Nunito Sans', system-ui, sans-serif;
  --panel-page: #f0eaf0;
  --panel-card: #ffffff;
  --panel-border: #dccfdc;
  --panel-text: #1e1e2e;
  --panel-text-secondary: #6b4d69;
  --panel-primary: #5b1a57;
  --panel-on-primary: #ffffff;
  --panel-flash: #b8305a;
  --panel-vibration: #6a3fc0;
  --panel-sound: #0b6e8a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --panel-page: #15151f;
    --panel-card: #242436;
    --panel-border: #3d3d56;
    --panel-text: #faf7fa;
    --panel-text-secondary: #c8b4c7;
    --panel-primary: #e9b3e4;
    --panel-on-primary: #3d0f3a;
    --panel-flash: #ff95aa;
    --panel-vibration: #c3adff;
    --panel-sound: #7fd6ee;
  }
}

.panel {
  container-type: inline-size;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  padding: 28px 2px;
  font: 14px / 1.4 var(--panel-font);
  color: var(--panel-text);
  color-scheme: light dark;
}

.panel :is(h1, h2, p) {
  margin: 0;
}

.panel h1,
.panel-clock strong {
  font-size: 24px;
  font-variant-numeric: tabular-nums;
}

.panel h2 {
  font-size: 15px;
}

.panel-header {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}

.panel-clock {
  flex: none;
  text-align: right;
}

.panel-hint,
.panel-item span,
.panel-lane output {
  font-size: 13px;
  color: var(--panel-text-secondary);
}

.panel-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 14px;
}

.panel-card,
.panel-stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}

.panel-card {
  gap: 10px;
  padding: 16px;
  border: 1px solid var(--panel-border);
  border-radius: 16px;
  background: var(--panel-card);
}

.panel-stack > :last-child {
  flex: 1;
}

.panel-tabs {
  display: flex;
}

.panel-tabs button {
  flex: auto;
  padding: 10px 0;
  border: 0;
  border-bottom: 2px solid var(--panel-border);
  font: 600 14px var(--panel-font);
  color: var(--panel-text-secondary);
  background: none;
  cursor: pointer;
}

.panel-tabs [aria-selected='true'] {
  border-color: var(--panel-primary);
  color: var(--panel-primary);
}

@container (width < 480px) {
  .panel-tabs {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
  }
}

.panel-lane {
  display: grid;
  grid-template-columns: 40px 88px 1fr;
  align-items: center;
  gap: 10px;
}

.panel-lane[data-channel='flash'] {
  --lane-colour: var(--panel-flash);
}

.panel-lane[data-channel='vibration'] {
  --lane-colour: var(--panel-vibration);
}

.panel-lane[data-channel='sound'] {
  --lane-colour: var(--panel-sound);
}

.panel-lane output {
  display: block;
  white-space: nowrap;
}

.panel-lane svg {
  padding: 10px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--lane-colour) 14%, transparent);
  fill: none;
  stroke: var(--lane-colour);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.panel-lane[data-playing='true'] svg {
  background: var(--lane-colour);
  stroke: var(--panel-card);
}

.panel-track {
  position: relative;
  height: 28px;
  overflow: hidden;
  background: linear-gradient(var(--panel-border) 0 0) center / 100% 2px no-repeat;
}

.panel-track i {
  position: absolute;
  top: 50%;
  translate: 0 -50%;
  border-radius: 4px;
  background: color-mix(in srgb, var(--lane-colour) 30%, var(--panel-card));
}

.panel-lane[data-playing='true'] i {
  background: var(--lane-colour);
}

.panel-track b {
  position: absolute;
  inset-block: 0;
  width: 2px;
  background: var(--panel-text);
  animation: panel-playhead linear forwards;
}

@keyframes panel-playhead {
  from {
    left: 0;
  }

  to {
    left: 100%;
  }
}
