import { type Draft, photosOfDraft } from '@/domain/draft'
import { isDiaryEntry } from '@/domain/history'
import { ENTRY_TYPES } from '@/domain/schema'
import { plantIdOfPhoto } from '@/photos/photoStore'
import { UnreadableError } from '@/storage/repository'
import type { Core } from './core'

/**
 * A file and its record cannot be written together. So a photo is listed as
 * loose before it gains or loses its record, and a sweep deletes the listed
 * files that turn out to have none. No other file is ever taken for an orphan.
 */
export interface LoosePhotos {
  /** Photos of an open editor, which a sweep passes over. */
  held: Set<string>
  /** The same for the stored draft, which outlives its editor. */
  holdDraft(draft: Draft | null): void
  /** Takes over the stored list at launch. */
  restore(paths: string[], draft: Draft | null): void
  /** Lists `paths` and queues a sweep. Call it inside a job. */
  suspect(paths: string[]): Promise<void>
  sweepLater(): void
}

export function createLoosePhotos(core: Core): LoosePhotos {
  const held = new Set<string>()
  let drafted: string[] = []
  let listed: string[] = []

  async function list(paths: string[]): Promise<void> {
    await core.repository.saveLoosePhotos(paths)
    listed = paths
  }

  /** What cannot be read may point at the photo, so it counts as using it. */
  async function mayBeInUse(path: string): Promise<boolean> {
    try {
      const file = await core.repository.openPlant(plantIdOfPhoto(path))
      if (!file) return false
      if (file.plant.photoPath === path) return true
      const { items, unreadable } = await file.read({
        limit: 1,
        types: ENTRY_TYPES,
        where: (item) => isDiaryEntry(item) && item.photos.includes(path),
      })
      return items.length + unreadable.length > 0
    } catch (error) {
      if (error instanceof UnreadableError) return true
      throw error
    }
  }

  async function sweep(): Promise<void> {
    const settled = listed.filter(
      (path) => !held.has(path) && !drafted.includes(path)
    )
    if (settled.length === 0) return
    for (const path of settled) {
      if (!(await mayBeInUse(path))) await core.photos.remove(path)
    }
    await list(listed.filter((path) => !settled.includes(path)))
  }

  const sweepLater = (): void => void core.run(sweep)

  function holdDraft(draft: Draft | null): void {
    drafted = draft ? photosOfDraft(draft) : []
    sweepLater()
  }

  return {
    held,
    sweepLater,
    holdDraft,
    restore(paths, draft) {
      listed = paths
      holdDraft(draft)
    },
    async suspect(paths) {
      if (paths.length === 0) return
      await list([...new Set([...listed, ...paths])])
      sweepLater()
    },
  }
}
