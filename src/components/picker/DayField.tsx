import type { ReactElement } from 'react'
import { View } from 'react-native'
import { type Day, dayOf, momentOn } from '@/domain/days'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import { Field } from '../ui/Field'
import { Icon } from '../ui/Icon'
import { RoundButton } from '../ui/RoundButton'
import { Text } from '../ui/Text'
import { MomentPicker } from './MomentPicker'

interface Props {
  testID: string
  label: string
  value: Day | null
  error: string | undefined
  onChange(day: Day): void
  onClear?: () => void
}

/** A day up to today. */
export function DayField({
  value,
  onChange,
  onClear,
  ...field
}: Props): ReactElement {
  const { t, date } = useLocale()
  const today = useToday()
  const shown = value ? date(value) : t('common.chooseDate')
  return (
    <Field {...field}>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <MomentPicker
            mode="date"
            testID={field.testID}
            label={`${field.label}: ${shown}`}
            value={momentOn(value ?? today)}
            maximum={momentOn(today, 23, 59)}
            onChange={(moment) => onChange(dayOf(moment))}
          >
            <View className="min-h-12 flex-row items-center gap-2 rounded-lg bg-well px-4 py-2">
              <Text colour={value ? 'ink' : 'soft'} className="flex-1">
                {shown}
              </Text>
              <Icon name="event" colour="soft" />
            </View>
          </MomentPicker>
        </View>
        {value && onClear && (
          <RoundButton
            icon="close"
            label={t('common.clearDate')}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  )
}
