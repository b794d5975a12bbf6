import { type PlannedReminder, planReminders } from '@/domain/reminderPlan'
import { localeOf } from '@/i18n/locale'
import { reminderText } from '@/i18n/reminderText'
import { reconcile } from '@/reminders/reconcile'
import type { Core } from './core'

export interface Reminders {
  /** Plans again. Runs never overlap, and the last one sees the last change. */
  refresh(): void
  /** The same, trusting nothing that the system lists as pending. */
  rebuild(): void
  askPermission(): Promise<void>
  /** The pending reminder that covers a task, if scheduling it succeeded. */
  notificationIdOf(taskId: string): string | null
  settled(): Promise<void>
}

export function createReminders({ store, scheduler, now }: Core): Reminders {
  let running: Promise<void> | undefined
  let isStale = false
  let needsRebuild = false
  let plan: PlannedReminder[] = []
  let ids: (string | null)[] = []

  async function planOnce(): Promise<void> {
    const permission = await scheduler.getPermission()
    if (permission !== store.getState().permission) {
      store.setState({ permission })
    }
    // Without the collection there is no telling which reminders are wrong.
    if (store.getState().status !== 'ready') return
    ids = []
    if (needsRebuild) {
      await scheduler.cancelAll()
      needsRebuild = false
    }
    const { plants, settings, language } = store.getState()
    const locale = localeOf(language)
    plan = planReminders(
      permission === 'granted' ? plants : [],
      settings,
      now()
    )
    ids = await reconcile(
      scheduler,
      plan.map(({ fireAt, tasks }) => ({
        fireAt,
        ...reminderText(tasks, locale),
      }))
    )
  }

  async function planUntilCurrent(): Promise<void> {
    while (isStale) {
      isStale = false
      // A failure waits for the next change, launch or return to the app.
      await planOnce().catch(() => {})
    }
    running = undefined
  }

  function refresh(): void {
    isStale = true
    running ??= planUntilCurrent()
  }

  store.subscribe((state, before) => {
    if (
      state.plants !== before.plants ||
      state.settings !== before.settings ||
      state.language !== before.language
    ) {
      refresh()
    }
  })

  return {
    refresh,
    rebuild() {
      needsRebuild = true
      refresh()
    },
    async askPermission() {
      await scheduler.requestPermission().catch(() => {})
      refresh()
    },
    notificationIdOf(taskId) {
      const place = plan.findIndex(({ tasks }) =>
        tasks.some(({ plant, kind }) => plant.tasks[kind].id === taskId)
      )
      return ids[place] ?? null
    },
    async settled() {
      while (running) await running
    },
  }
}
