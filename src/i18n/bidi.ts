const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufefc]/

/** Keeps the owner's text in its own direction inside one of our sentences. */
export const isolate = (text: string, inRtlSentence: boolean): string =>
  inRtlSentence || RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text
