import { isKnownSpecies } from '@/domain/catalog'
import { createPhone } from '@/testing/phone'
import { timelineOf } from '@/testing/read'
// Frozen: every later release must open this file as it is.
import sample from './format-1.json'

test('the sample of format 1 opens whole', async () => {
  const phone = createPhone(
    new Date('2027-01-06T10:00'),
    new Map(Object.entries(sample.values)),
    new Map(sample.photos.map((path) => [path, 'photo']))
  )
  const app = await phone.launch()
  const { plants, settings, unreadable, interrupted } = app.store.getState()
  const [basil, monstera] = ['basil', 'monstera'].map((id) =>
    plants.find(({ speciesId }) => speciesId === id)
  )

  expect([plants.length, unreadable]).toEqual([2, []])
  expect(settings).toEqual({
    language: 'fa',
    reminderHour: 18,
    reminderMinute: 45,
    remindersEnabled: true,
  })
  expect(interrupted.form.text).toBe('Half a thought')
  expect([...phone.files.keys()]).toEqual(sample.photos)

  expect(basil).toMatchObject({
    nickname: 'ریحان 🌿',
    light: 'direct',
    location: 'outdoor',
    waterIntervalDays: 1,
    waterCustom: false,
    fertilizeIntervalDays: 21,
    fertilizeCustom: true,
    tasks: {
      water: { nextDueAt: '2026-11-21' },
      fertilize: { lastDoneAt: null, nextDueAt: '2026-01-01' },
    },
  })
  expect(await timelineOf(app, basil.id)).toMatchObject([
    { type: 'water', date: '2026-11-20' },
    { type: 'note', date: '2026-11-01', text: 'برگ‌های تازه\n"New" leaves' },
  ])

  expect(monstera).toMatchObject({
    nickname: 'Grünling',
    photoPath: sample.photos[0],
    potSize: 'large',
    acquiredOn: '2025-03-20',
    tasks: {
      water: { nextDueAt: '2026-11-24' },
      fertilize: { nextDueAt: '2026-12-24' },
    },
  })
  const timeline = await timelineOf(app, monstera.id)
  expect(new Set(timeline.map(({ id }) => id)).size).toBe(110)
  expect(timeline.filter((item) => 'text' in item)).toMatchObject([
    { type: 'cutting', date: '2026-06-01', cuttingCount: 4 },
    {
      type: 'repotting',
      text: 'Fresh soil',
      newPotSize: 'large',
      photos: sample.photos.slice(1, 3),
    },
  ])
})

test('every species that format 1 can name is still in the catalog', () => {
  expect(
    sample.speciesIds.split(' ').filter((id) => !isKnownSpecies(id))
  ).toEqual([])
})
