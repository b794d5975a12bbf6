import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Photo } from '@/components/Photo'
import { Pill } from '@/components/ui/Pill'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import type { DiaryEntry } from '@/domain/schema'
import { useLocale } from '@/hooks/useLocale'

interface Props {
  plantId: string
  entry: DiaryEntry
}

export function EntryContent({
  plantId,
  entry: { id, text, newPotSize, cuttingCount, photos },
}: Props): ReactElement | null {
  const { t } = useLocale()
  const fact = newPotSize
    ? t(`plants.pot.${newPotSize}`)
    : cuttingCount !== null && t('diary.cuttings', { count: cuttingCount })
  if (!fact && text === '' && photos.length === 0) return null
  return (
    <View className="items-start gap-2 px-4 pb-4">
      {fact && <Pill tone="leaf" text={fact} />}
      {text !== '' && (
        <Text selectable size="small" className="self-stretch">
          {text}
        </Text>
      )}
      {photos.length > 0 && (
        <View className="w-full flex-row flex-wrap gap-2">
          {photos.map((path, place) => (
            <Tap
              key={path}
              testID="entry-photo"
              label={t('photos.numbered', {
                step: place + 1,
                steps: photos.length,
              })}
              onPress={() =>
                router.navigate(
                  `/plant/${plantId}/photos?entryId=${id}&start=${place}`
                )
              }
              className="h-18 w-18 overflow-hidden rounded-md bg-well"
            >
              <Photo path={path} />
            </Tap>
          ))}
        </View>
      )}
    </View>
  )
}
