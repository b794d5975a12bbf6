import catalog from './species.json'

export type SpeciesGroup =
  'foliage' | 'succulent' | 'herb' | 'flowering' | 'other'

export interface Species {
  id: string
  scientificName: string
  baseWaterDays: number
  baseFertilizeDays: number
  dormantWinter: boolean
  group: SpeciesGroup
  /** The name to show, then other names that shops use. */
  names: { en: string[]; de: string[]; fa: string[] }
}

export const CATALOG = catalog as readonly Species[]
export const OTHER_SPECIES_ID = 'other'

const byId = new Map(CATALOG.map((species) => [species.id, species]))

export const isKnownSpecies = (id: string): boolean => byId.has(id)

export function speciesOf(id: string): Species {
  const species = byId.get(id)
  if (!species) throw new Error(`Unknown species: ${id}`)
  return species
}
