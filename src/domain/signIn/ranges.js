// Maximum distances between two ranges, in characters.
export const ADJACENT_DISTANCE = 2;
export const PREPOSITION_DISTANCE = 5;
export const PHRASE_DISTANCE = 12;
export const CLAUSE_DISTANCE = 36;
export const SENTENCE_DISTANCE = 120;

const SENTENCE_END = /[.!?] |[。।\0]/;

/** Whether one of `ranges` is in the sentence of `range`, within `distance`. */
export const isNear = (text, range, ranges, distance) =>
  ranges.some(other => {
    const start = Math.min(range.end, other.end);
    const end = Math.max(range.start, other.start);
    return (
      end - start <= distance && !SENTENCE_END.test(text.slice(start, end))
    );
  });

export const isDisjoint = (range, other) =>
  other.end <= range.start || other.start >= range.end;
