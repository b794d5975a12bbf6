import { LANGUAGES, type Language, type Settings } from '@/domain/schema'

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fa: 'فارسی',
}

export const isRtl = (language: Language): boolean => language === 'fa'

/** "System" is the first of the device's languages that the app speaks. */
export function resolveLanguage(
  setting: Settings['language'],
  systemTags: readonly string[]
): Language {
  if (setting !== 'system') return setting
  const spoken = systemTags.flatMap((tag) =>
    LANGUAGES.filter((code) => code === tag.toLowerCase().split(/[-_]/)[0])
  )
  return spoken[0] ?? 'en'
}
