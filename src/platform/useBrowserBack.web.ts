import { router } from 'expo-router'
import { useEffect } from 'react'

/** The history entry of the guarded screen. */
let guarded: { state: unknown; href: string } | null = null

// The router takes a browser's Back as final. This listener comes before the
// router's, reverses the move and repeats it through the navigator.
addEventListener('popstate', (event) => {
  if (!guarded) return
  event.stopImmediatePropagation()
  history.pushState(guarded.state, '', guarded.href)
  router.back()
})

export function useBrowserBack(isGuarded: boolean): void {
  useEffect(() => {
    if (!isGuarded) return
    guarded = { state: history.state, href: location.href }
    return () => {
      guarded = null
    }
  }, [isGuarded])
}
