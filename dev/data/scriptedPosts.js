import { FLAG_ONGOING_EVENT } from '../simulator/statusBar';
import { APPS } from './apps';
import { createPhoneNumber } from './contacts';
import {
  BURST_SIZE,
  createBurstScript,
  createChatScript,
  createDownloadScript,
  createMailGroupScript,
  createMailScript,
  createPostScript,
  createRepostScript,
} from './postScripts';

const defineChat = (title, texts) => ({
  title,
  messages: texts.map(text => ({ text })),
});

const CHAT = {
  ...defineChat('Aino Korhonen', [
    'Are you still at the library?',
    'I can bring coffee ☕',
    'Oat milk, right?',
    'I’m by the stairs on the third floor',
  ]),
  keepsHistory: true,
};

const GROUP_CHAT = {
  title: 'Quiz team',
  conversationTitle: 'Quiz team',
  isGroupConversation: true,
  keepsHistory: true,
  messages: [
    { senderName: 'Tomas Lind', text: 'I booked a table for Tuesday' },
    { senderName: 'Ben Okafor', text: 'Count me in' },
    { senderName: 'Omar', text: 'Who knows anything about opera?' },
  ],
};

const CONTACT_SMS = defineChat('Tomas Lind', [
  'Running ten minutes late, sorry!',
  'Could you pick up some bread on the way?',
  'Never mind, I found some.',
]);

const UNKNOWN_SMS = defineChat(createPhoneNumber(871), [
  'Hi, is the desk lamp still for sale?',
  'I could come by at six.',
]);

const CODE_SMS = defineChat(
  '18200',
  ['482913', '730156', '295048'].map(
    code => `Your Harbour Bank sign-in code is ${code}.`,
  ),
);

const MAILS = [
  {
    title: 'Dana Reyes',
    text: 'Notes from the seminar',
    bigText:
      'Notes from the seminar\nThanks for presenting. My comments are in the shared draft.\nCould you send the revision by Friday?',
  },
  { title: 'Kulma Cinema', text: 'Your tickets for Saturday, row 7' },
  { title: 'Climbing Club', text: 'Beginners’ evening has two free places' },
  { title: 'Henrik Aalto', text: 'The plumber comes between 8 and 10' },
];

const GROUPED_MAILS = [
  { title: 'Lakeland Rail', text: 'Your seat has changed to 42A' },
  { title: 'Allotment Society', text: 'Seed swap on Sunday at noon' },
];

const WORK_MAILS = [
  { title: 'Leena Virta', text: 'Agenda for the planning meeting' },
  { title: 'Payroll', text: 'Your timesheet is due on Friday' },
].map(mail => ({ ...mail, category: 'email', isWorkProfile: true }));

const REMINDERS = [
  { title: 'Supervisor meeting', text: 'In 10 minutes, room 412' },
  { title: 'Medication', text: '1 tablet with water' },
].map(reminder => ({ ...reminder, category: 'reminder' }));

const PAYMENTS = [
  '12 EUR at Café Aalto',
  '950 EUR at Student Housing',
  '3 EUR at Tramline',
].map(text => ({ key: 'payment', title: 'Card payment', text }));

const APPROVAL = {
  title: 'Approve sign-in?',
  text: 'Campus VPN, from a laptop near you',
};
const DELIVERY = {
  title: 'Out for delivery',
  text: 'Your parcel is three stops away.',
};
const NEWS = {
  title: 'Just in',
  text: 'Night trams will run every weekend, the council decides',
};
const WARNING = {
  title: 'Icy roads',
  text: 'Take care on foot until the evening.',
};

const CALL = {
  key: 'call',
  title: 'Mum',
  text: 'Incoming call',
  category: 'call',
  flags: FLAG_ONGOING_EVENT,
  hasFullScreenIntent: true,
};

const PLAYER = {
  key: 'player',
  title: 'Harbour Lights',
  text: 'The Night Ferries',
  category: 'transport',
  hasMediaSession: true,
};

const DEFINITIONS = [
  ['Chat', APPS.chatter, createChatScript, CHAT],
  ['Group chat', APPS.chatter, createChatScript, GROUP_CHAT],
  [
    `Burst of ${BURST_SIZE}`,
    APPS.teamroom,
    createBurstScript,
    'Survey results',
  ],
  ['Email', APPS.postbox, createMailScript, MAILS],
  ['Email group', APPS.postbox, createMailGroupScript, GROUPED_MAILS],
  ['Work profile', APPS.postbox, createPostScript, WORK_MAILS],
  ['Friend’s SMS', APPS.messages, createChatScript, CONTACT_SMS],
  ['Stranger’s SMS', APPS.messages, createChatScript, UNKNOWN_SMS],
  ['Sign-in code', APPS.messages, createChatScript, CODE_SMS],
  ['Approval', APPS.authenticator, createPostScript, [APPROVAL]],
  ['Reminder', APPS.calendar, createPostScript, REMINDERS],
  ['Card payment', APPS.bank, createPostScript, PAYMENTS],
  ['Delivery', APPS.parcel, createPostScript, [DELIVERY]],
  ['News', APPS.headlines, createPostScript, [NEWS]],
  ['Repeating alert', APPS.weather, createRepostScript, WARNING],
  ['Download', APPS.files, createDownloadScript, 'Lease.pdf'],
  ['Phone call', APPS.phone, createPostScript, [CALL]],
  ['Music player', APPS.music, createPostScript, [PLAYER]],
];

/** Returns `{label, app, runScript}` for each post button of the panel. */
export const createScriptedPosts = simulator =>
  DEFINITIONS.map(([label, app, createScript, content]) => ({
    label,
    app,
    runScript: createScript(simulator, app, content),
  }));
