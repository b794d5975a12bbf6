import * as Either from 'effect/Either'
import type { Checked, InputError } from '@/domain/typing'
import type { Locale } from './locale'
import type { MessageKey } from './messages'

/** `wording` gives a field its own sentence for some errors. */
export function inputErrorText(
  checked: Checked<unknown>,
  { t }: Locale,
  wording: Partial<Record<InputError['code'], MessageKey>> = {}
): string | undefined {
  if (Either.isRight(checked)) return undefined
  const { code, ...values } = checked.left
  return t(wording[code] ?? `errors.input.${code}`, values)
}
