import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { MissingScreen } from '@/components/MissingScreen'
import { clamp } from '@/domain/limits'
import { useEntry } from '@/hooks/useEntry'
import { PhotoPager } from './components/PhotoPager'

export function PhotoViewerScreen(): ReactElement | null {
  const { id, entryId, start } = useLocalSearchParams<{
    id: string
    entryId?: string
    start?: string
  }>()
  const entry = useEntry(id, entryId)
  if (entryId && entry === undefined) return null
  if (!entry?.photos.length) return <MissingScreen />
  const places = { min: 0, max: entry.photos.length - 1 }
  return (
    <PhotoPager
      paths={entry.photos}
      start={clamp(Math.trunc(Number(start)) || 0, places)}
    />
  )
}
