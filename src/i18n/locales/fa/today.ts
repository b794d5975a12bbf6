import type { Messages } from '../../messages'

export const today: Messages['today'] = {
  title: 'امروز',
  tabDue: {
    one: 'امروز، %{count} کار مانده',
    other: 'امروز، %{count} کار مانده',
  },
  group: {
    overdue: 'عقب‌افتاده',
    today: 'امروز',
    upcoming: 'پیش رو (۷ روز آینده)',
  },
  caughtUp: 'همهٔ کارها انجام شده است.',
  caughtUpHint: 'امروز هیچ گیاهی آب یا کود نمی‌خواهد.',
}
