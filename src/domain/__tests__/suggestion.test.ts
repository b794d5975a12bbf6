import { LIGHTS, LOCATIONS, POT_SIZES } from '../schema'
import { suggest } from '../suggestion'

// The spec's factors as exact fractions.
const FRACTIONS = {
  light: {
    low: [7n, 5n],
    medium: [23n, 20n],
    bright_indirect: [1n, 1n],
    direct: [4n, 5n],
  },
  potSize: { small: [4n, 5n], medium: [1n, 1n], large: [13n, 10n] },
  location: { indoor: [1n, 1n], outdoor: [3n, 4n] },
}

function exactly(base, fractions, min, max) {
  const top = fractions.reduce((product, [n]) => product * n, BigInt(base))
  const bottom = fractions.reduce((product, [, d]) => product * d, 1n)
  const rounded = top / bottom + (2n * (top % bottom) >= bottom ? 1n : 0n)
  return Math.min(max, Math.max(min, Number(rounded)))
}

const species = (days) => ({ baseWaterDays: days, baseFertilizeDays: days })
const usual = {
  light: 'bright_indirect',
  potSize: 'medium',
  location: 'indoor',
}

test('every combination agrees with exact fractions, rounded half up', () => {
  for (let base = 1; base <= 180; base++) {
    for (const light of LIGHTS) {
      for (const potSize of POT_SIZES) {
        for (const location of LOCATIONS) {
          const conditions = { light, potSize, location }
          const all = Object.entries(conditions).map(
            ([key, value]) => FRACTIONS[key][value]
          )
          expect([
            suggest('water', species(base), conditions).days,
            suggest('fertilize', species(base), conditions).days,
          ]).toEqual([
            exactly(base, all, 1, 60),
            exactly(base, [all[0]], 7, 180),
          ])
        }
      }
    }
  }
})

test('90 days in medium light is 104', () => {
  expect(
    suggest('fertilize', species(90), { ...usual, light: 'medium' }).days
  ).toBe(104)
})

test('names only the conditions that count for the kind', () => {
  const conditions = { light: 'low', potSize: 'small', location: 'outdoor' }
  expect(suggest('water', species(7), conditions).influences).toEqual([
    'light_low',
    'pot_small',
    'outdoor',
  ])
  expect(suggest('fertilize', species(7), conditions).influences).toEqual([
    'light_low',
  ])
})
