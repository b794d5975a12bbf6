import type { Language } from '@/domain/schema'
import { isRtl } from '@/i18n/language'
import { localeOf } from '@/i18n/locale'
import { app } from '@/store'

const root = document.documentElement
const textScale = Number.parseFloat(getComputedStyle(root).fontSize) / 16
let rtlAtStart: boolean | undefined

/** As on a phone, the direction holds until the next start. */
export function layoutIsRtl(): boolean {
  rtlAtStart ??= isRtl(app.store.getState().language)
  return rtlAtStart
}

export const startAlign = (): 'left' | 'right' =>
  layoutIsRtl() ? 'right' : 'left'

export function adoptLanguage(language: Language): void {
  root.lang = language
  root.dir = layoutIsRtl() ? 'rtl' : 'ltr'
  document.title = localeOf(language).t('system.name')
}

export const useTextScale = (): number => textScale
