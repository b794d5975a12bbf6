import type { ReactElement } from 'react'
import { View } from 'react-native'
import { type Tone, WASH_CLASS } from '@/theme/tones'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface Props {
  text: string
  tone: Tone
  icon?: IconName
}

/** A small tinted label. */
export function Pill({ text, tone, icon }: Props): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-lg px-2 py-0.5 ${WASH_CLASS[tone]}`}
    >
      {icon && <Icon name={icon} colour={tone} size={14} />}
      <Text bold size="caption" colour={tone}>
        {text}
      </Text>
    </View>
  )
}
