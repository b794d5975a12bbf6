import { expect } from '@playwright/test'
import { jpeg } from '@/testing/jpeg'
import { addPlant, entryInput, ok } from '@/testing/phone'
import { byId, NOW, openWith, tap } from './app'
import { choose } from './photoFiles'

const TEXTS = {
  en: [
    'Grandmother’s enormous living-room plant',
    'Kitchen basil',
    'Spike',
    'Lady',
    'Two new leaves, and roots in the glass.',
  ],
  de: [
    'Wohnzimmerfensterbankschattengewächschen',
    'Küchenbasilikum',
    'Stachel',
    'Diva',
    'Zwei neue Blätter und Wurzeln im Glas.',
  ],
  fa: [
    'برگ انجیری بزرگ مادربزرگ کنار پنجره خانه',
    'ریحان آشپزخانه',
    'تیغ‌تیغی',
    'خانم‌گل',
    'دو برگ تازه، و ریشه در لیوان.',
  ],
}

async function furnish(app, phone, language) {
  const [long, herb, succulent, flower, text] = TEXTS[language]
  phone.now = new Date('2026-12-01T10:00:00+01:00')
  await ok(app.changeSettings({ language }))
  const plants = [
    [long, 'monstera', '2026-12-27', '2026-12-20'],
    [herb, 'basil', '2027-01-04', '2026-12-22'],
    [succulent, 'aloe-vera', '2026-12-22', '2026-12-02'],
    [flower, 'moth-orchid', '2027-01-01', '2026-12-16'],
  ]
  const ids = []
  for (const [nickname, speciesId] of plants) {
    ids.push(
      await addPlant(app, { nickname, speciesId, acquiredOn: '2025-03-20' })
    )
  }
  phone.now = NOW
  for (const [place, [, , watered, fertilized]] of plants.entries()) {
    await ok(app.logCare(ids[place], 'water', watered))
    await ok(app.logCare(ids[place], 'fertilize', fertilized))
  }
  const cutting = { type: 'cutting', cuttingCount: 3, text }
  await ok(app.addEntry(ids[0], entryInput('2026-12-27', cutting)))
}

/** Visits every screen and dialog, and calls `look` with the name of each. */
export async function tour(page, language, look) {
  const step = async (name, ...testIds) => {
    for (const testId of testIds) await byId(page, testId).first().click()
    await look(name)
  }
  const reveal = async (testId) => {
    await page.mouse.move(180, 400)
    await expect(async () => {
      await page.mouse.wheel(0, 300)
      await expect(byId(page, testId).first()).toBeInViewport({ timeout: 300 })
    }).toPass()
  }

  await openWith(page, (app, phone) => furnish(app, phone, language))
  await expect(byId(page, 'done').first()).toBeVisible()
  await step('today')
  await step('plants', 'tab-plants')
  await step('species', 'add-plant')
  await page.locator('[data-testid^=species-]:not(input)').first().click()
  await step('details', 'next')
  await step('discard', 'back', 'back')
  await step('settings', 'confirm', 'tab-settings')
  await step('erase', 'erase')
  await tap(page, 'cancel')
  await tap(page, 'tab-today')
  await byId(page, 'task-overdue-water').getByRole('button').first().click()
  await step('detail')
  await step('past-date', 'log-past')
  await step('logged', 'days-ago-5')
  await page.clock.fastForward(6000)
  await step('interval', 'change-water', 'preset-water-3')
  await step('edit', 'save', 'edit-plant', 'light-low')
  await byId(page, 'delete-plant').scrollIntoViewIfNeeded()
  await step('edit-end')
  await step('delete', 'delete-plant')
  await step('intervals', 'cancel', 'next')
  await tap(page, 'save')
  await step('entry', 'add-entry', 'entry-type-repotting', 'pot-large')
  await choose(page, [
    await jpeg(page, 400, 300),
    await jpeg(page, 300, 400, '#0a0'),
  ])
  await expect(byId(page, 'picked-photo')).toHaveCount(2)
  await step('entry-photos')
  await tap(page, 'save')
  await reveal('entry-photo')
  await step('timeline')
  await page.clock.fastForward(30_000)
  await step('viewer', 'entry-photo')
  await page.goto('/plant/none')
  await step('missing')
}
