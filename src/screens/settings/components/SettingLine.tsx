import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { type Emblem, IconDot } from '@/components/ui/IconDot'
import { Text } from '@/components/ui/Text'
import { useIsLargeText } from '@/hooks/useIsLargeText'

interface Props extends Emblem {
  label: string
  value?: string
  /** Takes the place of the chevron. */
  children?: ReactNode
}

export function SettingLine({
  label,
  value,
  children = <Icon name="chevron-right" colour="soft" />,
  ...emblem
}: Props): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      {!useIsLargeText() && <IconDot {...emblem} />}
      <View className="flex-1">
        <Text colour={emblem.tone === 'late' ? 'late' : 'ink'}>{label}</Text>
        {value && (
          <Text size="small" colour="soft">
            {value}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}
