import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { type ReactElement, useState } from 'react'
import { Keyboard, Platform, View } from 'react-native'
import { EARLIEST_DAY, momentOn } from '@/domain/days'
import { Tap } from '../ui/Tap'
import type { MomentPickerProps } from './types'

/** Android's picker is a dialog. On iOS, wheels unfold under the control. */
export function MomentPicker({
  mode,
  value,
  maximum,
  onChange,
  children,
  label,
  testID,
}: MomentPickerProps): ReactElement {
  const [isUnfolded, setUnfolded] = useState(false)
  const picker = {
    mode,
    value,
    ...(maximum && {
      minimumDate: momentOn(EARLIEST_DAY),
      maximumDate: maximum,
    }),
    onValueChange: (_: unknown, chosen: Date) => onChange(chosen),
  }

  function open(): void {
    Keyboard.dismiss()
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker)
    else {
      // The wheels report changes only, so what they first show counts as chosen.
      if (!isUnfolded) onChange(value)
      setUnfolded(!isUnfolded)
    }
  }

  return (
    <View>
      <Tap testID={testID} label={label} onPress={open}>
        {children}
      </Tap>
      {isUnfolded && <DateTimePicker display="spinner" {...picker} />}
    </View>
  )
}
