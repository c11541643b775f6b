.picker-backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: flex-end;
  background: rgb(0 0 0 / 50%);
}
.picker {
  box-sizing: border-box;
  width: 100%;
  max-height: 100%;
  overflow-y: auto;
  padding: 20px 16px 16px;
  border-radius: 8px 8px 0 0;
  background: var(--surface);
  color: var(--text);
  font: 16px var(--text-font);
}
.picker h2 {
  margin: 0 0 12px;
  font: 18px var(--heading-font);
}
.picker h3 {
  margin: 0;
  font: 15px var(--heading-font);
}
.picker small,
.picker legend {
  padding: 0 0 4px;
  color: var(--muted);
  font-size: 13px;
}
.picker [role='alert'] {
  color: var(--error);
}
.picker button {
  display: grid;
  place-items: center;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.picker button:hover {
  background: var(--line);
}
.picker button:disabled {
  opacity: 0.35;
  pointer-events: none;
}
.picker button[aria-pressed='true'],
.picker button.picker-done {
  background: var(--accent);
  color: var(--on-accent);
}
.picker input {
  box-sizing: border-box;
  width: 100%;
  height: 52px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: none;
  color: inherit;
  font: 24px var(--heading-font);
  text-align: center;
}
.picker input::-webkit-calendar-picker-indicator {
  display: none;
}
.picker-month {
  display: grid;
  grid-template-columns: 44px 1fr 44px;
  align-items: center;
  text-align: center;
}
.picker-days {
  display: grid;
  grid-template: 28px repeat(6, 44px) / repeat(7, 1fr);
  align-items: center;
  text-align: center;
}
.picker-choices {
  display: flex;
  flex-wrap: wrap;
  margin: 12px 0 0;
  padding: 0;
  border: 0;
}
.picker-choices button {
  flex: 1 0 16%;
}
.picker-actions {
  display: flex;
  gap: 8px;
  margin-top: 12px;
}
.picker-actions button {
  flex: 1;
  border: 1px solid var(--line);
}
