import { speciesOf } from './catalog'
import { type Day, shiftDay } from './days'
import {
  type CareEvent,
  type Conditions,
  KINDS,
  type Kind,
  type Plant,
} from './schema'
import { type Suggestion, suggest } from './suggestion'

/** The owner's number of days, or null to follow the suggestion. */
export type Override = number | null
export type Overrides = Record<Kind, Override>

export const perKind = <T>(value: (kind: Kind) => T): Record<Kind, T> => ({
  water: value('water'),
  fertilize: value('fertilize'),
})

export const intervalOf = (plant: Plant, kind: Kind): number =>
  plant[`${kind}IntervalDays`]

export const overrideOf = (plant: Plant, kind: Kind): Override =>
  plant[`${kind}Custom`] ? intervalOf(plant, kind) : null

export const suggestionFor = (kind: Kind, conditions: Conditions): Suggestion =>
  suggest(kind, speciesOf(conditions.speciesId), conditions)

export const conditionsOf = ({
  speciesId,
  light,
  potSize,
  location,
}: Conditions): Conditions => ({ speciesId, light, potSize, location })

/** A task that was never done stays due on the day the plant was added. */
export function dueDay(plant: Plant, kind: Kind, intervalDays: number): Day {
  const { lastDoneOn } = plant.tasks[kind]
  return lastDoneOn ? shiftDay(lastDoneOn, intervalDays) : plant.addedOn
}

const withDueDays = (plant: Plant): Plant => ({
  ...plant,
  tasks: perKind((kind) => ({
    ...plant.tasks[kind],
    nextDueAt: dueDay(plant, kind, intervalOf(plant, kind)),
  })),
})

type Intervals = Pick<Plant, `${Kind}IntervalDays` | `${Kind}Custom`>

export function intervalsFor(
  conditions: Conditions,
  overrides: Overrides
): Intervals {
  const days = perKind(
    (kind) => overrides[kind] ?? suggestionFor(kind, conditions).days
  )
  return {
    waterIntervalDays: days.water,
    waterCustom: overrides.water !== null,
    fertilizeIntervalDays: days.fertilize,
    fertilizeCustom: overrides.fertilize !== null,
  }
}

/**
 * The one way in which a plant's conditions and intervals change. Suggested
 * intervals follow the conditions, custom ones stay, and due dates follow both.
 */
export function recompute(
  plant: Plant,
  conditions: Partial<Conditions>,
  overrides: Partial<Overrides> = {}
): Plant {
  const moved = { ...plant, ...conditions }
  const kept = perKind((kind) => overrideOf(plant, kind))
  return withDueDays({
    ...moved,
    ...intervalsFor(moved, { ...kept, ...overrides }),
  })
}

export const withLatestEvent = (
  plant: Plant,
  kind: Kind,
  event: CareEvent | undefined
): Plant =>
  withDueDays({
    ...plant,
    tasks: {
      ...plant.tasks,
      [kind]: {
        ...plant.tasks[kind],
        lastDoneAt: event?.doneAt ?? null,
        lastDoneOn: event?.date ?? null,
      },
    },
  })

export type IntervalEffect = { kind: Kind; suggested: number } & (
  | { outcome: 'recomputed'; from: number }
  | { outcome: 'unchanged' }
  | { outcome: 'kept'; days: number }
)

/** What new conditions did to each interval. Empty if they are the same. */
export function effectsOf(before: Plant, after: Plant): IntervalEffect[] {
  const isSame =
    JSON.stringify(conditionsOf(before)) === JSON.stringify(conditionsOf(after))
  if (isSame) return []
  return KINDS.map((kind) => {
    const suggested = suggestionFor(kind, after).days
    const days = overrideOf(after, kind)
    const from = intervalOf(before, kind)
    if (days !== null) return { kind, suggested, outcome: 'kept', days }
    return from === suggested
      ? { kind, suggested, outcome: 'unchanged' }
      : { kind, suggested, outcome: 'recomputed', from }
  })
}
