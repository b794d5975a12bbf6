import * as z from 'zod'
import { isKnownSpecies } from './catalog'
import { EARLIEST_DAY, LATEST_DAY } from './days'
import {
  CUTTING_RANGE,
  INTERVAL_RANGE,
  MAX_ENTRY_PHOTOS,
  MAX_ENTRY_TEXT,
  MAX_NICKNAME,
  type Range,
  UNITS_PER_CHARACTER,
} from './limits'

export const KINDS = ['water', 'fertilize'] as const
export const LIGHTS = ['low', 'medium', 'bright_indirect', 'direct'] as const
export const POT_SIZES = ['small', 'medium', 'large'] as const
export const LOCATIONS = ['indoor', 'outdoor'] as const
export const ENTRY_TYPES = ['repotting', 'cutting', 'note'] as const
export const LANGUAGES = ['en', 'de', 'fa'] as const

export type Kind = (typeof KINDS)[number]
export type PotSize = (typeof POT_SIZES)[number]
export type Language = (typeof LANGUAGES)[number]

export const wholeNumberIn = ({ min, max }: Range): z.ZodNumber =>
  z.int().min(min).max(max)

export const idSchema = z.guid()
export const daySchema = z.iso
  .date()
  .refine((day) => day >= EARLIEST_DAY && day <= LATEST_DAY)
const momentSchema = z.iso.datetime()

/** `<plant id>/<photo id>.jpg`, relative to the photo folder. */
export const photoPathSchema = z
  .string()
  .regex(/^[\da-f-]{36}\/[\da-f-]{36}\.jpg$/)

export const conditionsSchema = z.object({
  speciesId: z.string().refine(isKnownSpecies),
  light: z.enum(LIGHTS),
  potSize: z.enum(POT_SIZES),
  location: z.enum(LOCATIONS),
})

const taskSchema = z.object({
  id: idSchema,
  lastDoneAt: momentSchema.nullable(),
  /** The local day of `lastDoneAt` where it was done, so travel keeps it. */
  lastDoneOn: daySchema.nullable(),
  nextDueAt: daySchema,
})

export const plantSchema = z.object({
  id: idSchema,
  nickname: z
    .string()
    .min(1)
    .max(MAX_NICKNAME * UNITS_PER_CHARACTER),
  photoPath: photoPathSchema.nullable(),
  ...conditionsSchema.shape,
  acquiredOn: daySchema.nullable(),
  addedOn: daySchema,
  waterIntervalDays: wholeNumberIn(INTERVAL_RANGE.water),
  waterCustom: z.boolean(),
  fertilizeIntervalDays: wholeNumberIn(INTERVAL_RANGE.fertilize),
  fertilizeCustom: z.boolean(),
  tasks: z.object({ water: taskSchema, fertilize: taskSchema }),
  createdAt: momentSchema,
  updatedAt: momentSchema,
})

const careEventSchema = z.object({
  id: idSchema,
  type: z.enum(KINDS),
  date: daySchema,
  doneAt: momentSchema,
  createdAt: momentSchema,
})

const diaryEntrySchema = z.object({
  id: idSchema,
  type: z.enum(ENTRY_TYPES),
  date: daySchema,
  text: z.string().max(MAX_ENTRY_TEXT * UNITS_PER_CHARACTER),
  newPotSize: z.enum(POT_SIZES).nullable(),
  cuttingCount: wholeNumberIn(CUTTING_RANGE).nullable(),
  photos: z.array(photoPathSchema).max(MAX_ENTRY_PHOTOS),
  createdAt: momentSchema,
})

export const historyItemSchema = z.discriminatedUnion('type', [
  careEventSchema,
  diaryEntrySchema,
])

export const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  reminderHour: wholeNumberIn({ min: 0, max: 23 }),
  reminderMinute: wholeNumberIn({ min: 0, max: 59 }),
  remindersEnabled: z.boolean(),
})

export type Conditions = z.infer<typeof conditionsSchema>
export type Plant = z.infer<typeof plantSchema>
export type CareEvent = z.infer<typeof careEventSchema>
export type DiaryEntry = z.infer<typeof diaryEntrySchema>
export type HistoryItem = CareEvent | DiaryEntry
export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  reminderHour: 9,
  reminderMinute: 0,
  remindersEnabled: true,
}
