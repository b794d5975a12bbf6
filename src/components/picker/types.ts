import type { ReactNode } from 'react'

/** A control that opens the system's date or time picker. */
export interface MomentPickerProps {
  mode: 'date' | 'time'
  /** Where the picker starts. */
  value: Date
  maximum?: Date
  onChange(value: Date): void
  /** What the control shows, in the app's own format. */
  children: ReactNode
  label: string
  testID: string
}
