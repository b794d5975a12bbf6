export const today = {
  title: 'Today',
  tabDue: {
    one: 'Today, %{count} task due',
    other: 'Today, %{count} tasks due',
  },
  group: {
    overdue: 'Overdue',
    today: 'Today',
    upcoming: 'Upcoming (next 7 days)',
  },
  caughtUp: 'All caught up.',
  caughtUpHint: 'Nothing needs water or fertilizer today.',
}
