const isMatchingWarning = ({ type, text }, pattern) =>
  type === 'warning' &&
  (typeof pattern === 'string' ? text.includes(pattern) : pattern.test(text));

/** Records the console errors, console warnings and page errors of `page`. */
export function watchConsole(page) {
  const entries = [];
  const patterns = [];

  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      entries.push({ type: message.type(), text: message.text() });
    }
  });
  page.on('pageerror', error => {
    entries.push({ type: 'page error', text: error.stack || error.message });
  });

  const isExpected = entry =>
    patterns.some(pattern => isMatchingWarning(entry, pattern));
  const wasLogged = pattern =>
    entries.some(entry => isMatchingWarning(entry, pattern));

  return {
    expectWarning(pattern) {
      patterns.push(pattern);
    },
    getViolations: () => [
      ...entries
        .filter(entry => !isExpected(entry))
        .map(({ type, text }) => `unexpected ${type}: ${text}`),
      ...patterns
        .filter(pattern => !wasLogged(pattern))
        .map(pattern => `missing warning: ${pattern}`),
    ],
  };
}
