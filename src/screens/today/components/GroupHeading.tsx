import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import type { Group } from '@/domain/agenda'
import { useLocale } from '@/hooks/useLocale'

interface Props {
  group: Group
  count: number
}

export function GroupHeading({ group, count }: Props): ReactElement {
  const { t, digits } = useLocale()
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
      <Text level={2} size="heading">
        {t(`today.group.${group}`)}
      </Text>
      {group === 'overdue' && <Pill tone="late" text={digits(count)} />}
    </View>
  )
}
