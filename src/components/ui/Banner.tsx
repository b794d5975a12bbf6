import type { ReactElement } from 'react'
import { View } from 'react-native'
import { WASH_CLASS } from '@/theme/tones'
import { Icon } from './Icon'
import type { Emblem } from './IconDot'
import { Tap } from './Tap'
import { Text } from './Text'

interface Props extends Emblem {
  testID: string
  text: string
  action?: { label: string; onPress(): void } | undefined
}

export function Banner({
  testID,
  icon,
  tone,
  text,
  action,
}: Props): ReactElement {
  return (
    <View
      testID={testID}
      className={`flex-row gap-3 rounded-lg px-4 pt-3 ${action ? '' : 'pb-3'} ${WASH_CLASS[tone]}`}
    >
      <Icon name={icon} colour={tone} />
      <View className="flex-1 items-start">
        <Text size="small">{text}</Text>
        {action && (
          <Tap {...action} className="max-w-full justify-center">
            <Text bold size="small" colour={tone} className="underline">
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
    </View>
  )
}
