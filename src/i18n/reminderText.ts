import type { DueTask } from '@/domain/agenda'
import type { Reminder } from '@/reminders/scheduler'
import type { Locale } from './locale'

/** One plant is named with its tasks. Several plants are counted. */
export function reminderText(
  tasks: readonly DueTask[],
  { t, quote }: Locale
): Omit<Reminder, 'fireAt'> {
  const [first] = tasks
  if (!first) throw new Error('A reminder needs a task')
  const { plant, kind } = first
  const count = new Set(tasks.map((task) => task.plant)).size
  return {
    taskId: plant.tasks[kind].id,
    title: t('reminders.title'),
    body:
      count > 1
        ? t('reminders.several', { count })
        : t(`reminders.${tasks.length > 1 ? 'both' : kind}`, {
            name: quote(plant.nickname),
          }),
  }
}
