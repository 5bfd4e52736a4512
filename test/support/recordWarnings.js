/** Silences `console.warn` in each test, and returns the array of its messages. */
export function recordWarnings() {
  const warnings = [];
  beforeEach(() => {
    warnings.length = 0;
    jest
      .spyOn(console, 'warn')
      .mockImplementation((...parts) => warnings.push(parts.join(' ')));
  });
  afterEach(() => console.warn.mockRestore());
  return warnings;
}
