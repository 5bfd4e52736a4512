/** Returns a number from the range that the UK reserves for fiction. */
export const createPhoneNumber = suffix => `+44 7700 900${suffix}`;

export const DEMO_CONTACTS = [
  'Aino Korhonen',
  'Amara Diallo',
  'Ben Okafor',
  'Dad',
  'Élodie Marchand',
  'Ines Varga',
  'Jonas Weber',
  'Kenji Mori',
  'Mira',
  'Mum',
  'Noor Haddad',
  'Omar',
  'Päivi Mäkelä',
  'Priya Nair',
  'Sanna',
  'Tomas Lind',
  'Олена Бойко',
].map((displayName, index) => ({
  displayName,
  phoneNumbers: [createPhoneNumber(101 + index)],
}));
