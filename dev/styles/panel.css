.panel {
  display: grid;
  align-content: start;
  gap: 10px;
  overflow-y: auto;
  scrollbar-color: var(--border) transparent;
  scrollbar-width: thin;
}

.wide .panel {
  flex: 0 1 816px;
  height: 100%;
  padding-block: calc((100dvh - var(--stage-height)) / 2);
  padding-inline-end: 12px;
}

.narrow .panel {
  position: absolute;
  inset: 38% 0 0;
  padding: 16px;
  border-top: 1px solid var(--border);
  border-radius: 20px 20px 0 0;
  background: var(--background);
  box-shadow: 0 -8px 28px rgb(2 6 23 / 25%);
}

.panel-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}

.panel-header h2 {
  font-size: 21px;
  line-height: 27px;
}

.panel-columns {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 10px;
}

.panel-column {
  display: grid;
  flex: 2 1 280px;
  gap: 10px;
}

.panel-column.primary {
  flex: 3 1 440px;
}

.section {
  --control-background: var(--background);
  display: grid;
  gap: 5px;
  padding: 11px 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.primary .section {
  gap: 9px;
}

.section > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  color: var(--muted);
}

.section > header .button {
  margin: -6px -4px;
}

.section h3 {
  flex: none;
  font-size: 12px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.section .entry-text span {
  color: var(--secondary);
}

.section .output {
  --line-count: none;
}

.section progress {
  width: 88px;
  accent-color: var(--link);
}

.section summary {
  width: fit-content;
  padding: 3px 0;
  color: var(--link);
  font-weight: 500;
  cursor: pointer;
}

.post-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(138px, 48%), 1fr));
  gap: 6px;
}

.post-grid .button {
  justify-content: flex-start;
  gap: 8px;
  min-height: 42px;
  padding: 0 8px;
  border-radius: 12px;
  white-space: normal;
}

.post-form {
  display: grid;
  gap: 6px;
  margin-top: 6px;
}

.post-form .input {
  width: 76%;
  min-height: 30px;
}

.post-form .button {
  justify-self: end;
  padding: 0 20px;
}

.outcome {
  padding: 8px 10px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--link);
}

.quick-tile {
  min-height: 52px;
  margin-top: 4px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 26px;
  background: var(--background);
  transition: background 120ms, border-radius 120ms;
}

.quick-tile[aria-pressed='true'] {
  --secondary: var(--onPrimary);
  border-color: var(--primary);
  border-radius: 16px;
  background: var(--primary);
  color: var(--onPrimary);
}

.quick-tile:active {
  opacity: 0.6;
}
