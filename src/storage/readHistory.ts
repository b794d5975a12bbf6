import { HISTORY_TYPES, newestFirst } from '@/domain/history'
import type { HistoryItem } from '@/domain/schema'
import type { LiveRecord } from './format'
import type { Pages } from './pages'
import type { HistoryQuery, HistorySlice, Unreadable } from './repository'

/**
 * Pages are in the order of logging, which a past date breaks. So it reads
 * backwards until enough items are newer than anything the rest can hold.
 */
export async function readHistory(
  record: LiveRecord,
  pages: Pages,
  { limit, types = HISTORY_TYPES, where = () => true }: HistoryQuery
): Promise<HistorySlice> {
  const found: HistoryItem[] = []
  const unreadable: Unreadable[] = []
  const collect = (slots: readonly (HistoryItem | null)[]): void => {
    for (const item of [...slots].reverse()) {
      if (item && types.includes(item.type) && where(item)) found.push(item)
    }
  }

  collect(record.recent)
  let bounds = record.newestInPages
  let hasMore = false
  for (let page = record.pages - 1; page >= 0; page--) {
    const newestUnread = types
      .flatMap((type) => bounds[type] ?? [])
      .sort()
      .pop()
    if (!newestUnread) break
    hasMore =
      found.length >= limit &&
      found.filter(({ date }) => date > newestUnread).length >= limit
    if (hasMore) break

    const stored = await pages.read(page)
    if (stored.status === 'ok') {
      collect(stored.data.slots)
      bounds = stored.data.newestBefore
    } else {
      unreadable.push(stored.status === 'newer' ? 'newer' : 'damaged')
    }
  }

  return {
    items: found.sort(newestFirst).slice(0, limit),
    hasMore: hasMore || found.length > limit,
    unreadable,
  }
}
