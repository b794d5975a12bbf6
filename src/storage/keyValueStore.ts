/** The part of AsyncStorage that the repository uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>
  multiGet(
    keys: readonly string[]
  ): Promise<readonly (readonly [string, string | null | undefined])[]>
  getAllKeys(): Promise<readonly string[]>
  setItem(key: string, value: string): Promise<void>
  multiRemove(keys: readonly string[]): Promise<void>
}

export const KEY_PREFIX = 'plant-care/'
export const PLANT_PREFIX = `${KEY_PREFIX}plant/`

export const plantKey = (plantId: string): string => PLANT_PREFIX + plantId

export const pageKey = (plantId: string, page: number): string =>
  `${KEY_PREFIX}history/${plantId}/${page}`
