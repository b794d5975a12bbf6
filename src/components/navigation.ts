import { router } from 'expo-router'
import { MAX_PLANTS } from '@/domain/limits'
import { app } from '@/store'
import { showFailure } from './toasts'

export function goToToday(): void {
  if (router.canDismiss()) router.dismissTo('/')
  else router.navigate('/')
}

export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function startAddingPlant(): void {
  if (app.store.getState().plants.length < MAX_PLANTS) {
    router.navigate('/plant/new')
  } else showFailure('plantLimit')
}

export const showPlant = (plantId: string): void =>
  router.navigate(`/plant/${plantId}`)

export const openEntry = (plantId: string, entryId: string | null): void =>
  router.navigate(
    `/plant/${plantId}/entry${entryId ? `?entryId=${entryId}` : ''}`
  )
