import { memoizeByReference } from './memoizeByReference';
import { getContactIndex, isSenderIndexed, parseSender } from './senders';
import { foldQuery, foldText } from './textSearch';

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

// Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han have no spaces between
// words, and Korean attaches particles to them.
const UNSPACED_SCRIPT =
  /[\u0e00-\u11ff\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;

const isSpacedWordCharacter = character =>
  character !== undefined &&
  WORD_CHARACTER.test(character) &&
  !UNSPACED_SCRIPT.test(character);

const isWordBoundary = (text, index) =>
  !isSpacedWordCharacter(text[index - 1]) ||
  !isSpacedWordCharacter(text[index]);

function containsWord(text, word) {
  let index = text.indexOf(word);
  while (index !== -1) {
    if (
      isWordBoundary(text, index) &&
      isWordBoundary(text, index + word.length)
    ) {
      return true;
    }
    index = text.indexOf(word, index + 1);
  }
  return false;
}

const foldWords = memoizeByReference(words =>
  words.map(foldQuery).filter(Boolean),
);

// Names are folded on both sides, because the user may have typed them.
const indexPeople = memoizeByReference(people =>
  getContactIndex(
    people.map(person => ({
      ...person,
      displayName: foldText(person.displayName),
    })),
  ),
);

function matchesPeople(post, entries, people) {
  const isListed = ({ senderName, senderNumber }) =>
    isSenderIndexed(
      { senderName: senderName && foldText(senderName), senderNumber },
      indexPeople(people),
    );
  return entries.some(isListed) || isListed(parseSender(post.title));
}

function matchesWords(post, entries, words) {
  const { title, conversationTitle, text, subText } = post;
  const texts = new Set([title, conversationTitle, text, subText]);
  entries.forEach(entry => texts.add(entry.text));
  const foldedText = foldText(Array.from(texts).join('\0'));
  return foldWords(words).some(word => containsWord(foldedText, word));
}

/**
 * Whether one of the allowlist's `people` or `words` lets `post` through. A
 * redacted post counts as a match, because its sender and text are unknown.
 */
export const isAllowlisted = (post, entries, { people, words }) =>
  (people.length > 0 &&
    (post.isRedacted || matchesPeople(post, entries, people))) ||
  (words.length > 0 && (post.isRedacted || matchesWords(post, entries, words)));
