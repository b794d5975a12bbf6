export const plants = {
  title: 'Plants',
  add: 'Add plant',
  count: {
    one: '%{count} plant',
    other: '%{count} plants',
  },
  empty: 'No plants yet',
  emptyHint: 'Add your first plant to see when it needs water and fertilizer.',
  sort: {
    label: 'Sort by',
    name: 'Name',
    due: 'Next due',
  },
  edit: 'Edit',
  photoOf: 'Photo of %{name}',
  schedule: 'Care schedule',
  acquired: 'Since %{date}',
  light: {
    low: 'Low light',
    medium: 'Medium light',
    bright_indirect: 'Bright, indirect',
    direct: 'Direct sun',
  },
  pot: {
    small: 'Small pot',
    medium: 'Medium pot',
    large: 'Large pot',
  },
  location: {
    indoor: 'Indoor',
    outdoor: 'Outdoor',
  },
}
