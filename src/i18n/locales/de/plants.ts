import type { Messages } from '../../messages'

export const plants: Messages['plants'] = {
  title: 'Pflanzen',
  add: 'Pflanze hinzufügen',
  count: {
    one: '%{count} Pflanze',
    other: '%{count} Pflanzen',
  },
  empty: 'Noch keine Pflanzen',
  emptyHint:
    'Füge deine erste Pflanze hinzu und sieh, wann sie Wasser und Dünger braucht.',
  sort: {
    label: 'Sortieren nach',
    name: 'Name',
    due: 'Fälligkeit',
  },
  edit: 'Bearbeiten',
  photoOf: 'Foto von %{name}',
  schedule: 'Pflegeplan',
  acquired: 'Seit %{date}',
  light: {
    low: 'Wenig Licht',
    medium: 'Mittleres Licht',
    bright_indirect: 'Hell, indirekt',
    direct: 'Direkte Sonne',
  },
  pot: {
    small: 'Kleiner Topf',
    medium: 'Mittlerer Topf',
    large: 'Großer Topf',
  },
  location: {
    indoor: 'Drinnen',
    outdoor: 'Draußen',
  },
}
