import type { ReactElement } from 'react'
import { useLocale } from '@/hooks/useLocale'
import { Pill } from '../ui/Pill'

/** Says whether an interval is suggested or the owner's own. */
export function SourceMark({ isCustom }: { isCustom: boolean }): ReactElement {
  const { t } = useLocale()
  return isCustom ? (
    <Pill text={t('interval.custom')} tone="soft" icon="tune" />
  ) : (
    <Pill text={t('interval.suggested')} tone="leaf" icon="auto-awesome" />
  )
}
