import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The page ground, clear of the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      {children}
    </View>
  )
}
