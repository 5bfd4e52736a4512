import { APPS } from './apps';
import { createPhoneNumber, DEMO_CONTACTS } from './contacts';
import { getConversationKey } from './datasetItems';

export const MESSAGING_APPS = [APPS.chatter, APPS.teamroom, APPS.messages];

const NAMES = [
  ...DEMO_CONTACTS.map(contact => contact.displayName),
  ...['Dana Reyes', 'Henrik Aalto', 'José Muñoz', 'Zoë Clarke', 'Yuki Sato'],
  ...['Väinö Järvi', 'Çağla Demir', 'Lars Sørensen', 'Kofi Mensah'],
];
const SENDERS = [...NAMES, ...[417, 562, 871].map(createPhoneNumber)];
const GROUPS = ['Choir', 'Family', 'Study group', 'Flat 4B', 'Book club'];

const PLACEHOLDER_VALUES = {
  name: NAMES,
  day: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Sunday'],
  place: ['the library', 'Café Éclair', 'the station', 'Töölö', 'the office'],
  item: ['invoice', 'draft', 'parcel', 'ticket', 'résumé', 'order', 'booking'],
  emoji: ['🎉', '👍', '☕', '😅', '❤️', '🚲'],
  number: Array.from({ length: 900 }, (_, index) => 100 + index),
  hour: Array.from({ length: 14 }, (_, index) => 8 + index),
};

const TITLES = [
  'Your {item} is ready',
  '{name} replied',
  'Reminder for {day}',
  'Update on {item} {number}',
  'New near {place}',
  'Your week in numbers',
  'Payment of €{number}',
  '{name} mentioned you',
];

const NOTICE_SENTENCES = [
  'Your {item} {number} can be picked up at {place} until {hour}:00.',
  '{name} left a comment on the {item}.',
  'The meeting on {day} has moved to room {number}.',
  'We received €{number} for your {item}.',
  'The {item} from {name} needs your approval by {day}.',
  'Opening hours at {place} change on {day}.',
  'You are {number} points from your weekly goal {emoji}',
  'Nothing needs to be done if the details are correct.',
];

const CHAT_SENTENCES = [
  'See you at {place} at {hour}:30 {emoji}',
  'Did {name} send you the {item}?',
  '{day} works for me.',
  'I left the {item} at {place}, could you bring it?',
  'Running late, start without me!',
  'We are in room {number}.',
  'Thanks {emoji}',
  'Call me after {hour}:00 if you can.',
];

const fillTemplate = (random, templates) =>
  random
    .pickItem(templates)
    .replace(/\{(\w+)\}/g, (_, name) =>
      random.pickItem(PLACEHOLDER_VALUES[name]),
    );

/** `countWeights[index]` is the weight of a text of `index + 1` sentences. */
const generateText = (random, sentences, countWeights) =>
  Array.from({ length: random.pickWeightedIndex(countWeights) + 1 }, () =>
    fillTemplate(random, sentences),
  ).join(' ');

/** Generates `{ key, title, text, senderName }` for record number `index`. */
export function generateContent(random, app, index) {
  if (!MESSAGING_APPS.includes(app)) {
    return {
      key: `0|${app.packageName}|${index}`,
      title: fillTemplate(random, TITLES),
      text: generateText(random, NOTICE_SENTENCES, [50, 30, 10, 5, 3, 2]),
    };
  }
  const isSms = app === APPS.messages;
  const senderName = random.pickItem(isSms ? SENDERS : NAMES);
  const isGroup = !isSms && random.getFloat() < 0.4;
  const title = isGroup ? random.pickItem(GROUPS) : senderName;
  return {
    key: `${app.packageName}|${getConversationKey(title)}`,
    title,
    text: generateText(random, CHAT_SENTENCES, [65, 25, 10]),
    senderName,
  };
}
