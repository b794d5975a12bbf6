import type { ReactElement } from 'react'
import { useLocale } from '@/hooks/useLocale'
import type { Unreadable } from '@/storage/repository'
import { Banner } from './ui/Banner'

interface Props {
  unreadable: readonly Unreadable[]
  onDismiss?: () => void
}

export function UnreadableBanner({
  unreadable,
  onDismiss,
}: Props): ReactElement | null {
  const { t } = useLocale()
  if (unreadable.length === 0) return null
  const sentences = [...new Set(unreadable)].map((reason) =>
    t(`errors.${reason}`, {
      count: unreadable.filter((other) => other === reason).length,
    })
  )
  return (
    <Banner
      testID="unreadable"
      icon="error-outline"
      tone="late"
      text={sentences.join('\n')}
      action={onDismiss && { label: t('common.dismiss'), onPress: onDismiss }}
    />
  )
}
