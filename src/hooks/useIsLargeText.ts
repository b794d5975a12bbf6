import { useTextScale } from '@/platform/layout'

/** Whether things that sit side by side need a line each. */
export const useIsLargeText = (): boolean => useTextScale() > 1.3
