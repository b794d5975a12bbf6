export const form = {
  editTitle: 'Edit plant',
  search: 'Search species',
  searchHint: 'Common or scientific name',
  noMatch: 'No species found. “Other plant” works for any.',
  changeSpecies: 'Change species',
  nickname: 'Nickname',
  nicknameHint: 'What do you call it?',
  light: 'Light',
  pot: 'Pot size',
  location: 'Location',
  acquiredOn: 'Acquired on',
  delete: {
    action: 'Delete plant',
    title: 'Delete %{name}?',
    body: 'Its care history, diary, photos and reminders go with it. This cannot be undone.',
  },
}
