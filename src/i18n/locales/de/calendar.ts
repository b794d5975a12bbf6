import type { Messages } from '../../messages'

export const calendar: Messages['calendar'] = {
  months: [
    'Januar',
    'Februar',
    'März',
    'April',
    'Mai',
    'Juni',
    'Juli',
    'August',
    'September',
    'Oktober',
    'November',
    'Dezember',
  ],
  weekdays: [
    'Sonntag',
    'Montag',
    'Dienstag',
    'Mittwoch',
    'Donnerstag',
    'Freitag',
    'Samstag',
  ],
  date: '%{day}. %{month} %{year}',
  weekdayDate: '%{weekday}, %{day}. %{month}',
  today: 'Heute',
  ahead: {
    one: 'Morgen',
    other: 'In %{count} Tagen',
  },
  ago: {
    one: 'Gestern',
    other: 'Vor %{count} Tagen',
  },
  overdue: {
    one: '%{count} Tag überfällig',
    other: '%{count} Tage überfällig',
  },
  days: {
    one: '%{count} Tag',
    other: '%{count} Tage',
  },
  dayUnit: {
    one: 'Tag',
    other: 'Tage',
  },
  every: {
    one: 'Jeden Tag',
    other: 'Alle %{count} Tage',
  },
}
