import { APPS } from '../apps';
import { defineMail, defineNotification, subtractDays } from './scriptBuilders';

// Each tuple is [days ago, time of day, sender, subject, body].
const MAILS = [
  [1, '09:12', 'Dana Reyes', 'Chapter 3', 'It reads much better now.'],
  [2, '14:40', 'Spoke & Chain', 'We have your bike', 'Expect it in two days.'],
  [4, '08:05', 'Payroll', 'Your payslip is available', 'Pay day is Friday.'],
  [6, '16:22', 'Climbing Club', 'Your ten-visit card', 'Two visits are left.'],
  [8, '10:47', 'Henrik Aalto', 'Kitchen tap', 'The plumber comes tomorrow.'],
  [11, '13:30', 'Student Services', 'Statistics II', 'Your grade is 4 of 5.'],
  [14, '09:58', 'Dana Reyes', 'Comments on chapter 3', 'Mostly small ones.'],
  [18, '19:15', 'Kulma Cinema', 'Your tickets', 'Row 5, seats 8 and 9'],
  [23, '11:02', 'City Library', 'Reservation', 'You are number 6 in the queue'],
  [27, '15:44', 'Amara Diallo', 'Transit survey', 'Welcome to the team!'],
];

// Each tuple is [days ago, time of day, title, text].
const NOTIFICATIONS_BY_APP = {
  headlines: [
    [1, '07:00', 'Morning briefing', 'Libraries extend their evening hours'],
    [2, '18:00', 'Evening briefing', 'Rents level off for the first time'],
    [3, '07:00', 'Morning briefing', 'The market hall reopens after repairs'],
    [5, '12:26', 'Culture', 'An amateur choir sells out the concert hall'],
    [7, '18:00', 'Evening briefing', 'Council backs 40 km of new cycle lanes'],
    [9, '07:00', 'Morning briefing', 'The ferry strike has been called off'],
    [12, '21:48', 'Sport', 'A goal in overtime settles the derby'],
    [16, '07:00', 'Morning briefing', 'Student housing queues get shorter'],
    [19, '13:05', 'Science', 'Ringed seals return to the eastern gulf'],
    [
      25,
      '18:00',
      'Evening briefing',
      'Electricity is at its cheapest this year',
    ],
  ],
  parcel: [
    [1, '12:34', 'Delivered', 'Your parcel to Tampere was picked up'],
    [5, '17:18', 'On its way', 'Your parcel to Tampere has left Helsinki'],
    [19, '15:51', 'Ready for pick-up', 'Locker 14 at the station, for 7 days'],
    [22, '10:09', 'Order shipped', 'Your headphones are on their way'],
  ],
  bank: [
    [2, '12:41', 'Card payment', '€11.80 at the campus canteen'],
    [4, '06:30', 'Money in', '€1,240.00 salary'],
    [10, '18:03', 'Money in', '€25.00 with the message “bookshelf”'],
    [26, '09:00', 'Standing order', '€520.00 rent to Henrik Aalto'],
  ],
  weather: [
    [4, '07:15', 'Clear until evening', 'Light wind. A good day for a walk.'],
    [13, '16:02', 'Wind warning', 'Gusts of 21 m/s on the coast tonight'],
  ],
};

/** The notifications of the past month that are not messages. */
export const READ_NOTIFICATION_SCRIPT = [
  ...MAILS.map(([dayCount, timeOfDay, ...content]) =>
    defineMail(subtractDays(dayCount, timeOfDay), ...content),
  ),
  ...Object.entries(NOTIFICATIONS_BY_APP).flatMap(([appName, tuples]) =>
    tuples.map(([dayCount, timeOfDay, ...content]) =>
      defineNotification(
        APPS[appName],
        subtractDays(dayCount, timeOfDay),
        ...content,
      ),
    ),
  ),
];
