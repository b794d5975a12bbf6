import type { ReactElement } from 'react'
import { View } from 'react-native'
import { dueDay } from '@/domain/schedule'
import type { Kind, Plant } from '@/domain/schema'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

interface Props {
  kind: Kind
  plant: Plant | undefined
  days: number
}

/** The due date that saving this interval would give. */
export function DuePreview({ kind, plant, days }: Props): ReactElement {
  const { t, date, due } = useLocale()
  const today = useToday()
  const task = plant?.tasks[kind]
  const day = plant ? dueDay(plant, kind, days) : today
  const colour = day < today ? 'late' : 'leaf'
  const note = !task?.lastDoneOn
    ? t('interval.notDoneYet')
    : day < today && task.nextDueAt >= today && t('interval.makesOverdue')
  return (
    <View testID={`due-${kind}`} aria-live="polite" className="flex-row gap-2">
      <Icon name="event" colour={colour} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text bold size="small" colour={colour}>
            {t('interval.nextDue', { date: date(day) })}
          </Text>
          <Text size="small" colour={colour}>
            {due(day, today)}
          </Text>
        </View>
        {note && (
          <Text size="caption" colour={day < today ? 'late' : 'soft'}>
            {note}
          </Text>
        )}
      </View>
    </View>
  )
}
