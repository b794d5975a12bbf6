import { expect } from '@playwright/test'
import { addPlant } from '@/testing/phone'
import { byId, openWith, tap, test } from './app'

async function startsOnTheRight(page, first, second) {
  const [a, b] = [await first.boundingBox(), await second.boundingBox()]
  expect(await page.locator('html').getAttribute('dir')).toBe(
    a.x > b.x ? 'rtl' : 'ltr'
  )
  return a.x > b.x
}

const isRtl = (page) =>
  startsOnTheRight(page, byId(page, 'tab-today'), byId(page, 'tab-settings'))

async function switchTo(page, language) {
  await tap(page, 'tab-settings')
  await tap(page, `language-${language}`)
  const restarted = page.waitForEvent('load')
  await tap(page, 'confirm')
  await restarted
}

test('check 12: Persian is right-to-left after the restart, and back again', async ({
  page,
}) => {
  await openWith(page, async (app) => {
    for (const nickname of ['A', 'B']) await addPlant(app, { nickname })
  })
  await switchTo(page, 'fa')
  expect(await isRtl(page)).toBe(true)
  await tap(page, 'tab-plants')
  const cards = byId(page, 'plant-card')
  await expect(cards.first()).toContainText('برگ انجیری')
  expect(await startsOnTheRight(page, cards.first(), cards.last())).toBe(true)
  await cards.first().click()
  await expect(byId(page, 'schedule-water')).toContainText('۱۶ دی ۱۴۰۵')
  await expect(page.getByText('برنامهٔ رسیدگی')).toHaveCSS(
    'font-family',
    /Vazirmatn/
  )
  await tap(page, 'back')

  await switchTo(page, 'en')
  expect(await isRtl(page)).toBe(false)
})

for (const [locale, text] of [
  ['de-AT', 'Noch keine Pflanzen'],
  ['fa-IR', 'هنوز گیاهی ندارید'],
  ['fr-FR', 'No plants yet'],
]) {
  test.describe(() => {
    test.use({ locale })
    test(`"System" on a ${locale} device`, async ({ page }) => {
      await page.goto('/')
      await expect(page.getByText(text)).toBeVisible()
      expect(await isRtl(page)).toBe(locale === 'fa-IR')
    })
  })
}
