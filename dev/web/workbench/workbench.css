.workbench {
  --card: light-dark(#ffffff, #181a24);
  --border: light-dark(#dfe2e7, #2a2d3a);
  --secondary-text: light-dark(#555c69, #9ba1a8);
  --violet-text: light-dark(#5e1bdb, #b07cff);

  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 5vw, 64px);
  background: radial-gradient(circle at 38% 45%, #8a3ffc26, transparent 55%)
    light-dark(#eef0f4, #0f1017);
  color: light-dark(#1c1e21, #ffffff);
  font: 14px/1.45 PlusJakartaSans-Medium;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  border: 10px solid #000000;
  border-radius: 56px;
  background: #000000;
  box-shadow: 0 0 0 2px #454857, 0 24px 64px rgb(0 0 0 / 35%);
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar,
.camera-cutout,
.home-indicator {
  position: absolute;
  inset-inline: 0;
  margin: auto;
  pointer-events: none;
}

/* Inverts against the app, whichever theme it shows. */
.status-bar,
.home-indicator {
  mix-blend-mode: difference;
}

.status-bar {
  top: 14px;
  display: flex;
  justify-content: space-between;
  padding: 0 30px 0 46px;
  color: #ffffff;
  font: 15px PlusJakartaSans-Bold;
}

.status-bar > span {
  display: flex;
  align-items: center;
  gap: 6px;
}

.camera-cutout {
  top: 10px;
  width: 108px;
  height: 30px;
  border-radius: 15px;
  background: #000000;
}

.home-indicator {
  bottom: 8px;
  width: 132px;
  height: 5px;
  border-radius: 3px;
  background: #ffffff;
}

.dev-panel {
  display: grid;
  width: 330px;
  max-height: 100vh;
  gap: 12px;
  overflow-y: auto;
}

.dev-panel :is(h1, h2, p, strong) {
  margin: 0;
  font-weight: normal;
  overflow-wrap: anywhere;
}

.dev-panel h1 {
  font: 24px PlusJakartaSans-ExtraBold;
}

.dev-panel :is(h2, small) {
  color: var(--violet-text);
  font: 12px PlusJakartaSans-Bold;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.dev-panel section {
  display: grid;
  gap: 6px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.dev-panel strong {
  font: 16px PlusJakartaSans-Bold;
}

.dev-panel p {
  color: var(--secondary-text);
}

.dev-panel p[role='alert'] {
  color: light-dark(#b80000, #ff5c74);
}

.dev-panel label {
  display: flex;
  min-height: 32px;
  align-items: center;
  justify-content: space-between;
}

.dev-panel input {
  width: 20px;
  height: 20px;
  accent-color: #8a3ffc;
}

.dev-panel :is(a, button, select) {
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: 14px PlusJakartaSans-SemiBold;
  cursor: pointer;
}

.dev-panel :is(a, button) {
  margin-top: 4px;
  padding: 10px;
  text-align: center;
  text-decoration: none;
}

.dev-panel :is(a, button):hover {
  border-color: var(--violet-text);
}

.dev-panel button.primary {
  background: #8a3ffc;
  color: #ffffff;
}
