import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import type { ReactElement } from 'react'
import { layoutIsRtl } from '@/platform/layout'
import { type Colour, usePalette } from '@/theme/usePalette'

export type IconName = keyof typeof MaterialIcons.glyphMap

const POINTS_SIDEWAYS = /^(arrow-(back|forward)|chevron-(left|right))$/

interface Props {
  name: IconName
  colour?: Colour
  size?: number
}

/** Decoration: the control around it carries the label. */
export function Icon({ name, colour = 'ink', size = 20 }: Props): ReactElement {
  const isMirrored = layoutIsRtl() && POINTS_SIDEWAYS.test(name)
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[colour]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  )
}
