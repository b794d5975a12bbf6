import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from './ui/Text'

interface Props {
  title: string
  subtitle?: string
  children?: ReactNode
}

export function TabTitle({ title, subtitle, children }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2 pt-4">
      <View className="flex-1">
        <Text level={1} size="title">
          {title}
        </Text>
        {subtitle && (
          <Text size="small" colour="soft">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}
