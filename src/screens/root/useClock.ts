import { useEffect } from 'react'
import { AppState } from 'react-native'
import { app } from '@/store'

const MINUTE_MS = 60_000

/** Keeps the app in step with midnight, and with its own comings and goings. */
export function useClock(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>
    // On each full minute, since the clock or the zone can change at any time.
    function tick(): void {
      app.updateToday()
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS))
    }
    tick()
    // On leaving too: a reminder that fired meanwhile needs its successor.
    const subscription = AppState.addEventListener('change', app.resume)
    return () => {
      clearTimeout(timer)
      subscription.remove()
    }
  }, [])
}
