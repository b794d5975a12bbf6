import { type Day, dayOf, momentOn } from './days'
import { isCareEvent } from './history'
import { withLatestEvent } from './schedule'
import type { CareEvent, HistoryItem, Kind, Plant } from './schema'

export const UNDO_MS = 5000
const REPEAT_MS = 60_000

/** Care given now, or around noon of an earlier day. */
export function newCareEvent(
  id: string,
  kind: Kind,
  now: Date,
  date: Day = dayOf(now)
): CareEvent {
  const doneAt = date === dayOf(now) ? now : momentOn(date)
  return {
    id,
    type: kind,
    date,
    doneAt: doneAt.toISOString(),
    createdAt: now.toISOString(),
  }
}

const areClose = (a: string, b: string): boolean =>
  Math.abs(Date.parse(a) - Date.parse(b)) <= REPEAT_MS

/** Whether `event` is a second tap for care that was logged a moment ago. */
export const isRepeat = (
  event: CareEvent,
  recent: readonly HistoryItem[]
): boolean =>
  recent.some(
    (earlier) =>
      isCareEvent(earlier) &&
      earlier.type === event.type &&
      areClose(earlier.createdAt, event.createdAt) &&
      (earlier.date === event.date || areClose(earlier.doneAt, event.doneAt))
  )

/** An event older than the latest one moves no due date. */
export const afterCare = (plant: Plant, event: CareEvent): Plant =>
  event.date < (plant.tasks[event.type].lastDoneOn ?? '')
    ? plant
    : withLatestEvent(plant, event.type, event)
