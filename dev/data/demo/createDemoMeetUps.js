import { subtractDays } from './scriptBuilders';

const MEET_UPS = [
  {
    title: 'Exam revision',
    dayOffset: -15,
    timeOfDay: '10:00',
    placeName: 'Oodi',
    lat: 60.173678,
    lon: 24.938059,
    friends: ['Ines', 'Tomas'],
    note: 'Top floor. Bring last year’s papers.',
  },
  {
    title: 'Walk in the park',
    dayOffset: -4,
    timeOfDay: '11:00',
    placeName: 'Kaisaniemen puisto',
    lat: 60.174977,
    lon: 24.945716,
    friends: ['Aino'],
    note: '',
  },
  {
    title: 'Lunch with the study group',
    dayOffset: 1,
    timeOfDay: '12:30',
    placeName: 'Kappeli',
    lat: 60.167389,
    lon: 24.950305,
    friends: ['Mira', 'Tomas', 'Omar', 'Ines'],
    note: 'The table by the window is booked.',
  },
  {
    title: 'Museum afternoon',
    dayOffset: 9,
    timeOfDay: '14:00',
    placeName: 'Ateneum',
    lat: 60.170022,
    lon: 24.944068,
    friends: ['Noor'],
    note: 'Meet on the front steps.',
  },
];

export const createDemoMeetUps = now =>
  MEET_UPS.map(({ dayOffset, timeOfDay, ...fields }, index) => {
    const createdAt = subtractDays(2 - Math.min(dayOffset, 0), '15:00')(now);
    return {
      id: `demo-${index}`,
      ...fields,
      startsAt: subtractDays(-dayOffset, timeOfDay)(now),
      createdAt,
      updatedAt: createdAt,
    };
  });
