import type { ReactElement } from 'react'
import { View } from 'react-native'
import { IconDot } from '@/components/ui/IconDot'
import { Text } from '@/components/ui/Text'
import { useLocale } from '@/hooks/useLocale'

export function CaughtUp(): ReactElement {
  const { t } = useLocale()
  return (
    <View className="items-center gap-1 px-6 py-8">
      <IconDot icon="done-all" tone="leaf" />
      <Text level={2} size="heading" centred className="mt-2">
        {t('today.caughtUp')}
      </Text>
      <Text size="small" colour="soft" centred>
        {t('today.caughtUpHint')}
      </Text>
    </View>
  )
}
