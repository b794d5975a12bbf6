import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { TabBar } from './components/TabBar'
import { TabPage } from './components/TabPage'

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="plants" />
      <Tabs.Screen name="settings" />
    </Tabs>
  )
}
