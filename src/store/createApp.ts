import { type CareActions, careActions } from './care'
import { type Core, createCore, type Ports } from './core'
import { type DiaryActions, diaryActions } from './diary'
import { type LifecycleActions, lifecycleActions } from './lifecycle'
import { createLoosePhotos } from './loosePhotos'
import { type PhotoActions, photoActions } from './photos'
import { type PlantActions, plantActions } from './plants'
import { createReminders, type Reminders } from './reminders'

export interface App
  extends Pick<Core, 'store' | 'newId'>,
    Pick<Reminders, 'askPermission' | 'notificationIdOf'>,
    LifecycleActions,
    PlantActions,
    CareActions,
    DiaryActions,
    PhotoActions {
  /** Resolves when all work that actions left for later is done. */
  idle(): Promise<void>
}

export function createApp(ports: Ports): App {
  const core = createCore(ports)
  const loose = createLoosePhotos(core)
  const reminders = createReminders(core)
  return {
    store: core.store,
    newId: core.newId,
    askPermission: reminders.askPermission,
    notificationIdOf: reminders.notificationIdOf,
    ...lifecycleActions(core, loose, reminders),
    ...plantActions(core, loose, reminders),
    ...careActions(core),
    ...diaryActions(core, loose),
    ...photoActions(core, loose),
    async idle() {
      await core.drained()
      await reminders.settled()
    },
  }
}
