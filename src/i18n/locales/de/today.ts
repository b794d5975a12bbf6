import type { Messages } from '../../messages'

export const today: Messages['today'] = {
  title: 'Heute',
  tabDue: {
    one: 'Heute, %{count} Aufgabe fällig',
    other: 'Heute, %{count} Aufgaben fällig',
  },
  group: {
    overdue: 'Überfällig',
    today: 'Heute',
    upcoming: 'Demnächst (nächste 7 Tage)',
  },
  caughtUp: 'Alles erledigt.',
  caughtUpHint: 'Heute musst du weder gießen noch düngen.',
}
