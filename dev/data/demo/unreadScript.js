import { APPS } from '../apps';
import { createPhoneNumber } from '../contacts';
import {
  defineChat,
  defineGroupChat,
  defineNotice,
  subtractMinutes,
} from './scriptBuilders';

const { chatter, headlines, messages, postbox, teamroom } = APPS;

/** The last few hours, which the phone's owner has not read yet. */
export const UNREAD_SCRIPT = [
  defineChat(chatter, subtractMinutes(2), 'Mira', [
    'The Tallinn ferry is booked! 🎉',
    'Boarding closes 30 minutes before it leaves',
    'They moved us to gate B4',
    'See you at the gate. I have the tickets, so just bring your passport.',
  ]),
  defineGroupChat(chatter, subtractMinutes(18), 'Choir', [
    ['Aino Korhonen', 'The hall is taken until half past six next week.'],
    ['Élodie Marchand', 'Could we start an hour later, then?'],
    ['Omar', '7 pm works for me'],
  ]),
  defineGroupChat(chatter, subtractMinutes(41), 'Study group', [
    ['Ines Varga', 'Has anyone solved exercise 4? My variance is negative 😅'],
    ['Tomas Lind', 'Let’s go through it over lunch at Kappeli'],
  ]),
  defineChat(chatter, subtractMinutes(74), 'Mum', [
    'The parcel arrived, thank you ❤️',
    'Dad has already eaten half of the liquorice',
  ]),
  defineGroupChat(chatter, subtractMinutes(109), 'Flat 4B', [
    ['Jonas Weber', 'We are out of coffee filters'],
    ['Sanna', 'I’ll get some. Sauna turn is at eight, by the way'],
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

  defineNotice(
    postbox,
    subtractMinutes(7),
    'Dana Reyes',
    'Thesis seminar: we moved to room 412. Bring the signed form.\nYou are second to present, so plan for twenty minutes and ten for questions.\nSend me the slides the evening before.',
  ),
  defineNotice(
    postbox,
    subtractMinutes(58),
    'Henrik Aalto',
    'Lease draft for review. The rent stays the same, and the bike cellar is now included.',
  ),
  defineNotice(
    postbox,
    subtractMinutes(126),
    'City Library',
    'Your reserved book is ready to pick up',
  ),
  defineNotice(
    postbox,
    subtractMinutes(171),
    'Gulf Ferries',
    'Booking 7KQ2 is confirmed: Helsinki to Tallinn, 2 passengers',
  ),
  defineNotice(
    postbox,
    subtractMinutes(244),
    'Student Services',
    'Course registration closes in five days',
  ),
  defineNotice(
    postbox,
    subtractMinutes(352),
    'Kulma Cinema',
    'This week: three silent films with a live piano',
  ),

  defineGroupChat(teamroom, subtractMinutes(26), '#transit-survey', [
    ['Kenji Mori', 'We passed 1,200 responses overnight'],
    ['Amara Diallo', 'Great. Can someone rerun the charts before the review?'],
  ]),
  defineChat(teamroom, subtractMinutes(88), 'Amara Diallo', [
    'No rush, but I left two comments on your methods section.',
  ]),
  defineNotice(
    teamroom,
    subtractMinutes(138),
    'Task assigned to you',
    'Check the postcode column for duplicates',
  ),
  defineNotice(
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

  defineNotice(
    headlines,
    subtractMinutes(49),
    'Local',
    'The new harbour tram line opens two months early',
  ),
  defineNotice(
    headlines,
    subtractMinutes(213),
    'Science',
    'Divers map a 300-year-old wreck off the south coast',
  ),
];
