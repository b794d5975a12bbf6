export const diary = {
  timeline: 'Timeline',
  empty: 'Care that you log and entries that you add appear here.',
  add: 'Add entry',
  edit: 'Edit entry',
  typeLabel: 'Type',
  type: {
    repotting: 'Repotting',
    cutting: 'Cutting',
    note: 'Note',
  },
  date: 'Date',
  text: 'Text',
  newPot: 'New pot size',
  samePot: 'No change',
  cuttingCount: 'Number of cuttings',
  cuttings: {
    one: '%{count} cutting',
    other: '%{count} cuttings',
  },
  repotted: 'Repotted: %{pot}',
  delete: {
    action: 'Delete entry',
    title: 'Delete this entry?',
    body: 'Its photos go with it. This cannot be undone.',
  },
}
