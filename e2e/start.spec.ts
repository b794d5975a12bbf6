import { expect } from '@playwright/test'
import { byId, startPlant, tap, test } from './app'

test('`npm start` serves an app that adds, overrides, logs, undoes and keeps it all', async ({
  page,
  baseURL,
}) => {
  test.setTimeout(600_000)
  const errors = []
  page.on(
    'console',
    (message) => message.type() === 'error' && errors.push(message.text())
  )
  // The development server is on the next port, and bundles on the first visit.
  await page.goto(`http://localhost:${Number(new URL(baseURL).port) + 1}`, {
    timeout: 0,
  })
  await startPlant(page)
  await tap(page, 'next')
  await byId(page, 'interval-water').fill('5')
  for (const testId of ['save', 'back', 'tab-today']) await tap(page, testId)
  await byId(page, 'task-today-water').getByTestId('done').click()
  await byId(page, 'task-today-fertilize').getByTestId('done').click()
  await page.getByRole('button', { name: 'Undo: Fertilized Monty' }).click()
  await expect(byId(page, 'task-today-fertilize')).toBeVisible()

  await page.reload()
  await expect(byId(page, 'task-upcoming-water')).toContainText('In 5 days')
  await expect(byId(page, 'task-today-fertilize')).toBeVisible()
  expect(errors).toEqual([])
})
