import { FLAG_GROUP_SUMMARY, FLAG_ONGOING_EVENT } from '../simulator/statusBar';
import { APPS } from './apps';
import { createPhoneNumber } from './contacts';
import { getConversationKey } from './datasetItems';

const BURST_SIZE = 50;
const DOWNLOAD_STEP_MS = 400;

/** Returns a function that yields `items` in order, without end. */
function createCycle(items) {
  let index = 0;
  return () => items[index++ % items.length];
}

/** As in a real chat app, a post repeats the messages that are still shown. */
function createConversationScript(senderName, texts) {
  const key = getConversationKey(senderName);
  const getNextText = createCycle(texts);
  return (post, simulator) => {
    const text = getNextText();
    const active = simulator
      .getActiveNotifications()
      .find(payload => payload.key === key);
    return post({
      key,
      title: senderName,
      text,
      category: 'msg',
      template: 'android.app.Notification$MessagingStyle',
      messages: [...(active?.messages ?? []), { text, senderName }],
    });
  };
}

const getNextEmail = createCycle([
  {
    title: 'Dana Reyes',
    text: 'Notes from the seminar',
    bigText:
      'Notes from the seminar\nThanks for presenting. My comments are in the shared draft.\nCould you send the revision by Friday?',
  },
  { title: 'Kulma Cinema', text: 'Your tickets for Saturday, row 7' },
  { title: 'Climbing Club', text: 'Beginners’ evening has two free places' },
  { title: 'Henrik Aalto', text: 'The plumber comes between 8 and 10' },
  { title: 'Lakeland Rail', text: 'Your seat has changed to 42A' },
]);

async function postGroup(post, simulator) {
  const groupKey = `mail|${simulator.getTime()}`;
  const fields = { groupKey, category: 'email' };
  await post({ ...fields, flags: FLAG_GROUP_SUMMARY, title: '2 new emails' });
  await post({ ...fields, ...getNextEmail() });
  await post({ ...fields, ...getNextEmail() });
}

async function postDownload(post, simulator) {
  const fields = { key: `download|${simulator.getTime()}`, title: 'Lease.pdf' };
  for (let progress = 10; progress < 100; progress += 10) {
    await post({ ...fields, text: 'Downloading', progress, progressMax: 100 });
    await new Promise(resolve => setTimeout(resolve, DOWNLOAD_STEP_MS));
  }
  await post({ ...fields, text: 'Download complete' });
}

const postBurst = post =>
  Promise.all(
    Array.from({ length: BURST_SIZE }, (_, index) =>
      post({
        title: 'Survey results',
        text: `Response ${index + 1} of ${BURST_SIZE} was imported`,
      }),
    ),
  );

const createFixedScript = fields => post => post(fields);

/** `runScript(post, simulator)` posts with `post(fields)`, which adds `app`. */
export const SCRIPTED_POSTS = [
  {
    label: 'Chat',
    app: APPS.chatter,
    runScript: createConversationScript('Aino Korhonen', [
      'Are you still at the library?',
      'I can bring coffee ☕',
      'Oat milk, right?',
      'I’m by the stairs on the third floor',
    ]),
  },
  {
    label: 'Email',
    app: APPS.postbox,
    runScript: post => post({ category: 'email', ...getNextEmail() }),
  },
  { label: 'Email group', app: APPS.postbox, runScript: postGroup },
  {
    label: 'Friend’s SMS',
    app: APPS.messages,
    runScript: createConversationScript('Tomas Lind', [
      'Running ten minutes late, sorry!',
      'Could you pick up some bread on the way?',
      'Never mind, I found some.',
    ]),
  },
  {
    label: 'Stranger’s SMS',
    app: APPS.messages,
    runScript: createConversationScript(createPhoneNumber(871), [
      'Hi, is the desk lamp still for sale?',
      'I could come by at six.',
    ]),
  },
  {
    label: 'Sign-in code',
    app: APPS.messages,
    runScript: createConversationScript(
      '18200',
      ['482913', '730156', '295048'].map(
        code => `Your Harbour Bank sign-in code is ${code}.`,
      ),
    ),
  },
  {
    label: 'Delivery',
    app: APPS.parcel,
    runScript: createFixedScript({
      title: 'Out for delivery',
      text: 'Your parcel is three stops away.',
    }),
  },
  {
    label: 'News',
    app: APPS.headlines,
    runScript: createFixedScript({
      title: 'Just in',
      text: 'Night trams will run every weekend, the council decides',
    }),
  },
  { label: `Burst of ${BURST_SIZE}`, app: APPS.teamroom, runScript: postBurst },
  { label: 'Download', app: APPS.files, runScript: postDownload },
  {
    label: 'Phone call',
    app: APPS.phone,
    runScript: createFixedScript({
      key: 'call',
      title: 'Mum',
      text: 'Incoming call',
      category: 'call',
      flags: FLAG_ONGOING_EVENT,
      hasFullScreenIntent: true,
    }),
  },
  {
    label: 'Music player',
    app: APPS.music,
    runScript: createFixedScript({
      key: 'player',
      title: 'Harbour Lights',
      text: 'The Night Ferries',
      category: 'transport',
      hasMediaSession: true,
    }),
  },
];
