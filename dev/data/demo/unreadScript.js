import { APPS } from '../apps';
import { createPhoneNumber } from '../contacts';
import {
  defineChat,
  defineGroupChat,
  defineMail,
  defineNotification,
  subtractMinutes,
} from './scriptBuilders';

const { chatter, headlines, messages, teamroom } = APPS;

/** The last few hours, which the phone's owner has not read yet. */
export const UNREAD_SCRIPT = [
  defineChat(chatter, subtractMinutes(2), 'Mira', [
    'The Tallinn ferry is booked! 🎉',
    'Boarding closes 30 minutes early',
    'They moved us to gate B4',
    'Just bring your passport',
  ]),
  defineGroupChat(chatter, subtractMinutes(18), 'Choir', [
    ['Aino Korhonen', 'The hall is taken at six'],
    ['Élodie Marchand', 'An hour later, then?'],
    ['Omar', '7 pm works for me'],
  ]),
  defineGroupChat(chatter, subtractMinutes(41), 'Study group', [
    ['Ines Varga', 'Who solved exercise 4? 😅'],
    ['Tomas Lind', 'Over lunch?'],
  ]),
  defineChat(chatter, subtractMinutes(74), 'Mum', [
    'The parcel arrived, thank you ❤️',
    'Dad ate half the liquorice',
  ]),
  defineGroupChat(chatter, subtractMinutes(109), 'Flat 4B', [
    ['Jonas Weber', 'We are out of coffee'],
    ['Sanna', 'I’ll get some'],
  ]),
  defineChat(chatter, subtractMinutes(152), 'Ben Okafor', [
    'New routes at the climbing hall. Shall we try them next week?',
  ]),
  defineChat(chatter, subtractMinutes(197), 'Élodie Marchand', [
    'I paid 50% of the sheet music, could you cover the rest?',
  ]),
  defineGroupChat(chatter, subtractMinutes(263), 'Book club', [
    ['Priya Nair', 'No spoilers please, I’m only on chapter nine'],
  ]),
  defineChat(chatter, subtractMinutes(318), 'Олена Бойко', [
    'Дякую! Your lecture notes saved me.',
  ]),

  defineMail(
    subtractMinutes(7),
    'Dana Reyes',
    'Thesis seminar',
    'We moved to room 412. Bring the signed form.\nYou are second to present, so plan for twenty minutes and ten for questions.\nSend me the slides the evening before.',
  ),
  defineMail(
    subtractMinutes(58),
    'Henrik Aalto',
    'Lease draft for review',
    'The rent stays the same, and the bike cellar is now included.',
  ),
  defineMail(
    subtractMinutes(126),
    'City Library',
    'Your reserved book is ready',
    'Pick it up at Oodi within a week.',
  ),
  defineMail(
    subtractMinutes(171),
    'Gulf Ferries',
    'Booking 7KQ2 is confirmed',
    'Helsinki to Tallinn, 2 passengers',
  ),
  defineMail(
    subtractMinutes(244),
    'Student Services',
    'Course registration',
    'It closes in five days.',
  ),
  defineMail(
    subtractMinutes(352),
    'Kulma Cinema',
    'This week',
    'Three silent films with a live piano',
  ),

  defineGroupChat(teamroom, subtractMinutes(26), '#transit-survey', [
    ['Kenji Mori', 'We passed 1,200 responses overnight'],
    ['Amara Diallo', 'Great. Can someone rerun the charts before the review?'],
  ]),
  defineChat(teamroom, subtractMinutes(88), 'Amara Diallo', [
    'No rush, but I left two comments on your methods section.',
  ]),
  defineNotification(
    teamroom,
    subtractMinutes(138),
    'Task assigned to you',
    'Check the postcode column for duplicates',
  ),
  defineNotification(
    teamroom,
    subtractMinutes(229),
    'Review moved',
    'The survey review now starts half an hour later',
  ),

  defineChat(messages, subtractMinutes(11), 'Noor Haddad', [
    'School rang. Pick-up is at three from now on.',
  ]),
  defineChat(messages, subtractMinutes(96), createPhoneNumber(417), [
    'Your bike is ready. New chain and brake pads, €58. We close at six.',
  ]),
  defineChat(messages, subtractMinutes(284), createPhoneNumber(562), [
    'Reminder: dental check-up next week at 08:40. Reply C to cancel.',
  ]),

  defineNotification(
    headlines,
    subtractMinutes(49),
    'Local',
    'The new harbour tram line opens two months early',
  ),
  defineNotification(
    headlines,
    subtractMinutes(213),
    'Science',
    'Divers map a 300-year-old wreck off the south coast',
  ),
];
