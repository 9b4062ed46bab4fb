export const plainRequest = {
  question: 'What is new?',
  now: '2027-03-15T10:00:00+01:00',
  timeZone: 'Europe/Berlin',
  locale: 'en-GB',
}
