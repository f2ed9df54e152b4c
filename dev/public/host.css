/* Cool greys, so that it is plain where the host ends and the plug-in begins. */
.host {
  --ground: #14171c;
  --bar: #1f242c;
  --control: #2c333e;
  --line: #39424f;
  --text: #e8edf4;
  --text-secondary: #9ba7b8;
  --accent: #7cc4ff;

  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  background: var(--ground);
}

.bar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
  padding: 8px 12px;
  background: var(--bar);
  color: var(--text);
  font:
    13px Inter-Medium,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
.host > .bar {
  padding: 12px 24px;
  border-bottom: 1px solid var(--line);
}
.bar h1,
.bar h2 {
  margin: 0;
  font:
    14px Inter-SemiBold,
    sans-serif;
}
.bar h1 {
  margin-right: 12px;
  font:
    18px BricolageGrotesque-Bold,
    sans-serif;
}
.bar label {
  display: flex;
  gap: 8px;
  align-items: center;
  color: var(--text-secondary);
}
.bar button,
.bar select,
.bar input[type='number'],
.position {
  box-sizing: border-box;
  height: 34px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 6px;
  background: var(--control);
  color: var(--text);
  font: inherit;
}
.bar button {
  cursor: pointer;
}
.bar button:hover,
.bar input:focus-visible {
  border-color: var(--accent);
}
.bar button:disabled {
  border-color: var(--line);
  opacity: 0.4;
  cursor: default;
}
.bar button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--ground);
}
.bar input[type='number'] {
  width: 76px;
}
.bar select {
  width: 132px;
}
.bar input[type='range'] {
  flex: 1;
  min-width: 64px;
  accent-color: var(--accent);
}
.bar output {
  min-width: 60px;
  text-align: right;
}
.bar .position {
  min-width: 72px;
  background: var(--ground);
  color: var(--accent);
  font-size: 16px;
  line-height: 32px;
  text-align: center;
}
.note {
  flex: 1;
  color: var(--text-secondary);
  white-space: nowrap;
}
.host > .bar .note {
  text-align: right;
}

.workspace {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 24px;
  place-content: flex-start;
  align-items: flex-start;
  padding: 24px;
  overflow: auto;
  background: radial-gradient(var(--control) 1px, transparent 1px) 0 0 / 24px
    24px;
  scrollbar-width: thin;
}
.window {
  flex: none;
  width: min-content;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 10px;
  box-shadow: 0 16px 40px #0008;
}

/* The bottom padding keeps the browser's resize handle clear of the keyboard. */
.view {
  display: flex;
  min-width: 320px;
  min-height: 160px;
  padding-bottom: 14px;
  overflow: hidden;
  background: #0b0b0b content-box;
  resize: both;
}
.window:has(.view) {
  background: var(--bar);
}
.closed-view {
  margin: auto;
  color: var(--text-secondary);
  font:
    13px Inter-Medium,
    sans-serif;
}
