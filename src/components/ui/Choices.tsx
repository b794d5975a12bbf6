import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Tap } from './Tap'
import { Text } from './Text'

export interface ChoicesProps<T> {
  label: string
  options: readonly T[]
  value: T | null
  labelOf(option: T): string
  onChange(option: NoInfer<T>): void
  /** Each chip's testID is this, a hyphen and its option. */
  testID: string
  /** Tighter chips that share the whole line. */
  stretch?: boolean
}

/** Chips of which one is chosen. They wrap, and never scroll sideways. */
export function Choices<T extends string | number>({
  label,
  options,
  value,
  labelOf,
  onChange,
  testID,
  stretch = false,
}: ChoicesProps<T>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map((option) => {
        const isChosen = option === value
        return (
          <Tap
            key={option}
            testID={`${testID}-${option}`}
            role="radio"
            aria-checked={isChosen}
            label={labelOf(option)}
            onPress={() => onChange(option)}
            className={`max-w-full justify-center rounded-full border py-2 ${stretch ? 'grow px-1.5' : 'px-4'} ${isChosen ? 'border-leaf bg-leaf' : 'border-line bg-card'}`}
          >
            <Text centred size="small" colour={isChosen ? 'on-leaf' : 'ink'}>
              {labelOf(option)}
            </Text>
          </Tap>
        )
      })}
    </View>
  )
}
