/* Preview.js sets the colour variables from the app's theme. */

body {
  margin: 0;
}

.preview {
  position: fixed;
  inset: 0;
  display: flex;
  background: var(--background);
}

.preview.wide {
  --stage-height: min(100dvh - 24px, 880px);
  align-items: center;
  justify-content: center;
  gap: 28px;
  padding: 0 8px 0 24px;
  background: radial-gradient(
      60% 80% at 22% 50%,
      color-mix(in srgb, var(--tint) 55%, transparent),
      transparent
    ),
    var(--background);
}

/* Element rules are scoped, so that none reaches the app. */
.simulator-ui {
  color: var(--text);
  font: 13px/18px Roboto, sans-serif;
}

:where(.simulator-ui, .simulator-ui *) {
  box-sizing: border-box;
}

:where(.simulator-ui) :is(h2, h3, p) {
  margin: 0;
}

:where(.simulator-ui) :is(svg, img) {
  flex: none;
}

:where(.simulator-ui) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

.simulator-ui :focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 1px;
}

.hint {
  color: var(--muted);
}

.entry {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
}

.entry-text {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.entry-text > * {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: var(--line-count, 2);
}

.entry-text small {
  font-size: 12px;
}

.entry-text strong {
  font-weight: 500;
}

.entry.output {
  align-items: flex-start;
}
