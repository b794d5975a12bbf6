import type { Messages } from '../../messages'

export const interval: Messages['interval'] = {
  title: 'تغییر فاصله',
  suggested: 'پیشنهادی',
  custom: 'دلخواه',
  shorter: 'یک روز کمتر',
  longer: 'یک روز بیشتر',
  use: 'استفاده از پیشنهاد (%{days})',
  reset: 'بازگشت به پیشنهاد (%{days})',
  base: '%{days} برای این گونه',
  influence: {
    light_low: 'در نور کم دیرتر',
    light_medium: 'در نور متوسط کمی دیرتر',
    light_direct: 'در آفتاب مستقیم زودتر',
    pot_small: 'در گلدان کوچک زودتر',
    pot_large: 'در گلدان بزرگ دیرتر',
    outdoor: 'در فضای باز زودتر',
  },
  result: 'پس %{days}',
  capped: 'بازهٔ مجاز %{min} تا %{max} روز است، پس پیشنهاد به %{days} محدود شد.',
  dormant: 'زمستان به خواب می‌رود و شاید آب و کود کمتری بخواهد.',
  nextDue: 'نوبت بعدی: %{date}',
  makesOverdue: 'با این فاصله، موعد رسیدگی گذشته است.',
  notDoneYet: 'فاصله از اولین باری که ثبت کنید حساب می‌شود.',
  recomputed: {
    one: '%{task}: از %{from} به %{count} روز تغییر کرد.',
    other: '%{task}: از %{from} به %{count} روز تغییر کرد.',
  },
  unchanged: '%{task}: همان %{to} می‌ماند.',
  kept: '%{task}: چون دلخواه است همان %{days} می‌ماند. پیشنهاد تازه %{to} است.',
}
