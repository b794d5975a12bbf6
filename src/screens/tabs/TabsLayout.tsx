import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { TabBar } from './components/TabBar'

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="plants" />
      <Tabs.Screen name="settings" />
    </Tabs>
  )
}
