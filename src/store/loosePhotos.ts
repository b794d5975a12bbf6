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
  /** Takes over the stored list at launch. */
  restore(paths: string[], held: string[]): void
  /** Lists `paths` and queues a sweep. Call it inside a job. */
  suspect(paths: string[]): Promise<void>
  sweepLater(): void
}

export function createLoosePhotos(core: Core): LoosePhotos {
  const held = new Set<string>()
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
    const settled = listed.filter((path) => !held.has(path))
    if (settled.length === 0) return
    for (const path of settled) {
      if (!(await mayBeInUse(path))) await core.photos.remove(path)
    }
    await list(listed.filter((path) => !settled.includes(path)))
  }

  const sweepLater = (): void => void core.run(sweep)

  return {
    held,
    sweepLater,
    restore(paths, stillOpen) {
      listed = paths
      held.clear()
      for (const path of stillOpen) held.add(path)
      sweepLater()
    },
    async suspect(paths) {
      if (paths.length === 0) return
      await list([...new Set([...listed, ...paths])])
      sweepLater()
    },
  }
}
