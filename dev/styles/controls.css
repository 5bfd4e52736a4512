.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 30px;
  padding: 0 10px;
  border-radius: 8px;
  font-weight: 500;
  white-space: nowrap;
}

.button:hover {
  box-shadow: inset 0 0 0 1px var(--link);
}

.button:active,
.entry-button:active {
  opacity: 0.6;
}

.button.outlined,
.segments,
.input {
  border: 1px solid var(--border);
  background: var(--control-background, var(--card));
}

.button.filled {
  background: var(--primary);
  color: var(--onPrimary);
}

.button.tonal {
  background: var(--tint);
  color: var(--link);
}

.button.plain {
  color: var(--link);
}

.button.icon-only {
  width: 30px;
  padding: 0;
  color: var(--muted);
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.button-row > .button {
  flex: auto;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
}

.entry-button {
  flex: 1;
}

.entry-button:hover strong {
  text-decoration: underline;
}

.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 24px;
}

.input {
  min-width: 0;
  min-height: 26px;
  padding: 0 6px;
  border-radius: 8px;
  color: inherit;
  font: inherit;
}

.input::placeholder {
  color: var(--muted);
}

.switch-track {
  flex: none;
  width: 2.6em;
  padding: 0.25em;
  border-radius: 1em;
  background: var(--border);
  transition: background 120ms;
}

.switch-track::before {
  content: '';
  display: block;
  width: 1em;
  height: 1em;
  border-radius: 50%;
  background: var(--muted);
  transition: translate 120ms;
}

.switch[aria-checked='true'] .switch-track {
  background: var(--primary);
}

.switch[aria-checked='true'] .switch-track::before {
  background: var(--onPrimary);
  translate: 1.1em;
}
