import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { goBack } from '@/components/navigation'
import { report } from '@/components/toasts'
import { Confirm } from '@/components/ui/Confirm'
import { RoundButton } from '@/components/ui/RoundButton'
import { Screen } from '@/components/ui/Screen'
import type { Plant } from '@/domain/schema'
import { useLocale } from '@/hooks/useLocale'
import { app } from '@/store'
import { useTimeline } from '../useTimeline'
import { PlantOverview } from './PlantOverview'
import { TimelineHeading } from './TimelineHeading'
import { TimelineItem } from './TimelineItem'

export function PlantPage({ plant }: { plant: Plant }): ReactElement {
  const { t } = useLocale()
  const { top, bottom } = useSafeAreaInsets()
  const timeline = useTimeline(plant)
  const items = timeline.slice?.items ?? []
  const [doomedEventId, setDoomedEventId] = useState<string | null>(null)

  return (
    <Screen>
      <View
        pointerEvents="box-none"
        className="absolute end-4 start-4 z-10 flex-row justify-between"
        style={{ top: top + 8 }}
      >
        <RoundButton
          testID="back"
          icon="arrow-back"
          label={t('common.back')}
          onPress={goBack}
        />
        <RoundButton
          testID="edit-plant"
          icon="edit"
          label={t('plants.edit')}
          onPress={() => router.navigate(`/plant/${plant.id}/edit`)}
        />
      </View>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        drawDistance={600}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={timeline.showMore}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <>
            <PlantOverview plant={plant} />
            <TimelineHeading plantId={plant.id} timeline={timeline} />
          </>
        }
        ListFooterComponent={<View style={{ height: bottom + 32 }} />}
        renderItem={({ item, index }) => (
          <TimelineItem
            plantId={plant.id}
            item={item}
            startsDay={items[index - 1]?.date !== item.date}
            onRemoveEvent={setDoomedEventId}
          />
        )}
      />
      {doomedEventId && (
        <Confirm
          title={t('care.remove.title')}
          body={t('care.remove.body')}
          confirmLabel={t('care.remove.action')}
          onCancel={() => setDoomedEventId(null)}
          onConfirm={() => {
            setDoomedEventId(null)
            void report(app.removeCare(plant.id, doomedEventId))
          }}
        />
      )}
    </Screen>
  )
}
