import flowering from '@assets/art/flowering.svg'
import foliage from '@assets/art/foliage.svg'
import herb from '@assets/art/herb.svg'
import other from '@assets/art/other.svg'
import succulent from '@assets/art/succulent.svg'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { SpeciesGroup } from '@/domain/catalog'

const ART: Record<SpeciesGroup, number> = {
  foliage,
  succulent,
  herb,
  flowering,
  other,
}

/** A drawing that fills its parent. */
export function SpeciesArt({ group }: { group: SpeciesGroup }): ReactElement {
  return (
    <View aria-hidden className="flex-1 bg-leaf-wash">
      <Image
        source={ART[group]}
        accessibilityLabel=""
        contentFit="contain"
        style={{ flex: 1 }}
      />
    </View>
  )
}
