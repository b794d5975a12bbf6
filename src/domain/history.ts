import { chronological } from './days'
import {
  type CareEvent,
  type DiaryEntry,
  ENTRY_TYPES,
  type HistoryItem,
  KINDS,
} from './schema'

export const HISTORY_TYPES = [...KINDS, ...ENTRY_TYPES] as const
export type HistoryType = HistoryItem['type']

export const isCareEvent = (item: HistoryItem): item is CareEvent =>
  'doneAt' in item

export const isDiaryEntry = (item: HistoryItem): item is DiaryEntry =>
  !isCareEvent(item)

/** The timeline's order: by day, and within a day the last logged on top. */
export const newestFirst = (a: HistoryItem, b: HistoryItem): number =>
  chronological(b.date, a.date) || chronological(b.createdAt, a.createdAt)
