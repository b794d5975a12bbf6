import type { ReactElement } from 'react'
import { View } from 'react-native'
import { create } from 'zustand'

/** The longest gap between the taps of a double tap. */
export const DOUBLE_TAP_MS = 500
const HEIGHT = 64

const useShield = create<{ y: number | null }>(() => ({ y: null }))
let timer: ReturnType<typeof setTimeout> | undefined

export function raiseShield(y: number): void {
  useShield.setState({ y })
  clearTimeout(timer)
  timer = setTimeout(() => useShield.setState({ y: null }), DOUBLE_TAP_MS)
}

/**
 * Takes the second tap of a double tap on a control that has just gone away,
 * which would otherwise press whatever came up in its place.
 */
export function TapShield(): ReactElement | null {
  const { y } = useShield()
  return y === null ? null : (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      className="absolute end-0 start-0"
      style={{ top: y - HEIGHT / 2, height: HEIGHT }}
    />
  )
}
