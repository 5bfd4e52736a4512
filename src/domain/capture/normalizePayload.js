const MAX_IDENTIFIER_LENGTH = 2000;
const MAX_LABEL_LENGTH = 100;
const MAX_DATE_MS = 8.64e15;
const READABLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

const isIdentifier = value =>
  typeof value === 'string' &&
  value.length > 0 &&
  value.length <= MAX_IDENTIFIER_LENGTH;

// NUL separates fields in hashes and in the search text.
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
  isOutgoing: message?.isOutgoing === true,
});

const readFullestText = ({ bigText, textLines, text }) =>
  readText(bigText) ??
  readText(readList(textLines).map(readText).filter(Boolean).join('\n')) ??
  readText(text);

/**
 * Converts a listener payload to a post, whose fields all have known types.
 * Returns null when `key` or `packageName` is unusable.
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
    groupKey: isIdentifier(payload.groupKey) ? payload.groupKey : null,
    title: readText(payload.title),
    conversationTitle: readText(payload.conversationTitle),
    text: readFullestText(payload),
    collapsedText: readText(payload.text),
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
    isWorkProfile: Boolean(payload.isWorkProfile),
    contentIntentAvailable: Boolean(payload.contentIntentAvailable),
  };
}
