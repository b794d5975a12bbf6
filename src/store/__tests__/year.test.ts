import { dayOf, momentOn, shiftDay } from '@/domain/days'
import { KINDS } from '@/domain/schema'
import { addPlant, createPhone, ok, plantInput } from '@/testing/phone'
import { seeded } from '@/testing/random'

const ZONES = [
  'Europe/Berlin',
  'Asia/Tehran',
  'Pacific/Honolulu',
  'Australia/Lord_Howe',
]

/** Checks the scheduler's list against the tasks, and returns its length. */
async function expectRightReminders(phone, app) {
  const { plants, settings } = app.store.getState()
  const pending = await phone.scheduler.listPending()
  const at = (day) =>
    momentOn(day, settings.reminderHour, settings.reminderMinute)
  const today = dayOf(phone.now)
  const firstDay = at(today) > phone.now ? today : shiftDay(today, 1)

  const wanted = new Map()
  for (const plant of plants) {
    for (const task of Object.values(plant.tasks)) {
      const day = task.nextDueAt < firstDay ? firstDay : task.nextDueAt
      wanted.set(day, [...(wanted.get(day) ?? []), { plant, task }])
    }
  }
  const days = [...wanted.keys()].sort()
  expect(pending.map(({ fireAt }) => +fireAt).sort()).toEqual(
    days.slice(0, 60).map((day) => +at(day))
  )

  const byDay = new Map(
    pending.map((reminder) => [dayOf(reminder.fireAt), reminder])
  )
  const wrong = days.filter((day) => {
    const reminder = byDay.get(day)
    const tasks = wanted.get(day)
    const count = new Set(tasks.map(({ plant }) => plant)).size
    const opening =
      count > 1 ? `${count} plants need` : `${tasks[0].plant.nickname} needs`
    return (
      (reminder &&
        !(reminder.body.startsWith(opening) && reminder.fireAt > phone.now)) ||
      tasks.some(
        ({ task }) =>
          app.notificationIdOf(task.id) !== (reminder?.notificationId ?? null)
      )
    )
  })
  expect(wrong).toEqual([])
  return pending.length
}

test('a year with 300 plants keeps the right reminders pending', async () => {
  const random = seeded(365)
  const phone = createPhone(new Date('2027-01-01T08:00:30'))
  let failOneIn = 0
  for (const call of ['schedule', 'cancel', 'cancelAll', 'listPending']) {
    const real = phone.scheduler[call]
    phone.scheduler[call] = (...values) =>
      failOneIn && random.below(failOneIn) === 0
        ? Promise.reject(new Error(call))
        : real(...values)
  }
  let app = await phone.launch()
  const fields = () => ({
    ...random.conditions(),
    nickname: `Plant ${random.below(1e6)}`,
  })
  const anyPlant = () => random.pick(app.store.getState().plants).id
  for (let count = 0; count < 300; count++) await addPlant(app, fields())

  const rareEvents = [
    () => ok(app.editPlant(anyPlant(), plantInput(fields()))),
    () =>
      ok(app.setOverride(anyPlant(), random.pick(KINDS), 7 + random.below(54))),
    () => ok(app.deletePlant(anyPlant())).then(() => addPlant(app, fields())),
    () => ok(app.changeSettings({ reminderHour: random.below(24) })),
    () => setZone(random.pick(ZONES)),
    async () => {
      app = await phone.launch()
    },
  ]

  let fullDays = 0
  for (let day = 0; day < 365; day++) {
    phone.now = new Date(
      phone.now.getTime() + (18 + random.below(13)) * 3_600_000
    )
    phone.scheduler.takeDue()
    failOneIn = random.below(4) === 0 ? 3 : 0
    await Promise.all(
      Array.from({ length: 6 }, () =>
        ok(app.logCare(anyPlant(), random.pick(KINDS)))
      )
    )
    await app.idle()
    await random.pick(rareEvents)()
    await app.idle()

    failOneIn = 0
    app.resume()
    await app.idle()
    if ((await expectRightReminders(phone, app)) === 60) fullDays++

    const before = { ...phone.scheduler.calls }
    await ok(app.logCare(anyPlant(), random.pick(KINDS)))
    await app.idle()
    expect(phone.scheduler.calls.cancel - before.cancel).toBeLessThanOrEqual(3)
    expect(
      phone.scheduler.calls.schedule - before.schedule
    ).toBeLessThanOrEqual(3)
    expect(phone.scheduler.calls.cancelAll).toBe(before.cancelAll)
  }
  // The limit of 60 was really reached.
  expect(fullDays).toBeGreaterThan(0)
})
