import { createRepository } from './keyValueRepository'
import type { KeyValueStore } from './keyValueStore'
import type { Repository } from './repository'

export function createMemoryKeyValueStore(
  values = new Map<string, string>()
): KeyValueStore {
  return {
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => {
      values.set(key, value)
    },
    multiRemove: async (keys) => {
      for (const key of keys) values.delete(key)
    },
  }
}

export const createMemoryRepository = (): Repository =>
  createRepository(createMemoryKeyValueStore())
