import { expect } from '@playwright/test'
import { addPlant, ok } from '@/testing/phone'
import {
  byId,
  openWith,
  savePlant,
  shownReminders,
  startPlant,
  tap,
  test,
} from './app'

async function dueTomorrow(app) {
  const id = await addPlant(app, { water: 1 })
  await ok(app.logCare(id, 'water'))
  await ok(app.logCare(id, 'fertilize'))
}

test('check 7: tomorrow at 09:00 a reminder names the plant and the task', async ({
  page,
}) => {
  await openWith(page, dueTomorrow, '/settings')
  await expect(page.getByText('only while this page is open')).toBeVisible()
  await page.clock.fastForward('22:55:00')
  expect(await shownReminders(page)).toEqual([])
  await page.clock.fastForward('05:00')
  await expect
    .poll(() => shownReminders(page))
    .toEqual(['Monty needs water today.'])
  await page.evaluate(() => window.shown[0].onclick())
  await expect(byId(page, 'task-today-water')).toBeVisible()
})

test('the reminder follows its time, and its switch', async ({ page }) => {
  await openWith(page, dueTomorrow, '/settings')
  await byId(page, 'reminder-time').fill('18:30')
  await tap(page, 'reminders-enabled')
  await tap(page, 'tab-today')
  await page.getByRole('button', { name: 'Turn on reminders' }).click()
  await expect(byId(page, 'reminder-banner')).toHaveCount(0)
  await page.clock.fastForward('32:00:00')
  expect(await shownReminders(page)).toEqual([])
  await page.clock.fastForward('30:00')
  await expect.poll(() => shownReminders(page)).toHaveLength(1)
})

test.describe('denied', () => {
  test.use({ permission: 'denied' })

  test('check 8: a banner explains and links, and logging works', async ({
    page,
  }) => {
    await openWith(page, (app) => addPlant(app))
    await expect(byId(page, 'reminder-banner')).toContainText(
      'Reminders are off'
    )
    await page.getByRole('button', { name: 'Open settings' }).click()
    await expect(byId(page, 'toast')).toContainText('browser’s settings')
    await byId(page, 'done').first().click()
    await expect(byId(page, 'task-upcoming-water')).toBeVisible()
    await page.clock.fastForward('24:00:00')
    expect(await shownReminders(page)).toEqual([])

    await page.evaluate(() => {
      sessionStorage.setItem('permission', 'granted')
      document.dispatchEvent(new Event('visibilitychange'))
    })
    await expect(byId(page, 'reminder-banner')).toHaveCount(0)
  })
})

test.describe('not yet asked', () => {
  test.use({ permission: 'default' })

  test('the banner asks', async ({ page }) => {
    await page.goto('/')
    await page.getByRole('button', { name: 'Allow notifications' }).click()
    await expect(byId(page, 'reminder-banner')).toHaveCount(0)
  })

  test('saving the first plant asks', async ({ page }) => {
    const permission = () => page.evaluate(() => Notification.permission)
    await page.goto('/')
    await startPlant(page)
    expect(await permission()).toBe('default')
    await savePlant(page)
    await expect.poll(permission).toBe('granted')
  })
})
