import type { Messages } from '../../messages'

export const diary: Messages['diary'] = {
  timeline: 'تاریخچه',
  empty: 'رسیدگی‌ها و یادداشت‌های شما اینجا نشان داده می‌شود.',
  add: 'افزودن رویداد',
  edit: 'ویرایش رویداد',
  typeLabel: 'نوع',
  type: {
    repotting: 'تعویض گلدان',
    cutting: 'قلمه',
    note: 'یادداشت',
  },
  date: 'تاریخ',
  text: 'متن',
  newPot: 'اندازهٔ گلدان تازه',
  samePot: 'بدون تغییر',
  cuttingCount: 'تعداد قلمه‌ها',
  cuttings: {
    one: '%{count} قلمه',
    other: '%{count} قلمه',
  },
  repotted: 'گلدان عوض شد: %{pot}',
  delete: {
    action: 'حذف رویداد',
    title: 'این رویداد حذف شود؟',
    body: 'عکس‌هایش هم حذف می‌شود. این کار برگشت ندارد.',
  },
}
