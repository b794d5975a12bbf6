import type { Messages } from '../../messages'

export const form: Messages['form'] = {
  editTitle: 'ویرایش گیاه',
  search: 'جست‌وجوی گونه',
  searchHint: 'نام رایج یا علمی',
  noMatch: 'گونه‌ای پیدا نشد. «گیاه دیگر» برای هر گیاهی مناسب است.',
  changeSpecies: 'تغییر گونه',
  nickname: 'اسم گیاه',
  nicknameHint: 'چه صدایش می‌کنید؟',
  light: 'نور',
  pot: 'اندازهٔ گلدان',
  location: 'محل نگهداری',
  acquiredOn: 'تاریخ تهیه',
  delete: {
    action: 'حذف گیاه',
    title: '%{name} حذف شود؟',
    body: 'تاریخچه، یادداشت‌ها، عکس‌ها و یادآوری‌هایش هم حذف می‌شود. این کار برگشت ندارد.',
  },
}
