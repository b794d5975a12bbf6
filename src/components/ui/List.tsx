import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list'
import type { ReactElement, Ref } from 'react'
import { READING_ORDER } from '@/platform/readingOrder'

/** A list that draws only the rows near the screen. New rows show at its top. */
export function List<T>(
  props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }
): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...READING_ORDER}
      {...props}
    />
  )
}
