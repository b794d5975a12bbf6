import { dayOf, momentOn, shiftDay } from '@/domain/days'
import {
  addPlant,
  createPhone,
  entryInput,
  ok,
  type Phone,
  plantInput,
} from './phone'

/** Two plants: Monty, with photos, entries and two pages of care, and Zed. */
export async function household(): Promise<{
  phone: Phone
  monty: string
  zed: string
}> {
  const phone = createPhone(momentOn('2026-01-01'))
  const app = await phone.launch()
  const monty = await addPlant(app)
  const zed = await addPlant(app, { nickname: 'Zed', speciesId: 'zz-plant' })
  const photo = () => ok(app.addPhoto(monty, { uri: 'picked' }))
  const photoPath = await photo()
  const photos = [await photo(), await photo()]
  await ok(app.editPlant(monty, plantInput({ photoPath })))
  await ok(app.addEntry(monty, entryInput('2026-01-01', { photos })))
  app.releasePhotos([photoPath, ...photos])
  await ok(app.changeSettings({ reminderHour: 8 }))
  await ok(app.saveDraft(null))
  for (let count = 0; count < 185; count++) {
    await ok(app.logCare(monty, 'water'))
    await app.idle()
    phone.now = momentOn(shiftDay(dayOf(phone.now), 2))
  }
  return { phone, monty, zed }
}

/** A phone with the same data, for one experiment. */
export const copyOf = ({ now, values, files }: Phone): Phone =>
  createPhone(now, new Map(values), new Map(files))
