import { addPlant, createPhone, ok, plantInput } from '@/testing/phone'
import { plantOf } from '@/testing/read'

let phone
let app

async function launch(localTime, permission = 'granted') {
  phone = createPhone(new Date(localTime))
  phone.scheduler.permission = permission
  app = await phone.launch()
}

/** A plant that needs water tomorrow and fertilizer in half a year. */
async function dueTomorrow(nickname = 'Monty') {
  const id = await addPlant(app, { nickname, water: 1, fertilize: 180 })
  await ok(app.logCare(id, 'water'))
  await ok(app.logCare(id, 'fertilize'))
  return id
}

async function pending() {
  await app.idle()
  return (await phone.scheduler.listPending())
    .map(({ fireAt, body }) => `${fireAt.toISOString().slice(0, 16)}Z ${body}`)
    .sort()
}

test.each([
  ['2027-03-27T12:00', '2027-03-28T07:00Z'],
  ['2027-10-30T12:00', '2027-10-31T08:00Z'],
])('when the clocks change after %s, it fires at %s', async (time, moment) => {
  await launch(time)
  await dueTomorrow()
  expect((await pending())[0]).toBe(`${moment} Monty needs water today.`)
})

test.each(['2027-03-27T12:00', '2027-10-30T12:00'])(
  '02:30 after %s gives one reminder, however often it is planned',
  async (time) => {
    await launch(time)
    await ok(app.changeSettings({ reminderHour: 2, reminderMinute: 30 }))
    await dueTomorrow()
    const first = await pending()
    const calls = { ...phone.scheduler.calls }
    for (let round = 0; round < 10; round++) {
      app.resume()
      expect(await pending()).toEqual(first)
    }
    expect(first.filter((line) => line.includes('water'))).toHaveLength(1)
    expect(phone.scheduler.calls).toEqual(calls)
  }
)

test('follows the phone from Berlin to Tehran', async () => {
  await launch('2027-06-11T12:00')
  await dueTomorrow()
  await app.idle()
  setZone('Asia/Tehran')
  app.resume()
  expect((await pending())[0]).toMatch('2027-06-12T05:30Z')
})

test('a time changed while a reconcile runs wins', async () => {
  await launch('2027-06-11T07:00')
  const { schedule } = phone.scheduler
  phone.scheduler.schedule = async (...reminder) => {
    phone.scheduler.schedule = schedule
    await ok(app.changeSettings({ reminderHour: 18 }))
    return schedule(...reminder)
  }
  await addPlant(app)
  expect(await pending()).toEqual([
    '2027-06-11T16:00Z Monty needs water and fertilizer today.',
  ])
})

test('a task due yesterday, at a launch at 10:00, is pending for tomorrow', async () => {
  await launch('2027-06-09T12:00')
  await dueTomorrow()
  await app.idle()
  phone.now = new Date('2027-06-11T10:00')
  app = await phone.launch()
  expect((await pending())[0]).toBe(
    '2027-06-12T07:00Z Monty needs water today.'
  )
})

test('launch schedules everything again, whatever the system lists', async () => {
  await launch('2027-06-11T12:00')
  await dueTomorrow()
  const before = await pending()
  const { schedule } = phone.scheduler.calls
  app = await phone.launch()
  expect([await pending(), phone.scheduler.calls.schedule]).toEqual([
    before,
    schedule + 2,
  ])
  await phone.scheduler.cancelAll()
  app = await phone.launch()
  expect(await pending()).toEqual(before)
})

test('texts follow a new name and a new language', async () => {
  await launch('2027-06-11T12:00')
  const id = await addPlant(app)
  await ok(app.editPlant(id, plantInput({ nickname: 'Fern' })))
  await ok(app.changeSettings({ language: 'de' }))
  expect((await pending())[0]).toMatch('Fern braucht heute Wasser und Dünger.')
})

test('a summary counts plants, not tasks', async () => {
  await launch('2027-06-11T07:00')
  for (const nickname of 'ABC') await addPlant(app, { nickname })
  expect(await pending()).toEqual([
    '2027-06-11T07:00Z 3 plants need care today.',
  ])
  await ok(app.changeSettings({ language: 'fa' }))
  expect((await pending())[0]).toMatch('امروز ۳ گیاه')
})

test('nothing is scheduled without permission or with reminders off', async () => {
  await launch('2027-06-11T12:00', 'denied')
  await dueTomorrow()
  await ok(app.changeSettings({ remindersEnabled: false }))
  phone.scheduler.permission = 'granted'
  app.resume()
  await app.idle()
  expect(phone.scheduler.calls.schedule).toBe(0)
  await ok(app.changeSettings({ remindersEnabled: true }))
  expect(await pending()).toHaveLength(2)
  await ok(app.changeSettings({ remindersEnabled: false }))
  expect(await pending()).toEqual([])
})

test('permission is asked when the first plant is saved, not at launch', async () => {
  await launch('2027-06-11T12:00', 'undetermined')
  expect(phone.scheduler.calls.request).toBe(0)
  await addPlant(app)
  await addPlant(app)
  expect([phone.scheduler.calls.request, (await pending()).length]).toEqual([
    1, 1,
  ])
})

test('a failed schedule leaves no id and is tried again', async () => {
  await launch('2027-06-11T12:00')
  const failing = jest
    .spyOn(phone.scheduler, 'schedule')
    .mockRejectedValue(new Error('refused'))
  const { tasks } = plantOf(app, await addPlant(app))
  expect(app.notificationIdOf(tasks.water.id)).toBeNull()
  failing.mockRestore()
  app.resume()
  await app.idle()
  const [{ notificationId }] = await phone.scheduler.listPending()
  expect(app.notificationIdOf(tasks.water.id)).toBe(notificationId)
})

test('a scheduler that never answers does not hold up logging', async () => {
  await launch('2027-06-11T12:00')
  const id = await addPlant(app)
  phone.scheduler.listPending = () => new Promise(() => {})
  for (const kind of ['water', 'fertilize']) {
    expect(await ok(app.logCare(id, kind))).toMatchObject({ type: kind })
  }
})
