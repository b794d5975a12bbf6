import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { countDue } from '@/domain/agenda'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { useLocale } from '@/hooks/useLocale'
import { useApp } from '@/store'

const TABS = [
  { route: 'index', name: 'today', icon: 'water-drop' },
  { route: 'plants', name: 'plants', icon: 'local-florist' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t, digits } = useLocale()
  const isLargeText = useIsLargeText()
  const due = useApp(({ plants, today }) => countDue(plants, today))
  return (
    <View className="bg-page" style={{ paddingBottom: insets.bottom }}>
      <View
        role="tablist"
        className="mx-4 mb-2 mt-1 flex-row rounded-full border border-line bg-card p-1"
      >
        {TABS.map(({ route, name, icon }) => {
          const isCurrent = state.routes[state.index]?.name === route
          const colour = isCurrent ? 'leaf' : 'soft'
          const count = name === 'today' ? due : 0
          const title = t(`${name}.title`)
          return (
            <Tap
              key={route}
              testID={`tab-${name}`}
              role="tab"
              aria-selected={isCurrent}
              label={count > 0 ? t('today.tabDue', { count }) : title}
              onPress={() => navigation.navigate(route)}
              className={`h-14 flex-1 items-center justify-center rounded-full ${isCurrent ? 'bg-leaf-wash' : 'bg-transparent'}`}
            >
              <Icon name={icon} colour={colour} size={isLargeText ? 32 : 24} />
              {!isLargeText && (
                <Text size="caption" bold={isCurrent} colour={colour}>
                  {title}
                </Text>
              )}
              {count > 0 && (
                <View className="absolute start-1/2 top-0.5 ms-2 min-w-5 rounded-full bg-late px-1.5">
                  <Text bold centred size="caption" colour="page">
                    {digits(count > 99 ? '99+' : count)}
                  </Text>
                </View>
              )}
            </Tap>
          )
        })}
      </View>
    </View>
  )
}
