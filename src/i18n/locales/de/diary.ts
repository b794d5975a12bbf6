import type { Messages } from '../../messages'

export const diary: Messages['diary'] = {
  timeline: 'Verlauf',
  empty: 'Hier erscheinen deine Pflege und deine Einträge.',
  add: 'Neuer Eintrag',
  edit: 'Eintrag bearbeiten',
  typeLabel: 'Art des Eintrags',
  type: {
    repotting: 'Umtopfen',
    cutting: 'Steckling',
    note: 'Notiz',
  },
  date: 'Datum',
  text: 'Text',
  newPot: 'Neue Topfgröße',
  samePot: 'Unverändert',
  cuttingCount: 'Anzahl der Stecklinge',
  cuttings: {
    one: '%{count} Steckling',
    other: '%{count} Stecklinge',
  },
  repotted: 'Umgetopft: %{pot}',
  delete: {
    action: 'Eintrag löschen',
    title: 'Diesen Eintrag löschen?',
    body: 'Seine Fotos werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
  },
}
