import { type DueTask, tasksByDay } from './agenda'
import { type Day, dayOf, momentOn, shiftDay } from './days'
import type { Plant, Settings } from './schema'

/** iOS keeps 64 pending reminders. */
const MAX_PENDING = 60
/** A phone refuses a time that has passed when the request reaches it. */
const MARGIN_MS = 3000

export interface PlannedReminder {
  fireAt: Date
  tasks: DueTask[]
}

/**
 * The reminders that should be pending, one a day, nearest first. A task whose
 * moment has passed moves to the next reminder time.
 */
export function planReminders(
  plants: readonly Plant[],
  settings: Settings,
  now: Date
): PlannedReminder[] {
  if (!settings.remindersEnabled) return []
  const fireAtOn = (day: Day): Date =>
    momentOn(day, settings.reminderHour, settings.reminderMinute)

  const earliest = new Date(now.getTime() + MARGIN_MS)
  const day = dayOf(earliest)
  const firstDay = fireAtOn(day) > earliest ? day : shiftDay(day, 1)

  return tasksByDay(plants, firstDay)
    .slice(0, MAX_PENDING)
    .map(([day, tasks]) => ({ fireAt: fireAtOn(day), tasks }))
}
