import { useIsFocused } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

/** A browser only stacks the tabs, so a keyboard would reach those behind. */
export function TabPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>
      {children}
    </View>
  )
}
