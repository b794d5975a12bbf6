import type { ReactElement } from 'react'
import { View } from 'react-native'
import { PlantPicture } from '@/components/PlantPicture'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Tap, type TapProps } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { speciesOf } from '@/domain/catalog'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { useLocale } from '@/hooks/useLocale'

interface Props extends TapProps {
  speciesId: string
  icon: IconName
}

export function SpeciesRow({ speciesId, icon, ...tap }: Props): ReactElement {
  const { speciesName } = useLocale()
  const { scientificName } = speciesOf(speciesId)
  return (
    <Tap
      className="flex-row items-center gap-3 rounded-lg border border-line bg-card px-3 py-2"
      {...tap}
    >
      {!useIsLargeText() && (
        <PlantPicture plant={{ speciesId }} className="h-11 w-11 rounded-md" />
      )}
      <View className="flex-1">
        <Text bold>{speciesName(speciesId)}</Text>
        {scientificName !== '' && (
          <Text size="caption" colour="soft">
            {scientificName}
          </Text>
        )}
      </View>
      <Icon name={icon} colour="soft" />
    </Tap>
  )
}
