import type { Messages } from '../../messages'

export const plants: Messages['plants'] = {
  title: 'گیاهان',
  add: 'افزودن گیاه',
  count: {
    one: '%{count} گیاه',
    other: '%{count} گیاه',
  },
  empty: 'هنوز گیاهی ندارید',
  emptyHint: 'اولین گیاهتان را اضافه کنید تا ببینید کی آب و کود می‌خواهد.',
  sort: {
    label: 'مرتب‌سازی بر اساس',
    name: 'نام',
    due: 'نوبت بعدی',
  },
  edit: 'ویرایش',
  photoOf: 'عکس %{name}',
  schedule: 'برنامهٔ رسیدگی',
  acquired: 'از %{date}',
  light: {
    low: 'نور کم',
    medium: 'نور متوسط',
    bright_indirect: 'روشن، غیرمستقیم',
    direct: 'آفتاب مستقیم',
  },
  pot: {
    small: 'گلدان کوچک',
    medium: 'گلدان متوسط',
    large: 'گلدان بزرگ',
  },
  location: {
    indoor: 'داخل خانه',
    outdoor: 'فضای باز',
  },
}
