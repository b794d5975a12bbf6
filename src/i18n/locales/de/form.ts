import type { Messages } from '../../messages'

export const form: Messages['form'] = {
  editTitle: 'Pflanze bearbeiten',
  search: 'Art suchen',
  searchHint: 'Deutscher oder botanischer Name',
  noMatch: 'Keine Art gefunden. „Andere Pflanze“ passt immer.',
  changeSpecies: 'Art ändern',
  nickname: 'Name',
  nicknameHint: 'Wie nennst du sie?',
  light: 'Licht',
  pot: 'Topfgröße',
  location: 'Standort',
  acquiredOn: 'Bei dir seit',
  delete: {
    action: 'Pflanze löschen',
    title: '%{name} löschen?',
    body: 'Pflegeverlauf, Tagebuch, Fotos und Erinnerungen werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
  },
}
