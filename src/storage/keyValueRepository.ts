import * as z from 'zod'
import { draftSchema } from '@/domain/draft'
import {
  DEFAULT_SETTINGS,
  photoPathSchema,
  settingsSchema,
} from '@/domain/schema'
import { ERASING, indexSchema, recordSchema } from './format'
import {
  KEY_PREFIX,
  type KeyValueStore,
  PLANT_PREFIX,
  pageKey,
  plantKey,
} from './keyValueStore'
import { plantFile } from './plantFile'
import { type Repository, type Snapshot, UnreadableError } from './repository'
import { decode, readValue, type Stored, singleton, writeValue } from './values'

export function createRepository(store: KeyValueStore): Repository {
  const index = singleton(store, 'index', indexSchema)
  const settings = singleton(store, 'settings', settingsSchema)
  const draft = singleton(store, 'draft', draftSchema.nullable())
  const loosePhotos = singleton(store, 'loose-photos', z.array(photoPathSchema))

  const readRecord = (plantId: string) =>
    readValue(store, plantKey(plantId), recordSchema)

  /** The index spares launch a listing of all keys, which grows with history. */
  async function plantIds({
    data,
  }: Stored<z.infer<typeof indexSchema>>): Promise<string[]> {
    if (data) return data === ERASING ? [] : data
    return (await store.getAllKeys())
      .filter((key) => key.startsWith(PLANT_PREFIX))
      .map((key) => key.slice(PLANT_PREFIX.length))
  }

  return {
    async load() {
      const values = await Promise.all([
        index.read(),
        settings.read(),
        draft.read(),
        loosePhotos.read(),
      ])
      const snapshot: Snapshot = {
        plants: [],
        settings: values[1].data ?? DEFAULT_SETTINGS,
        draft: values[2].data ?? null,
        loosePhotos: values[3].data ?? [],
        deletedPlantIds: [],
        isErasing: values[0].data === ERASING,
        unreadable: values.flatMap(({ status }) =>
          status === 'damaged' || status === 'newer' ? status : []
        ),
      }

      const ids = await plantIds(values[0])
      const rows = ids.length ? await store.multiGet(ids.map(plantKey)) : []
      for (const [row, id] of ids.entries()) {
        const { status, data } = decode(rows[row]?.[1], recordSchema)
        if (status === 'absent') {
          // The last id may be an `addPlant` that was broken off.
          if (row < ids.length - 1) snapshot.unreadable.push('damaged')
        } else if (status !== 'ok') snapshot.unreadable.push(status)
        else if ('deleted' in data) snapshot.deletedPlantIds.push(id)
        else if (data.plant.id === id) snapshot.plants.push(data.plant)
        else snapshot.unreadable.push('damaged')
      }
      return snapshot
    },

    async addPlant(plant) {
      const key = plantKey(plant.id)
      if ((await store.getItem(key)) !== null) throw new Error(`${key} exists`)
      const ids = await plantIds(await index.read())
      const last = ids[ids.length - 1]
      if (last && (await store.getItem(plantKey(last))) === null) ids.pop()
      await index.write([...ids, plant.id])
      const record = {
        plant,
        recent: [],
        pages: 0,
        lastPageSlots: 0,
        newestInPages: {},
        dropped: [],
      }
      await writeValue(store, key, recordSchema, record, undefined)
    },

    async openPlant(plantId) {
      const { status, data, text } = await readRecord(plantId)
      if (status === 'absent') return null
      if (status !== 'ok') throw new UnreadableError(plantId)
      return 'deleted' in data ? null : plantFile(store, data, text)
    },

    async deletePlant(plantId) {
      const { status, data, text } = await readRecord(plantId)
      if (status === 'absent') return
      if (status !== 'ok') throw new UnreadableError(plantId)
      const mark = { deleted: true, pages: data.pages } as const
      await writeValue(store, plantKey(plantId), recordSchema, mark, text)
    },

    async purgePlant(plantId) {
      const { data } = await readRecord(plantId)
      if (!data || !('deleted' in data)) return
      // One page more, which a broken-off `tidy` may have begun.
      await store.multiRemove(
        Array.from({ length: data.pages + 1 }, (_, page) =>
          pageKey(plantId, page)
        )
      )
      const ids = await plantIds(await index.read())
      await index.write(ids.filter((id) => id !== plantId))
      await store.multiRemove([plantKey(plantId)])
    },

    saveSettings: settings.write,
    saveDraft: draft.write,
    saveLoosePhotos: loosePhotos.write,

    beginErase: () => index.write(ERASING),

    async finishErase() {
      const keys = (await store.getAllKeys()).filter(
        (key) => key.startsWith(KEY_PREFIX) && !key.startsWith(settings.prefix)
      )
      // The index goes last, as it holds the order to erase.
      const indexKeys = keys.filter((key) => key.startsWith(index.prefix))
      const others = keys.filter((key) => !indexKeys.includes(key))
      if (others.length > 0) await store.multiRemove(others)
      for (const key of indexKeys.sort().reverse()) {
        await store.multiRemove([key])
      }
    },
  }
}
