import type { ReactElement } from 'react'
import { View } from 'react-native'
import { type Tone, WASH_CLASS } from '@/theme/tones'
import { Icon, type IconName } from './Icon'

export interface Emblem {
  icon: IconName
  tone: Tone
}

export function IconDot({ icon, tone }: Emblem): ReactElement {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-full ${WASH_CLASS[tone]}`}
    >
      <Icon name={icon} colour={tone} />
    </View>
  )
}
