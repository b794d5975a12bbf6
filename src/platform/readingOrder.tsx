/** A phone's screen reader goes by position, so a list needs no help. */
export const READING_ORDER = {}
