import type * as z from 'zod'
import { FORMAT } from './format'
import { KEY_PREFIX, type KeyValueStore } from './keyValueStore'
import type { Unreadable } from './repository'

/** Under 1 MB in UTF-8. Android cannot read back a much larger row. */
const MAX_CHARACTERS = 300_000

export type Stored<T> =
  | { status: 'ok'; data: T; text: string }
  | { status: 'absent' | Unreadable; data?: undefined; text?: undefined }

export function decode<T>(
  text: string | null | undefined,
  schema: z.ZodType<T>
): Stored<T> {
  if (text === null || text === undefined) return { status: 'absent' }
  try {
    const { format, data } = JSON.parse(text)
    if (format === FORMAT) {
      return { status: 'ok', data: schema.parse(data), text }
    }
    return { status: format > FORMAT ? 'newer' : 'damaged' }
  } catch {
    return { status: 'damaged' }
  }
}

export const readValue = async <T>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<T>
): Promise<Stored<T>> => decode(await store.getItem(key), schema)

/** Refuses what could not be read back. `oldText` is what the key holds now. */
export async function writeValue<T>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
  data: T,
  oldText: string | undefined
): Promise<void> {
  const text = JSON.stringify({ format: FORMAT, data: schema.parse(data) })
  if (text.length > MAX_CHARACTERS) throw new Error(`${key} is too large`)
  try {
    await store.setItem(key, text)
  } catch (error) {
    // iOS keeps a value that it failed to write in memory, and would save it
    // along with the next write.
    await (oldText === undefined
      ? store.multiRemove([key])
      : store.setItem(key, oldText))
    throw error
  }
}

export interface Singleton<T> {
  prefix: string
  read(): Promise<Stored<T>>
  write(data: T): Promise<void>
}

/**
 * A value that the app has one of. It lives in the last of `<name>/0`,
 * `<name>/1`, …, so an unreadable one is succeeded instead of overwritten.
 */
export function singleton<T>(
  store: KeyValueStore,
  name: string,
  schema: z.ZodType<T>
): Singleton<T> {
  const prefix = `${KEY_PREFIX}${name}/`

  async function locate(): Promise<{ last: Stored<T>; key: string }> {
    let last: Stored<T> = { status: 'absent' }
    for (let place = 0; ; place++) {
      const next = await readValue(store, prefix + place, schema)
      if (next.status === 'absent') {
        return { last, key: prefix + (last.text ? place - 1 : place) }
      }
      last = next
    }
  }

  return {
    prefix,
    read: async () => (await locate()).last,
    async write(data) {
      const { last, key } = await locate()
      await writeValue(store, key, schema, data, last.text)
    },
  }
}
