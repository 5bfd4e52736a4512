const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

// Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han have no spaces between
// words, and Korean attaches particles to them.
const UNSPACED_SCRIPT =
  /[\u0e00-\u11ff\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;

// `foldText` splits off the final consonant of a Hangul syllable and the
// voicing mark of a kana.
const SYLLABLE_CONTINUATION = /[\u1160-\u11ff]|\u3099|\u309a/;

const isSpacedWordCharacter = character =>
  character !== undefined &&
  WORD_CHARACTER.test(character) &&
  !UNSPACED_SCRIPT.test(character);

/** Whether a word can start or end at `index` of a folded text. */
export const isWordBoundary = (text, index) =>
  !(
    isSpacedWordCharacter(text[index - 1]) && isSpacedWordCharacter(text[index])
  ) && !SYLLABLE_CONTINUATION.test(text.charAt(index));

/** Whether `phrase` occurs in `text` as whole words. Both must be folded. */
export function containsPhrase(text, phrase) {
  let index = text.indexOf(phrase);
  while (index !== -1) {
    if (
      isWordBoundary(text, index) &&
      isWordBoundary(text, index + phrase.length)
    ) {
      return true;
    }
    index = text.indexOf(phrase, index + 1);
  }
  return false;
}
