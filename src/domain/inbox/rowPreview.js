import { formatNumber } from '../formatCount';
import { estimateLineCount } from './estimateLineCount';
import { getExcerpt } from './getExcerpt';
import {
  findNewestTextRecord,
  getRecordPrefix,
  getRecordTitle,
  joinPrefix,
  splitSubject,
} from './recordText';
import { getNewRecords } from './rows';

/**
 * One text of a collapsed row.
 *
 * @typedef {object} PreviewText
 * @property {string} key
 * @property {'title'|'subject'|'body'|'subText'} kind
 * @property {?string} prefix
 * @property {string} text
 * @property {number} [lineLimit] Absent on an excerpt, whose match must show.
 * @property {boolean} isShortened `text` is not the whole text.
 * @property {boolean} [isRecordStart]
 * @property {number} [postedAt] A time to show below the text.
 */

const MAX_MESSAGE_COUNT = 3;
const MAX_MATCH_COUNT = 20;
const LINE_LIMIT = 2;
// Bounds the cost of text layout. It exceeds `LINE_LIMIT` lines on a tablet.
const MAX_TEXT_LENGTH = 400;
// The width of a bold title relative to body text.
const TITLE_WIDTH_FACTOR = 1.2;

// Widths in em, without digits. `new` and `read` match, so a pinned row does not rewrap.
const TOGGLE_WIDTHS = { new: 4.6, read: 4.6, earlier: 5.6, matches: 6.5 };
const DIGIT_WIDTH = 0.5;
const UNLABELLED_TOGGLE = { label: null, widthEm: 2.6 };

function createText(kind, wholeText, lineLimit, words, prefix = null) {
  const excerpt = getExcerpt(wholeText, words);
  if (excerpt !== null) {
    const isShortened = excerpt !== wholeText.replace(/\s+/g, ' ');
    return { kind, prefix, text: excerpt, isShortened };
  }
  return {
    kind,
    prefix,
    text: wholeText.slice(0, MAX_TEXT_LENGTH).replace(/\s*\n\s*/g, '\n'),
    lineLimit,
    isShortened: wholeText.length > MAX_TEXT_LENGTH,
  };
}

// A mail's or a message's `subText` usually repeats the name of the account.
const isSubTextShown = ({ subText, category, isMessage }, words) =>
  Boolean(subText) &&
  ((category !== 'email' && !isMessage) || getExcerpt(subText, words) !== null);

/** Below a subject, `body` gets a second line only if that completes it. */
const getBodyLineLimit = (subject, body, lineWidthEm) =>
  subject &&
  estimateLineCount(body.slice(0, MAX_TEXT_LENGTH), lineWidthEm) > LINE_LIMIT
    ? 1
    : LINE_LIMIT;

function createRecordTexts(record, row, words, lineWidthEm) {
  const prefix = getRecordPrefix(record, row);
  const { subject, body } = splitSubject(record);
  const bodyLineLimit = getBodyLineLimit(subject, body, lineWidthEm);
  const isDated = words.length > 0;
  return [
    subject && createText('subject', subject, 1, words),
    (body || prefix) && createText('body', body, bodyLineLimit, words, prefix),
    isSubTextShown(record, words) &&
      createText('subText', record.subText, 1, words),
  ]
    .filter(Boolean)
    .map((text, index, texts) => ({
      ...text,
      key: `${record.id}:${text.kind}`,
      isRecordStart: index === 0,
      ...(isDated &&
        index === texts.length - 1 && { postedAt: record.postedAt }),
    }));
}

/** Returns the records that a collapsed row shows when there is no search. */
function getPreviewRecords(row) {
  const newRecords = getNewRecords(row);
  if (row.record.isMessage && newRecords.some(record => record.text !== '')) {
    return newRecords.slice(-MAX_MESSAGE_COUNT);
  }
  return [findNewestTextRecord(row)];
}

const createToggle = (count, noun) => ({
  label: `${formatNumber(count)} ${noun}`,
  widthEm: TOGGLE_WIDTHS[noun] + DIGIT_WIDTH * formatNumber(count).length,
});

function createCountToggle(row, isSearch) {
  const recordCount = row.records.length;
  if (isSearch) {
    return recordCount > MAX_MATCH_COUNT
      ? createToggle(recordCount, 'matches')
      : null;
  }
  const newCount = getNewRecords(row).length;
  if (newCount > 1) {
    return createToggle(newCount, row.isUnread ? 'new' : 'read');
  }
  return newCount === 0 && recordCount > 1
    ? createToggle(recordCount - 1, 'earlier')
    : null;
}

const mayBeTruncated = ({ prefix, text, lineLimit, isShortened }, widthEm) =>
  isShortened ||
  estimateLineCount(joinPrefix(prefix, text), widthEm) > lineLimit;

/**
 * Returns what a collapsed row shows. With search `words`, `row` must hold only
 * its matching records. `toggle` is null if there is no count or hidden text.
 *
 * @returns {{title: PreviewText, texts: PreviewText[], toggle: ?object}}
 */
export function createRowPreview(row, words, lineWidthEm) {
  const isSearch = words.length > 0;
  const records = isSearch
    ? row.records.slice(-MAX_MATCH_COUNT).reverse()
    : getPreviewRecords(row);
  const title = createText(
    'title',
    getRecordTitle(row.record),
    LINE_LIMIT,
    words,
  );
  const texts = records.flatMap(record =>
    createRecordTexts(record, row, words, lineWidthEm),
  );
  const hasHiddenText = () =>
    records.some(record => record.subText && !isSubTextShown(record, words)) ||
    mayBeTruncated(title, lineWidthEm / TITLE_WIDTH_FACTOR) ||
    texts.some(text => mayBeTruncated(text, lineWidthEm));
  const toggle =
    createCountToggle(row, isSearch) ??
    (hasHiddenText() ? UNLABELLED_TOGGLE : null);
  const lastText = texts[texts.length - 1];
  if (
    row.record.isMessage &&
    toggle?.label &&
    lastText?.lineLimit === LINE_LIMIT
  ) {
    // The extra line compensates for the width that the toggle takes.
    lastText.lineLimit += 1;
  }
  return { title, texts, toggle };
}
