export const TEST_LOGINS = [
  { email: 'maya@larkspur.example', about: 'Employee, London' },
  { email: 'jonas@larkspur.example', about: 'Team lead, London' },
  { email: 'amara@larkspur.example', about: 'Workplace admin' },
  { email: 'mei@larkspur.example', about: 'Employee, Singapore' },
  { email: 'new.joiner@larkspur.example', about: 'First sign-in' },
  { email: 'sam@tidewater.example', about: 'Single sign-on' },
  { email: 'rosa@fieldwork.example', about: 'Code by SMS' },
  { email: 'lee@lapsed.example', about: 'Subscription has lapsed' },
  { email: 'noor@newco.example', about: 'Admin, no sites yet' },
];

export const isTestLogin = (person) => TEST_LOGINS.some(({ email }) => email === person.email);
