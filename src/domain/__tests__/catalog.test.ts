import { CATALOG } from '../catalog'
import { searchSpecies } from '../speciesSearch'

test('has at least 60 species across the groups, each complete', () => {
  expect(new Set(CATALOG.map(({ id }) => id)).size).toBe(CATALOG.length)
  expect(CATALOG.length).toBeGreaterThan(60)
  expect(new Set(CATALOG.map(({ group }) => group))).toEqual(
    new Set(['foliage', 'succulent', 'herb', 'flowering', 'other'])
  )
  for (const {
    id,
    scientificName,
    names,
    baseWaterDays,
    baseFertilizeDays,
  } of CATALOG) {
    if (id !== 'other')
      expect(scientificName).toMatch(/^[A-Z][a-z]+ (× )?[a-z]/)
    expect(names.fa.join('')).toMatch(/^[\u0600-\u06ff\u200c ]+$/)
    expect(names.en[0] && names.de[0]).toBeTruthy()
    expect(baseWaterDays >= 1 && baseWaterDays <= 60).toBe(true)
    expect(baseFertilizeDays >= 7 && baseFertilizeDays <= 180).toBe(true)
  }
})

test('every name and alias finds its species first', () => {
  for (const { id, scientificName, names } of CATALOG) {
    for (const name of [scientificName, ...Object.values(names).flat()]) {
      if (name) expect([name, searchSpecies(name)[0]?.id]).toEqual([name, id])
    }
  }
})

test.each([
  ['grunlilie', 'spider-plant'],
  ['gruenlilie', 'spider-plant'],
  [' GRÜNLILIE ', 'spider-plant'],
  ['elefantenfuss', 'ponytail-palm'],
  ['كاكتوس كريسمس', 'christmas-cactus'],
  ['پيچك', 'english-ivy'],
  ['مریم گلی', 'sage'],
  ['مریمگلی', 'sage'],
  ['devils ivy', 'pothos'],
  ['sansiveria', 'snake-plant'],
  ['monstra', 'monstera'],
])('%s finds %s', (typed, id) => {
  expect(searchSpecies(typed)[0]?.id).toBe(id)
})

test('nonsense and a huge query find nothing', () => {
  expect(searchSpecies('qqqqxz')).toEqual([])
  expect(searchSpecies('a'.repeat(10_000))).toEqual([])
})
