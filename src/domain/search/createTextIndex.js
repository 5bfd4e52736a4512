import { buildSearchableText } from '../textSearch';

// Lines to skip at a time while looking for the line of a match.
const LINE_STRIDE = 64;

/**
 * Creates an append-only inverted index for substring search. A document is an
 * array of terms, and a word matches a document if one folded term contains it.
 * A search scans each distinct term once, however many documents have it.
 */
export function createTextIndex() {
  // The distinct terms, folded, one per line.
  let vocabulary = '';
  // Lines that the next search appends, so that `vocabulary` is copied only once.
  const pendingLines = [];
  const lineEnds = [];
  // Both hold the same arrays, each with the ids of one term's documents.
  const postingsByLine = [];
  const postingsByTerm = new Map();
  let documentCount = 0;
  let lastResult = null;

  function addTerm(term, postings) {
    const line = `${buildSearchableText(term)}\n`;
    pendingLines.push(line);
    lineEnds.push((lineEnds.at(-1) ?? 0) + line.length);
    postingsByTerm.set(term, postings);
    postingsByLine.push(postings);
  }

  /** Returns the id of the new document. Ids count from 0. */
  function addDocument(terms) {
    const documentId = documentCount;
    documentCount += 1;
    for (let index = 0; index < terms.length; index += 1) {
      const postings = postingsByTerm.get(terms[index]);
      if (postings) {
        postings.push(documentId);
      } else {
        addTerm(terms[index], [documentId]);
      }
    }
    return documentId;
  }

  /** Returns the flags of the `candidates` that also contain `word`. */
  function filterByWord(candidates, word) {
    const matches = new Uint8Array(candidates.length);
    let lineIndex = 0;
    let offset = vocabulary.indexOf(word);
    while (offset !== -1) {
      while (lineEnds[lineIndex + LINE_STRIDE] <= offset) {
        lineIndex += LINE_STRIDE;
      }
      while (lineEnds[lineIndex] <= offset) {
        lineIndex += 1;
      }
      const postings = postingsByLine[lineIndex];
      for (let index = postings.length - 1; index >= 0; index -= 1) {
        const documentId = postings[index];
        matches[documentId] = candidates[documentId];
      }
      offset = vocabulary.indexOf(word, lineEnds[lineIndex]);
    }
    return matches;
  }

  /** Returns a flag per document id: 1 if it has all `words` from `parseQuery`. */
  function findDocuments(words) {
    if (
      lastResult?.words !== words ||
      lastResult.flags.length !== documentCount
    ) {
      vocabulary += pendingLines.splice(0).join('');
      const allDocuments = new Uint8Array(documentCount).fill(1);
      lastResult = { words, flags: words.reduce(filterByWord, allDocuments) };
    }
    return lastResult.flags;
  }

  return { addDocument, findDocuments };
}
