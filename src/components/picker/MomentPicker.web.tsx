import { lightFormat } from 'date-fns/lightFormat'
import type { ChangeEvent, ReactElement } from 'react'
import { View } from 'react-native'
import { dayOf, EARLIEST_DAY, momentOn } from '@/domain/days'
import { daySchema } from '@/domain/schema'
import type { MomentPickerProps } from './types'

/** The browser's own input lies unseen over the control. */
export function MomentPicker({
  mode,
  value,
  maximum,
  onChange,
  children,
  label,
  testID,
}: MomentPickerProps): ReactElement {
  function report({ target }: ChangeEvent<HTMLInputElement>): void {
    if (mode === 'time' && target.value) {
      onChange(new Date(`${dayOf(value)}T${target.value}`))
    } else if (daySchema.safeParse(target.value).success) {
      onChange(momentOn(target.value))
    }
  }
  return (
    <View className="rounded-lg outline-leaf focus-within:outline">
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        data-testid={testID}
        aria-label={label}
        defaultValue={mode === 'time' ? lightFormat(value, 'HH:mm') : ''}
        min={maximum && EARLIEST_DAY}
        max={maximum && dayOf(maximum)}
        onChange={report}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        className="absolute inset-0 h-full w-full cursor-pointer opacity-0"
      />
    </View>
  )
}
