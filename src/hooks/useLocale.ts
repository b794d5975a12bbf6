import { type Locale, localeOf } from '@/i18n/locale'
import { useApp } from '@/store'

export const useLocale = (): Locale =>
  localeOf(useApp(({ language }) => language))
