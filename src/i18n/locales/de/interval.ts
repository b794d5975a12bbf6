import type { Messages } from '../../messages'

export const interval: Messages['interval'] = {
  title: 'Abstand ändern',
  suggested: 'Vorschlag',
  custom: 'Eigener Wert',
  shorter: 'Ein Tag weniger',
  longer: 'Ein Tag mehr',
  use: 'Vorschlag nutzen (%{days})',
  reset: 'Zurück zum Vorschlag (%{days})',
  base: '%{days} für diese Art',
  influence: {
    light_low: 'länger bei wenig Licht',
    light_medium: 'etwas länger bei mittlerem Licht',
    light_direct: 'kürzer in direkter Sonne',
    pot_small: 'kürzer im kleinen Topf',
    pot_large: 'länger im großen Topf',
    outdoor: 'kürzer im Freien',
  },
  result: 'also %{days}',
  capped:
    'Möglich sind %{min}–%{max} Tage, daher ist der Vorschlag auf %{days} begrenzt.',
  dormant: 'Ruht im Winter und braucht dann oft weniger.',
  nextDue: 'Fällig: %{date}',
  makesOverdue: 'Damit ist die Pflanze überfällig.',
  notDoneYet:
    'Der Abstand zählt, sobald du diese Pflege zum ersten Mal einträgst.',
  recomputed: {
    one: '%{task}: neu berechnet, von %{from} Tagen auf %{count} Tag.',
    other: '%{task}: neu berechnet, von %{from} auf %{count} Tage.',
  },
  unchanged: '%{task}: weiterhin %{to}.',
  kept: '%{task}: Dein eigener Wert bleibt (%{days}). Neuer Vorschlag: %{to}.',
}
