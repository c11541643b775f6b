.panel {
  gap: 16px;
  align-content: start;
  overflow-y: auto;
  background: var(--panel-ground);
  color: var(--panel-text);
  font:
    14px/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
.panel h2 {
  margin: 0;
  font-size: 17px;
}
.panel h3 {
  margin: 0 0 8px;
  font-size: 13px;
}
.panel small {
  display: block;
  color: var(--panel-muted);
  font-size: 12px;
}
.panel p {
  margin: 8px 0 0;
  white-space: pre-wrap;
}
.panel a {
  color: var(--panel-accent);
}
.panel [role='alert'] {
  color: var(--panel-red);
}
.panel ul {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 0;
  list-style: none;
}
.panel :is(button, select, li:not(:has(button))) {
  padding: 8px 12px;
  border: 1px solid var(--panel-line);
  border-radius: 8px;
  background: var(--panel-card);
  color: inherit;
  font: inherit;
}
.panel :is(button, summary, label) {
  cursor: pointer;
}
.panel li button,
.panel-people button {
  width: 100%;
  text-align: left;
}
.panel button:is(:hover, [aria-pressed='true']) {
  border-color: var(--panel-accent);
  color: var(--panel-accent);
}
.panel button[aria-pressed='true'] {
  box-shadow: inset 0 0 0 1px;
}
.panel button:disabled {
  opacity: 0.5;
}
.panel-people {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px;
}
.panel-people a {
  place-self: center;
  padding: 8px 0;
}
.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.panel-buttons button {
  flex: 1;
  white-space: nowrap;
}
.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
  margin-top: 4px;
}
.panel-row input {
  width: 20px;
  height: 20px;
  accent-color: var(--panel-accent);
}
.panel-priority {
  float: right;
  margin-left: 8px;
  color: var(--panel-muted);
  font-size: 11px;
  font-weight: 700;
  text-transform: uppercase;
}
.panel-priority.high {
  color: var(--panel-red);
}
