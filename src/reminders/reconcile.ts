import type { Reminder, ReminderScheduler } from './scheduler'

const fingerprint = ({ taskId, fireAt, title, body }: Reminder): string =>
  JSON.stringify([fireAt.getTime(), taskId, title, body])

/**
 * Makes the scheduler hold exactly `wanted`, touching only what differs.
 * Returns each reminder's id, or null where scheduling it failed.
 */
export async function reconcile(
  scheduler: ReminderScheduler,
  wanted: readonly Reminder[]
): Promise<(string | null)[]> {
  const places = new Map(wanted.map((one, place) => [fingerprint(one), place]))
  const ids: (string | null)[] = wanted.map(() => null)

  // Cancel first: a full list on iOS drops requests without a word.
  for (const pending of await scheduler.listPending()) {
    const place = places.get(fingerprint(pending))
    if (place !== undefined && ids[place] === null) {
      ids[place] = pending.notificationId
    } else {
      await scheduler.cancel(pending.notificationId)
    }
  }

  for (const [place, { taskId, fireAt, title, body }] of wanted.entries()) {
    ids[place] ??= await scheduler
      .schedule(taskId, fireAt, title, body)
      .catch(() => null)
  }
  return ids
}
