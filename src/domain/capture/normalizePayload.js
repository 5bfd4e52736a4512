const MAX_IDENTIFIER_LENGTH = 2000;
const MAX_LABEL_LENGTH = 100;
const MAX_DATE_MS = 8.64e15;
const READABLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;
const TRAILING_ELLIPSIS = /(…|\.{3})$/;

const isIdentifier = value =>
  typeof value === 'string' &&
  value.length > 0 &&
  value.length <= MAX_IDENTIFIER_LENGTH;

// NUL is removed because it separates the fields of hashes and row ids.
function readText(value) {
  const text = Number.isFinite(value) ? String(value) : value;
  return typeof text === 'string' && READABLE_CHARACTER.test(text)
    ? text.replaceAll('\0', '').trim()
    : null;
}

const readTime = value =>
  typeof value === 'number' && value >= 1 && value <= MAX_DATE_MS
    ? value
    : null;

const readList = value => (Array.isArray(value) ? value : []);

const readMessage = message => ({
  text: readText(message?.text),
  sentAt: readTime(message?.sentAt),
  senderName: readText(message?.senderName),
  senderUri: readText(message?.senderUri),
  senderKey: readText(message?.senderKey),
  isOutgoing: message?.isOutgoing === true,
});

const collapseWhitespace = text => text.replace(/\s+/g, ' ');

/** Joins two texts, omitting `collapsedText` if `expandedText` contains it. */
function mergeTexts(collapsedText, expandedText) {
  if (collapsedText === null || expandedText === null) {
    return expandedText ?? collapsedText;
  }
  const excerpt = collapsedText.replace(TRAILING_ELLIPSIS, '').trimEnd();
  return collapseWhitespace(expandedText).includes(collapseWhitespace(excerpt))
    ? expandedText
    : `${collapsedText}\n${expandedText}`;
}

const readExpandedText = ({ bigText, textLines }) =>
  mergeTexts(
    readText(bigText),
    readText(readList(textLines).map(readText).filter(Boolean).join('\n')),
  );

/**
 * Gives every field of a listener payload a known type.
 *
 * @returns {?import('../types').Post} null if `key` or `packageName` is invalid.
 */
export function normalizePayload(payload, now) {
  if (!isIdentifier(payload?.key) || !isIdentifier(payload.packageName)) {
    return null;
  }
  const category = isIdentifier(payload.category) ? payload.category : null;
  const messages = readList(payload.messages).map(readMessage);
  return {
    key: payload.key,
    packageName: payload.packageName,
    appLabel:
      readText(payload.appLabel)?.slice(0, MAX_LABEL_LENGTH) ??
      payload.packageName,
    postedAt: readTime(payload.postedAt) ?? now,
    occurredAt: readTime(payload.occurredAt),
    groupKey: isIdentifier(payload.groupKey) ? payload.groupKey : null,
    title: readText(payload.title),
    conversationTitle: readText(payload.conversationTitle),
    subText: readText(payload.subText),
    text: mergeTexts(readText(payload.text), readExpandedText(payload)),
    messages,
    category,
    flags: Number(payload.flags) || 0,
    template: readText(payload.template) ?? '',
    isInProgress:
      Boolean(payload.isProgressIndeterminate) ||
      (payload.progressMax > 0 && !(payload.progress >= payload.progressMax)),
    hasMediaSession: Boolean(payload.hasMediaSession),
    hasFullScreenIntent: Boolean(payload.hasFullScreenIntent),
    isRedacted: Boolean(payload.isRedacted),
    isMessage:
      category === 'msg' ||
      messages.length > 0 ||
      Boolean(payload.isFromDefaultSmsApp),
    isGroupConversation: Boolean(payload.isGroupConversation),
    isFromDefaultSmsApp: Boolean(payload.isFromDefaultSmsApp),
    isFromCalendarApp: Boolean(payload.isFromCalendarApp),
    isWorkProfile: Boolean(payload.isWorkProfile),
    contentIntentAvailable: Boolean(payload.contentIntentAvailable),
  };
}
