import type { Messages } from '../../messages'

export const common: Messages['common'] = {
  comma: '، ',
  back: 'بازگشت',
  close: 'بستن',
  cancel: 'انصراف',
  save: 'ذخیره',
  next: 'بعدی',
  delete: 'حذف',
  dismiss: 'متوجه شدم',
  retry: 'تلاش دوباره',
  optional: '%{label} (اختیاری)',
  progress: '%{step} از %{steps}',
  chooseDate: 'انتخاب تاریخ',
  clearDate: 'پاک کردن تاریخ',
  openSettings: 'باز کردن تنظیمات',
  browserSettings: 'در تنظیمات این سایت، کنار نوار نشانی مرورگر، اجازه بدهید.',
  discard: {
    title: 'تغییرات دور ریخته شود؟',
    body: 'آنچه اینجا وارد کرده‌اید هنوز ذخیره نشده است.',
    confirm: 'دور ریختن',
    keep: 'ادامهٔ ویرایش',
  },
}
