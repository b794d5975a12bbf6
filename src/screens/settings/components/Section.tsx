import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'

interface Props {
  caption: string
  children: ReactNode
}

export function Section({ caption, children }: Props): ReactElement {
  return (
    <View className="gap-2">
      <Text level={2} size="caption" colour="soft" className="px-1">
        {caption}
      </Text>
      <View className="gap-2 rounded-xl border border-line bg-card p-3">
        {children}
      </View>
    </View>
  )
}
