import type { Draft } from '@/domain/draft'
import type { HistoryType } from '@/domain/history'
import type { HistoryItem, Plant, Settings } from '@/domain/schema'

/** Why a stored value was left out. It stays in storage as it is. */
export type Unreadable = 'damaged' | 'newer'

export class UnreadableError extends Error {}

export interface Snapshot {
  plants: Plant[]
  settings: Settings
  draft: Draft | null
  /** Photo files that may belong to no record. */
  loosePhotos: string[]
  /** Deleted plants that still wait for `purgePlant`. */
  deletedPlantIds: string[]
  /** Whether `beginErase` still waits for `finishErase`. */
  isErasing: boolean
  unreadable: Unreadable[]
}

export interface HistoryQuery {
  limit: number
  types?: readonly HistoryType[]
  where?: (item: HistoryItem) => boolean
}

export interface HistorySlice {
  /** Newest first. */
  items: HistoryItem[]
  hasMore: boolean
  unreadable: Unreadable[]
}

export interface PlantChange {
  plant: Plant
  add?: HistoryItem | undefined
  removeId?: string | undefined
}

/** One plant as stored right now. Open it again after a write. */
export interface PlantFile {
  plant: Plant
  /** What was logged last, and the latest care events of each kind. */
  recent: readonly HistoryItem[]
  /** Reads no further into the past than the query needs. */
  read(query: HistoryQuery): Promise<HistorySlice>
  find(itemId: string): Promise<HistoryItem | undefined>
  /** Stores the whole change or nothing. */
  commit(change: PlantChange): Promise<void>
  /** Moves older items out of what launch reads. Changes nothing visible. */
  tidy(): Promise<void>
}

/** Callers run one call at a time. A failed read or write rejects. */
export interface Repository {
  load(): Promise<Snapshot>
  addPlant(plant: Plant): Promise<void>
  /** Null if there is no such plant. Rejects if it cannot be read. */
  openPlant(plantId: string): Promise<PlantFile | null>
  /** Takes effect at once; `purgePlant` then frees the space. */
  deletePlant(plantId: string): Promise<void>
  purgePlant(plantId: string): Promise<void>
  saveSettings(settings: Settings): Promise<void>
  saveDraft(draft: Draft | null): Promise<void>
  saveLoosePhotos(paths: string[]): Promise<void>
  /** Takes effect at once; `finishErase` then removes all but the settings. */
  beginErase(): Promise<void>
  finishErase(): Promise<void>
}
