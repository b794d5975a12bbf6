import type { HistoryItem, Plant } from '@/domain/schema'
import type { App } from '@/store/createApp'
import { ok } from './phone'

export function plantOf(app: App, plantId: string): Plant {
  const plant = app.store.getState().plants.find(({ id }) => id === plantId)
  if (!plant) throw new Error(`No plant ${plantId}`)
  return plant
}

export const timelineOf = async (
  app: App,
  plantId: string
): Promise<HistoryItem[]> =>
  (await ok(app.readTimeline(plantId, Number.POSITIVE_INFINITY))).items

/** Everything that the owner can see of their data. */
export async function everything(app: App): Promise<object> {
  const { plants, settings, unreadable } = app.store.getState()
  const timelines = await Promise.all(
    plants
      .map(({ id }) => app.readTimeline(id, Number.POSITIVE_INFINITY))
      .map(ok)
  )
  return { plants, settings, unreadable, timelines }
}
