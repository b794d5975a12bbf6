import type { Species } from './catalog'
import { clamp, INTERVAL_RANGE } from './limits'
import type { Conditions, Kind } from './schema'

// Whole percentages: in floating point 90 × 1.15 falls short of 103.5.
const LIGHT = { low: 140, medium: 115, bright_indirect: 100, direct: 80 }
const POT = { small: 80, medium: 100, large: 130 }
const LOCATION = { indoor: 100, outdoor: 75 }
const WHOLE = 100 ** 3

/** A condition that makes the interval longer or shorter. */
export type Influence =
  | `light_${'low' | 'medium' | 'direct'}`
  | `pot_${'small' | 'large'}`
  | 'outdoor'

export interface Suggestion {
  days: number
  baseDays: number
  influences: Influence[]
  /** The result before the range is applied. */
  uncappedDays: number
}

export function suggest(
  kind: Kind,
  species: Pick<Species, 'baseWaterDays' | 'baseFertilizeDays'>,
  conditions: Omit<Conditions, 'speciesId'>
): Suggestion {
  const isWater = kind === 'water'
  const { light } = conditions
  const pot = isWater ? conditions.potSize : 'medium'
  const location = isWater ? conditions.location : 'indoor'
  const baseDays = isWater ? species.baseWaterDays : species.baseFertilizeDays

  const scaled = baseDays * LIGHT[light] * POT[pot] * LOCATION[location]
  const uncappedDays = Math.floor((scaled + WHOLE / 2) / WHOLE)

  const influences: Influence[] = []
  if (light !== 'bright_indirect') influences.push(`light_${light}`)
  if (pot !== 'medium') influences.push(`pot_${pot}`)
  if (location === 'outdoor') influences.push(location)

  const days = clamp(uncappedDays, INTERVAL_RANGE[kind])
  return { days, baseDays, influences, uncappedDays }
}
