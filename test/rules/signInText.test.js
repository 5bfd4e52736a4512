import { readFileSync } from 'node:fs';
import { isSignInText } from '../../src/domain/signIn/isSignInText';
import TERMS_BY_LANGUAGE from '../../src/domain/signIn/terms.json';

/** The fixtures are model-written and model-labelled. */
const readTexts = (fileName, label) =>
  readFileSync(require.resolve(`../fixtures/signIn/${fileName}`), 'utf8')
    .split('\n')
    .map(line => line.split('\t'))
    .filter(([lineLabel]) => lineLabel === label)
    .map(([, text]) => text.replaceAll('\\n', '\n'));

const getMatchRatio = texts => texts.filter(isSignInText).length / texts.length;

it.each(readTexts('examples.tsv', 'code'))('recognises %j', text => {
  expect(isSignInText(text)).toBe(true);
});

it.each(readTexts('examples.tsv', 'other'))('rejects %j', text => {
  expect(isSignInText(text)).toBe(false);
});

it('recognises 9 in 10 held-out codes, and at most 1 in 200 other texts', () => {
  expect(
    getMatchRatio(readTexts('heldOut.tsv', 'code')),
  ).toBeGreaterThanOrEqual(0.9);
  expect(getMatchRatio(readTexts('heldOut.tsv', 'other'))).toBeLessThanOrEqual(
    0.005,
  );
});

it.each([
  ['upper case', 'DEIN BESTÄTIGUNGSCODE LAUTET 771204'],
  ['decomposed accents', 'Tu código es 7712'.normalize('NFD')],
  ['direction marks', 'رمز التحقق: \u200e771-204\u200f'],
  ['no-break spaces', 'Votre code\u202f:\u00a0771\u00a0204'],
  ['Windows line breaks', 'Your code\r\n7712\r\n'],
  ['Arabic letters in Persian', 'كد تاييد: 77120'],
])('recognises a code with %s', (_, text) => {
  expect(isSignInText(text)).toBe(true);
});

it.each([
  '',
  '482913',
  '1 '.repeat(50_000),
  'a.'.repeat(50_000),
  '\ud83d code',
])('rejects degenerate text %#', text => {
  expect(isSignInText(text)).toBe(false);
});

it('has no empty term and no wildcard inside a term', () => {
  const terms = Object.values(TERMS_BY_LANGUAGE)
    .flatMap(Object.values)
    .flatMap(list => list.split(', '));
  expect(
    terms.filter(term => !/^\*?[^*,\s]([^*,]*[^*,\s])?\*?$/.test(term)),
  ).toEqual([]);
});
