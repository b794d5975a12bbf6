import type { HistoryItem } from '@/domain/schema'
import { fileHistory } from './fileHistory'
import { type LiveRecord, recordSchema } from './format'
import { type KeyValueStore, plantKey } from './keyValueStore'
import { pagesOf } from './pages'
import { readHistory } from './readHistory'
import type { PlantFile } from './repository'
import { writeValue } from './values'

interface Located {
  item: HistoryItem
  place?: [page: number, slot: number]
}

/** Every change is one write of the plant's record; pages follow later. */
export function plantFile(
  store: KeyValueStore,
  record: LiveRecord,
  text: string
): PlantFile {
  const pages = pagesOf(store, record)
  const save = (next: LiveRecord): Promise<void> =>
    writeValue(store, plantKey(record.plant.id), recordSchema, next, text)

  async function locate(itemId: string): Promise<Located | undefined> {
    const recent = record.recent.find(({ id }) => id === itemId)
    if (recent) return { item: recent }
    for (let page = record.pages - 1; page >= 0; page--) {
      const slots = (await pages.read(page)).data?.slots ?? []
      const slot = slots.findIndex((item) => item?.id === itemId)
      const item = slots[slot]
      if (item) return { item, place: [page, slot] }
    }
    return undefined
  }

  return {
    plant: record.plant,
    recent: record.recent,
    read: (query) => readHistory(record, pages, query),
    find: async (itemId) => (await locate(itemId))?.item,

    async commit({ plant, add, removeId }) {
      const place = removeId ? (await locate(removeId))?.place : undefined
      const recent = record.recent.filter(({ id }) => id !== removeId)
      await save({
        ...record,
        plant,
        recent: add ? [...recent, add] : recent,
        dropped: place ? [...record.dropped, place] : record.dropped,
      })
    },

    async tidy() {
      const next = await fileHistory(record, pages)
      if (next !== record) await save(next)
    },
  }
}
