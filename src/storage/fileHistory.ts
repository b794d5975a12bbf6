import { isDiaryEntry, newestFirst } from '@/domain/history'
import { type HistoryItem, KINDS } from '@/domain/schema'
import type { LiveRecord } from './format'
import type { Pages } from './pages'

/** Two, so that Undo finds the event before its own without reading a page. */
const KEPT_PER_KIND = 2
const EVENTS_PER_MOVE = 4
const FULL_PAGE_CHARACTERS = 16_000

/** The recent items that are ready to move to a page. */
function readyToMove(recent: readonly HistoryItem[]): HistoryItem[] {
  const kept = KINDS.flatMap((kind) =>
    recent
      .filter(({ type }) => type === kind)
      .reverse()
      .sort(newestFirst)
      .slice(0, KEPT_PER_KIND)
  )
  // The last item stays too: the 60-second rule looks for it.
  const last = recent[recent.length - 1]
  const older = recent.filter(
    (item) => isDiaryEntry(item) || (item !== last && !kept.includes(item))
  )
  return older.length >= EVENTS_PER_MOVE || older.some(isDiaryEntry)
    ? older
    : []
}

/**
 * Brings the pages up to date, and returns the record that vouches for them.
 * Until that is stored, readers see none of these writes.
 */
export async function fileHistory(
  record: LiveRecord,
  pages: Pages
): Promise<LiveRecord> {
  const moving = readyToMove(record.recent)
  if (moving.length === 0 && record.dropped.length === 0) return record

  for (const page of new Set(record.dropped.map(([page]) => page))) {
    const { data, text } = await pages.read(page)
    if (data) await pages.write(page, data, text)
  }
  if (moving.length === 0) return { ...record, dropped: [] }

  const last = record.pages > 0 ? await pages.read(record.pages - 1) : undefined
  const open =
    last?.data && JSON.stringify(last.data).length < FULL_PAGE_CHARACTERS
      ? last
      : undefined
  const page = open ? record.pages - 1 : record.pages
  const slots = [...(open?.data.slots ?? []), ...moving]
  const newestBefore = open?.data.newestBefore ?? record.newestInPages
  await pages.write(page, { newestBefore, slots }, open?.text)

  const newestInPages = { ...record.newestInPages }
  for (const { type, date } of moving) {
    if (date > (newestInPages[type] ?? '')) newestInPages[type] = date
  }
  return {
    plant: record.plant,
    recent: record.recent.filter((item) => !moving.includes(item)),
    pages: page + 1,
    lastPageSlots: slots.length,
    newestInPages,
    dropped: [],
  }
}
