import { expect } from '@playwright/test'
import { addPlant, ok } from '@/testing/phone'
import { byId, openWith, savePlant, startPlant, tap, test } from './app'

const openPlant = (page, fields, more = async () => {}) =>
  openWith(
    page,
    async (app) => {
      const id = await addPlant(app, fields)
      await more(app, id)
      return id
    },
    (id) => `/plant/${id}`
  )

test('check 1: an empty start', async ({ page }) => {
  await page.goto('/')
  await expect(page.getByText('No plants yet')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Add plant' })).toBeVisible()
  await tap(page, 'tab-plants')
  await expect(page.getByText('0 plants')).toBeVisible()
  await expect(byId(page, 'plant-card')).toHaveCount(0)
})

test('check 2: the suggestion, with its reasons', async ({ page }) => {
  await page.goto('/')
  await startPlant(page)
  for (const choice of ['light-low', 'pot-small', 'location-indoor', 'next'])
    await tap(page, choice)
  await expect(byId(page, 'interval-water')).toHaveValue('8')
  await expect(byId(page, 'editor-water')).toContainText(
    '7 days for this species, longer in low light, shorter in a small pot, so 8 days.'
  )
  await expect(byId(page, 'editor-water')).toContainText('Suggested')
})

test('check 3: an override is kept, and the rest recomputed', async ({
  page,
}) => {
  await page.goto('/')
  await startPlant(page)
  await tap(page, 'next')
  await byId(page, 'interval-water').fill('12')
  await tap(page, 'save')
  await tap(page, 'edit-plant')
  await tap(page, 'light-direct')
  await tap(page, 'next')
  await expect(byId(page, 'changes')).toContainText(
    'Water: kept at 12 days because it is custom. The suggestion is now 6 days.'
  )
  await expect(byId(page, 'changes')).toContainText(
    'Fertilize: recomputed from 30 to 24 days.'
  )
  await tap(page, 'save')
  await expect(byId(page, 'schedule-water')).toContainText(
    /Every 12 days.*Custom/
  )
  await expect(byId(page, 'schedule-fertilize')).toContainText(
    /Every 24 days.*Suggested/
  )
})

const ERRORS = {
  en: ['1–60', 'whole days', 'Enter a number.'],
  de: ['1–60', 'ganze Tage', 'Gib eine Zahl ein.'],
  fa: ['۱ تا ۶۰', 'عدد صحیح', 'یک عدد وارد کنید.'],
}

for (const [language, [range, whole, number]] of Object.entries(ERRORS)) {
  test(`check 4 in ${language}: a bad interval shows its error and blocks Save`, async ({
    page,
  }) => {
    await openWith(page, (app) => app.changeSettings({ language }))
    await startPlant(page)
    await tap(page, 'next')
    const field = byId(page, 'interval-water')
    for (const [texts, error] of [
      [['0', '۰', '61', '-3'], range],
      [['7.5', '7,5', '۷٫۵'], whole],
      [['', 'abc', '1e1', '12x'], number],
    ]) {
      for (const typed of texts) {
        await field.fill(typed)
        await field.blur()
        await expect(byId(page, 'interval-water-error')).toContainText(error)
        await expect(byId(page, 'save')).toBeDisabled()
        await expect(field).toHaveValue(typed)
      }
    }
    for (const typed of ['12', ' 12 ', '012', '۱۲', '١٢']) {
      await field.fill(typed)
      await expect(byId(page, 'save')).toBeEnabled()
    }
    await tap(page, 'save')
    await expect(byId(page, 'schedule-water')).toContainText(
      language === 'fa' ? '۱۲' : '12'
    )
  })
}

test('the editor opens from a card, previews the due date and resets', async ({
  page,
}) => {
  await openPlant(page, {}, (app, id) =>
    ok(app.logCare(id, 'water', '2027-01-01'))
  )
  await tap(page, 'change-water')
  const editor = byId(page, 'editor-water')
  await byId(page, 'interval-water').fill('7')
  await expect(editor).toContainText('Custom')
  await tap(page, 'step-water-longer')
  await expect(byId(page, 'due-water')).toContainText(
    /9 January 2027\s*In 3 days/
  )
  await tap(page, 'preset-water-3')
  await expect(byId(page, 'due-water')).toContainText(
    'This makes the plant overdue.'
  )
  await tap(page, 'save')
  await expect(byId(page, 'schedule-water')).toContainText('2 days overdue')

  await tap(page, 'change-water')
  await expect(byId(page, 'interval-water-reset')).toContainText(
    'Reset to suggestion (7 days)'
  )
  await tap(page, 'interval-water-reset')
  await tap(page, 'save')
  await expect(byId(page, 'schedule-water')).toContainText(
    /Every 7 days.*Suggested/
  )
})

test('a new species recomputes too', async ({ page }) => {
  await openPlant(page)
  await tap(page, 'edit-plant')
  await tap(page, 'change-species')
  await tap(page, 'species-aloe-vera')
  await expect(byId(page, 'changes')).toContainText(
    'Water: recomputed from 7 to 18 days.'
  )
})

test('going back keeps what was entered, and leaving asks first', async ({
  page,
}) => {
  await page.goto('/')
  await startPlant(page, 'Kept')
  await tap(page, 'next')
  await byId(page, 'interval-water').fill('0x')
  await tap(page, 'back')
  await tap(page, 'back')
  await tap(page, 'back')
  await tap(page, 'cancel')
  await tap(page, 'species-monstera')
  await expect(byId(page, 'nickname')).toHaveValue('Kept')
  await tap(page, 'next')
  await expect(byId(page, 'interval-water')).toHaveValue('0x')
  // The browser's own Back does the same.
  for (const next of ['nickname', 'species-search', 'confirm']) {
    await page.evaluate(() => history.back())
    await expect(byId(page, next)).toBeVisible()
  }
  await tap(page, 'confirm')
  await expect(page).toHaveURL('/plants')
  await expect(page.getByText('0 plants')).toBeVisible()
})

test('a nickname is required, limited and never cut', async ({ page }) => {
  await page.goto('/')
  await startPlant(page, ' ')
  await tap(page, 'next')
  await expect(byId(page, 'nickname-error')).toHaveText(
    'Give the plant a nickname.'
  )
  await byId(page, 'nickname').fill('🌿'.repeat(41))
  await expect(byId(page, 'nickname-error')).toContainText('40')
  await expect(byId(page, 'nickname')).toHaveValue('🌿'.repeat(41))
  await byId(page, 'nickname').fill('🌿'.repeat(40))
  await savePlant(page)
  await expect(
    page.getByRole('heading', { name: '🌿'.repeat(40) })
  ).toBeVisible()
})

test('a double tap on Save makes one plant and presses nothing beneath', async ({
  page,
}) => {
  await page.goto('/')
  await startPlant(page)
  await tap(page, 'next')
  await byId(page, 'save').dblclick({ delay: 60, position: { x: 60, y: 20 } })
  await expect(byId(page, 'schedule-fertilize')).toContainText('Not yet')
  await tap(page, 'back')
  await expect(byId(page, 'plant-card')).toHaveCount(1)
})

test('the field and the button stay in view when a keyboard takes half the screen', async ({
  page,
}) => {
  await page.goto('/')
  await startPlant(page)
  await tap(page, 'next')
  await byId(page, 'interval-fertilize').fill('1')
  await page.setViewportSize({ width: 360, height: 380 })
  for (const testId of [
    'interval-fertilize',
    'interval-fertilize-error',
    'save',
  ]) {
    await expect(byId(page, testId)).toBeInViewport({ ratio: 1 })
  }
})
