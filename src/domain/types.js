/**
 * The core data shapes. Times are epoch milliseconds.
 */

/**
 * One version of a notification: a listener payload after `normalizePayload`.
 *
 * @typedef {object} Post
 * @property {string} key Android's key, which the source app can reuse.
 * @property {string} packageName
 * @property {string} appLabel
 * @property {boolean} isWorkProfile
 * @property {number} postedAt With `key`, identifies this version.
 * @property {?number} occurredAt The time that the source app gave the item.
 * @property {?string} groupKey
 * @property {?string} title
 * @property {?string} conversationTitle
 * @property {?string} subText
 * @property {?string} text The collapsed and the expanded text, merged.
 * @property {Message[]} messages Oldest first; empty without a message list.
 * @property {?string} category
 * @property {number} flags
 * @property {string} template
 * @property {boolean} isInProgress
 * @property {boolean} hasMediaSession
 * @property {boolean} hasFullScreenIntent
 * @property {boolean} isRedacted Android replaced the content with a placeholder.
 * @property {boolean} isMessage
 * @property {boolean} isGroupConversation
 * @property {boolean} isFromDefaultSmsApp
 * @property {boolean} isFromCalendarApp
 * @property {boolean} contentIntentAvailable
 */

/**
 * @typedef {object} Message
 * @property {?string} text
 * @property {?number} sentAt
 * @property {?string} senderName
 * @property {?string} senderUri
 * @property {?string} senderKey
 * @property {boolean} isOutgoing
 */

/**
 * One incoming message of a post, or the whole post if it has no message list.
 * It becomes one event and at most one record, which share its `id`.
 *
 * @typedef {object} Entry
 * @property {string} id
 * @property {boolean} isNew No earlier post carried it.
 * @property {boolean} [isAmbiguous] It may or may not be a deleted message.
 * @property {string} contentHash
 * @property {string} title
 * @property {string} text
 * @property {boolean} hasText False if `text` is empty or describes an attachment.
 * @property {?number} sentAt
 * @property {number} postedAt A plausible `sentAt`, or when it was first posted.
 * @property {?string} senderName
 * @property {?string} senderNumber Digits only.
 */

/**
 * A stored entry. Only `isRead` and `senderKind` ever change.
 *
 * @typedef {object} NotificationRecord
 * @property {string} id
 * @property {string} key
 * @property {string} packageName
 * @property {string} appLabel
 * @property {boolean} isWorkProfile
 * @property {string} title
 * @property {string} text In a mail with several lines, the first is the subject.
 * @property {string} [subText]
 * @property {number} postedAt
 * @property {number} capturedAt Retention counts from this time.
 * @property {?string} category
 * @property {boolean} isRead
 * @property {boolean} isMessage
 * @property {true} [isGroupConversation]
 * @property {true} [isFromDefaultSmsApp]
 * @property {?string} senderName
 * @property {?string} senderNumber
 * @property {'contact'|'unknown'|'none'} senderKind
 * @property {boolean} contentIntentAvailable
 */

/**
 * What Reports count. It has no content and outlives its record, so a
 * `collected` event also prevents a deleted record from being stored again.
 *
 * @typedef {object} NotificationEvent
 * @property {string} id
 * @property {string} packageName
 * @property {true} [isWorkProfile]
 * @property {number} postedAt
 * @property {Action} action
 * @property {AllowReason} [reason] Present when `action` is `allowed`.
 * @property {PostKind} [kind]
 * @property {number} [seenAt] Retention counts from this time if it is present.
 */

/**
 * A post on its way through `captureNotification`.
 *
 * @typedef {object} Capture
 * @property {Post} post
 * @property {Entry[]} entries Oldest first; never empty.
 * @property {boolean} isBackfill
 * @property {number} now
 */

/**
 * What capture reads from the store.
 *
 * @typedef {object} CaptureLookups
 * @property {(id: string) => NotificationEvent|undefined} getEvent
 * @property {(id: string) => NotificationRecord|undefined} getRecord
 * @property {(keyHash: string) => object[]} getParsedIds The result of
 *   `parseEntryId` for the key's recent events, oldest first.
 * @property {(time: number) => NotificationEvent[]} getVersion1Events
 * @property {(post: Post) => string} getAppLabel
 * @property {object} contactIndex
 * @property {number} recordCount
 */

/**
 * @typedef {object} CaptureChanges
 * @property {Action} action
 * @property {NotificationRecord[]} records
 * @property {NotificationEvent[]} newEvents
 * @property {{previous: NotificationEvent, event: NotificationEvent}[]} eventChanges
 *   Events whose `action` became `collected`, or whose `seenAt` advanced.
 */

/**
 * @typedef {object} Decision
 * @property {Action} action
 * @property {AllowReason} [reason] Present when `action` is `allowed`.
 * @property {PostKind} [kind]
 */

/** @typedef {'allowed'|'collected'|'hidden'} Action */
/** @typedef {'person'|'word'|'code'|'rule'|'reminder'|'focus_off'|'unstorable'} AllowReason */
/** @typedef {'code'|'reminder'|'message'} PostKind */

export {};
