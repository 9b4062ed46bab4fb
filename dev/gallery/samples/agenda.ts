import { shiftDay } from '@va/contract/day'
import { longLabel, longWord, times, type Samples } from '../sample'

const week = { from: '2027-03-15', to: '2027-03-20' }
const at = (day: number, from: string, to: string): { start: string; end: string } => ({
  start: `${shiftDay(week.from, day)}T${from}`,
  end: `${shiftDay(week.from, day)}T${to}`,
})

export const agenda: Samples<'agenda'> = {
  'From the calendar': {
    origin: 'calendar',
    coverage: { ...week, count: 8 },
    props: {
      calendar: week,
      items: [
        { start: '2027-03-15', end: '2027-03-15', allDay: true, title: 'Recycling day' },
        { ...at(0, '09:00', '09:30'), title: 'Team stand-up' },
        { ...at(0, '11:00', '12:30'), title: 'Design review', location: 'Room 4' },
        { ...at(0, '12:00', '12:45'), title: 'Dentist', location: 'High Street' },
        { ...at(0, '18:30', '20:00'), title: 'Climbing' },
        { start: '2027-03-17T21:40', end: '2027-03-18T07:00', title: 'Night train', location: 'Central station' },
        { start: '2027-03-18', end: '2027-03-22', allDay: true, title: 'Vienna trip' },
        { ...at(4, '19:00', '22:00'), title: 'Opera' },
      ],
    },
  },
  'One item': { props: { items: [{ ...at(1, '08:00', '08:00'), title: 'Take the bins out' }] } },
  'Many items': {
    props: {
      items: times(300, (i) => ({
        ...at(Math.floor(i / 10), `${10 + (i % 10)}:00`, `${10 + (i % 10)}:50`),
        title: `Talk ${i + 1}`,
      })),
    },
  },
  'Long labels': {
    props: {
      items: [
        { ...at(0, '09:00', '11:00'), title: longLabel, location: longWord },
        { ...at(0, '10:00', '12:00'), title: longWord },
        { ...at(0, '14:00', '15:00'), title: 'اجتماع مع فريق التصميم', location: 'القاعة الكبرى' },
      ],
    },
  },
  'A free day': {
    origin: 'calendar',
    coverage: { from: week.from, to: week.from, count: 0 },
    props: { calendar: {}, items: [] },
  },
  'Not connected': { origin: 'calendar', coverage: { gap: 'not_connected' }, props: { calendar: {}, items: [] } },
  Unreadable: { origin: 'calendar', coverage: { gap: 'unreadable' }, props: { calendar: {}, items: [] } },
}
