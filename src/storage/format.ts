import * as z from 'zod'
import { HISTORY_TYPES } from '@/domain/history'
import { daySchema, historyItemSchema, plantSchema } from '@/domain/schema'

// docs/stored-format.md describes these values. A change here is a new format.
export const FORMAT = 1

const count = z.int().min(0)

/** For each type of item, a day that no item of a set of pages lies after. */
const boundsSchema = z.partialRecord(z.enum(HISTORY_TYPES), daySchema)

const liveRecordSchema = z.object({
  plant: plantSchema,
  /** Items that are in no page yet, in the order they were logged. */
  recent: z.array(historyItemSchema),
  pages: count,
  /** How many slots of the last page count. Later ones are a broken-off write. */
  lastPageSlots: count,
  newestInPages: boundsSchema,
  /** `[page, slot]` of removed items that their page may still hold. */
  dropped: z.array(z.tuple([count, count])),
})

const deletedRecordSchema = z.object({ deleted: z.literal(true), pages: count })

export const recordSchema = z.union([liveRecordSchema, deletedRecordSchema])

export const pageSchema = z.object({
  newestBefore: boundsSchema,
  /** In the order they were filed. A removed item leaves null. */
  slots: z.array(historyItemSchema.nullable()),
})

export const ERASING = 'erasing'
export const indexSchema = z.union([z.array(z.string()), z.literal(ERASING)])

export type LiveRecord = z.infer<typeof liveRecordSchema>
export type Page = z.infer<typeof pageSchema>
