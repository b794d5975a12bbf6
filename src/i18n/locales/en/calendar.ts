export const calendar = {
  months: [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
  ],
  weekdays: [
    'Sunday',
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
  ],
  date: '%{day} %{month} %{year}',
  weekdayDate: '%{weekday}, %{day} %{month}',
  today: 'Today',
  ahead: {
    one: 'Tomorrow',
    other: 'In %{count} days',
  },
  ago: {
    one: 'Yesterday',
    other: '%{count} days ago',
  },
  overdue: {
    one: '%{count} day overdue',
    other: '%{count} days overdue',
  },
  days: {
    one: '%{count} day',
    other: '%{count} days',
  },
  dayUnit: {
    one: 'day',
    other: 'days',
  },
  every: {
    one: 'Every day',
    other: 'Every %{count} days',
  },
}
