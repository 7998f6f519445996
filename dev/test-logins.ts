export const TEST_PASSWORD = 'concho-dev';

export const TEST_LOGINS = {
  active: { email: 'lena.hartmann@example.org', description: 'Active, with a full history' },
  lapsed: { email: 'jonas.becker@example.org', description: 'Lapsed membership' },
  suspended: { email: 'tobias.krueger@example.org', description: 'Suspended membership' },
  empty: { email: 'mia.schneider@example.org', description: 'No horses, entries or rides' },
  unclaimed: { email: 'new.rider@example.org', description: 'No membership claimed yet' },
};

/** Seeded member records that no account has claimed. */
export const UNCLAIMED_MEMBERS = [
  { name: 'Sophie Wagner', memberNo: '205117', birthDate: '1994-06-21' },
  { name: 'Paul Richter', memberNo: '205118', birthDate: '1981-11-03' },
  { name: 'Emma Vogt', memberNo: 'J20931', birthDate: '2010-02-14' },
];
