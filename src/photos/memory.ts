import { type PhotoStore, plantIdOfPhoto } from './photoStore'

/** `files` maps each stored path to the source that it was made from. */
export function createMemoryPhotoStore(
  files = new Map<string, string>()
): PhotoStore {
  return {
    save: async (path, sourceUri) => {
      files.set(path, sourceUri)
    },
    uriOf: async (path) => files.get(path) ?? null,
    remove: async (path) => {
      files.delete(path)
    },
    removeOfPlant: async (plantId) => {
      for (const path of files.keys()) {
        if (plantIdOfPhoto(path) === plantId) files.delete(path)
      }
    },
    removeAll: async () => files.clear(),
    discardSource: async () => {},
  }
}
