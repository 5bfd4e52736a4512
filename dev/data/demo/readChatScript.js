import { APPS } from '../apps';
import { createPhoneNumber } from '../contacts';
import { defineChat, defineGroupChat, subtractDays } from './scriptBuilders';

const { chatter, messages, teamroom } = APPS;

/** The conversations of the past month. */
export const READ_CHAT_SCRIPT = [
  defineChat(chatter, subtractDays(3, '20:14'), 'Mira', [
    'What if we went to Tallinn for a day after your seminar?',
    'I’ll look at the ferries',
  ]),
  defineChat(chatter, subtractDays(12, '12:05'), 'Mira', [
    'Found your gloves in my bag 🧤',
  ]),
  defineChat(chatter, subtractDays(28, '09:12'), 'Mira', [
    'New address: Fleminginkatu 9 B, second floor',
  ]),
  defineGroupChat(chatter, subtractDays(6, '21:20'), 'Choir', [
    ['Aino Korhonen', 'Lovely work tonight. Altos, look at bar 32 again.'],
    ['Omar', 'Whose blue scarf is this?'],
    ['Mira', 'What is the concert hall’s address?'],
  ]),
  defineGroupChat(chatter, subtractDays(20, '17:42'), 'Choir', [
    ['Élodie Marchand', 'I have ordered the sheet music for the concert'],
  ]),
  defineGroupChat(chatter, subtractDays(2, '15:31'), 'Study group', [
    ['Tomas Lind', 'I booked the table by the window'],
    ['Mira', 'Count me in'],
  ]),
  defineGroupChat(chatter, subtractDays(15, '09:48'), 'Study group', [
    ['Ines Varga', 'We’re on the top floor of Oodi, by the trees'],
  ]),
  defineGroupChat(chatter, subtractDays(9, '18:55'), 'Flat 4B', [
    ['Sanna', 'The kitchen tap is dripping again'],
    ['Jonas Weber', 'I wrote to Henrik. He’ll send the new lease too.'],
  ]),
  defineChat(chatter, subtractDays(8, '19:10'), 'Mum', [
    'Don’t spend money on presents for us',
    'But if you do, Dad likes the salty liquorice',
  ]),
  defineChat(chatter, subtractDays(5, '10:27'), 'Dad', [
    'That noise is the chain. Have it changed before it breaks.',
  ]),
  defineChat(chatter, subtractDays(17, '21:03'), 'Ben Okafor', [
    'My arms still hurt',
    'Same time next week?',
  ]),
  defineGroupChat(chatter, subtractDays(24, '20:36'), 'Book club', [
    ['Priya Nair', 'The vote is in: we’re reading the lighthouse one'],
    ['Sanna', 'The library has a queue, reserve it now'],
  ]),
  defineChat(chatter, subtractDays(4, '10:52'), 'Aino Korhonen', [
    'I’m at the park gate with the dog 🐕',
  ]),

  defineGroupChat(teamroom, subtractDays(7, '09:35'), '#transit-survey', [
    ['Amara Diallo', 'The survey is live in all three languages'],
    ['Kenji Mori', 'First 40 responses are in'],
  ]),
  defineGroupChat(teamroom, subtractDays(21, '14:12'), '#transit-survey', [
    ['Kenji Mori', 'Question 6 confused half of the pilot group'],
  ]),
  defineGroupChat(teamroom, subtractDays(1, '13:20'), '#kitchen', [
    ['Päivi Mäkelä', 'Cinnamon buns on the second floor, help yourselves'],
  ]),

  defineChat(messages, subtractDays(1, '16:45'), 'Tomas Lind', [
    'What’s the door code again?',
    'Thanks, got it!',
  ]),
  defineChat(messages, subtractDays(1, '11:08'), 'Ines Varga', [
    'Can you call me when the lecture ends?',
  ]),
  defineChat(messages, subtractDays(10, '08:16'), 'Noor Haddad', [
    'Could you fetch Sami from school once a week this term?',
  ]),
  defineChat(messages, subtractDays(13, '17:24'), 'Jonas Weber', [
    'Locked out. Are you home soon?',
  ]),
  defineChat(messages, subtractDays(11, '14:39'), createPhoneNumber(238), [
    'Hi, I saw your ad. Would you take €25 for the bookshelf?',
  ]),
];
