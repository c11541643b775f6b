:root {
  color-scheme: light dark;
  --panel-ground: light-dark(#e9e9f0, #0b0b10);
  --panel-card: light-dark(#fff, #1c1c26);
  --panel-text: light-dark(#1a1a26, #ececf4);
  --panel-muted: light-dark(#55556a, #a6a6ba);
  --panel-line: light-dark(#cfcfdc, #363646);
  --panel-accent: light-dark(#4338ca, #a5b4fc);
  --panel-red: light-dark(#b42318, #fda29b);
}
html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  height: 100%;
  flex-direction: column;
}
.phone-screen {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: clip;
}
.panel-banner {
  padding: 8px 16px;
  background: #1a1a26;
  color: #fff;
  font:
    13px system-ui,
    sans-serif;
  text-align: center;
}
.panel-banner strong {
  font-size: 16px;
  user-select: all;
}
/* As narrow as the app's margin, so that it covers nothing. */
.panel-handle {
  position: fixed;
  top: 42%;
  right: 0;
  z-index: 10001;
  width: 16px;
  height: 64px;
  padding: 0;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: var(--panel-muted);
  color: var(--panel-card);
  font:
    700 9px system-ui,
    sans-serif;
  letter-spacing: 1px;
  writing-mode: vertical-rl;
  cursor: pointer;
}
.panel {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: none;
  padding: 16px 24px;
}
.panel-handle[aria-expanded='true'] + .panel {
  display: grid;
}

@media (min-width: 860px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    background: var(--panel-ground);
  }
  /* The body is the phone: its transform keeps the app's sheets, which are fixed, inside the frame. */
  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin-right: 420px;
    overflow: visible;
    border: 6px solid #2a2a36;
    border-radius: 8px;
    transform: translate(0);
  }
  .panel-handle {
    display: none;
  }
  .panel {
    left: calc(100% + 32px);
    display: grid;
    width: 380px;
    padding: 0 4px;
  }
}

input[type='time']::-webkit-calendar-picker-indicator {
  display: none;
}
