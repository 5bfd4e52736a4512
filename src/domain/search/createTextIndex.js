import { buildSearchableText } from '../textSearch';

/**
 * Creates an append-only inverted index for substring search. A document is an
 * array of terms, and a word matches a document if one folded term contains it.
 * A search scans each distinct term once, however many documents have it.
 */
export function createTextIndex() {
  // The distinct terms, folded, one per line.
  let vocabulary = '';
  // Both map to the same arrays, which hold the ids of a term's documents.
  const postingsByTerm = new Map();
  const postingsByLineEnd = new Map();
  let documentCount = 0;
  let latest = null;

  function addTerm(term, postings) {
    vocabulary += `${buildSearchableText(term)}\n`;
    postingsByTerm.set(term, postings);
    postingsByLineEnd.set(vocabulary.length - 1, postings);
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
    let offset = vocabulary.indexOf(word);
    while (offset !== -1) {
      const lineEnd = vocabulary.indexOf('\n', offset);
      const postings = postingsByLineEnd.get(lineEnd);
      for (let index = postings.length - 1; index >= 0; index -= 1) {
        const documentId = postings[index];
        matches[documentId] = candidates[documentId];
      }
      offset = vocabulary.indexOf(word, lineEnd);
    }
    return matches;
  }

  /** Returns a flag per document id: 1 if it has all `words` from `parseQuery`. */
  function findDocuments(words) {
    if (latest?.words !== words || latest.flags.length !== documentCount) {
      const allDocuments = new Uint8Array(documentCount).fill(1);
      latest = { words, flags: words.reduce(filterByWord, allDocuments) };
    }
    return latest.flags;
  }

  return { addDocument, findDocuments };
}
