import { type LiveRecord, type Page, pageSchema } from './format'
import { type KeyValueStore, pageKey } from './keyValueStore'
import { readValue, type Stored, writeValue } from './values'

export interface Pages {
  /** The page as `record` vouches for it, whatever else the value holds. */
  read(page: number): Promise<Stored<Page>>
  write(page: number, data: Page, oldText: string | undefined): Promise<void>
}

/** The history pages of one plant. Each is read once. */
export function pagesOf(store: KeyValueStore, record: LiveRecord): Pages {
  const key = (page: number): string => pageKey(record.plant.id, page)
  const seen = new Map<number, Stored<Page>>()

  return {
    async read(page) {
      const known = seen.get(page)
      if (known) return known
      const stored = await readValue(store, key(page), pageSchema)
      if (stored.data) {
        const { slots } = stored.data
        if (page === record.pages - 1) slots.splice(record.lastPageSlots)
        for (const [droppedFrom, slot] of record.dropped) {
          if (droppedFrom === page) slots[slot] = null
        }
      }
      seen.set(page, stored)
      return stored
    },
    write: (page, data, oldText) =>
      writeValue(store, key(page), pageSchema, data, oldText),
  }
}
