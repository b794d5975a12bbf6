import * as Either from 'effect/Either'
import type { Checked } from '@/domain/typing'
import type { Locale } from './locale'

export const inputErrorText = (
  checked: Checked<unknown>,
  { t }: Locale
): string | undefined =>
  Either.isLeft(checked)
    ? t(`errors.input.${checked.left.code}`, { ...checked.left })
    : undefined
