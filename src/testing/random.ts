import { CATALOG } from '@/domain/catalog'
import { type Conditions, LIGHTS, LOCATIONS, POT_SIZES } from '@/domain/schema'

export interface Random {
  /** A whole number from 0 up to, and not including, `limit`. */
  below(limit: number): number
  pick<T>(options: readonly T[]): T
  conditions(): Conditions
}

/** The same seed gives the same sequence. */
export function seeded(seed: number): Random {
  let state = seed
  const random: Random = {
    below(limit) {
      state = (Math.imul(state, 1664525) + 1013904223) >>> 0
      return Math.floor((state / 2 ** 32) * limit)
    },
    pick: (options) => options[random.below(options.length)] as never,
    conditions: () => ({
      speciesId: random.pick(CATALOG).id,
      light: random.pick(LIGHTS),
      potSize: random.pick(POT_SIZES),
      location: random.pick(LOCATIONS),
    }),
  }
  return random
}
