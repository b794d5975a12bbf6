import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'
import { CATALOG } from '@/domain/catalog'
import { test } from './app'
import { tour } from './tour'

/** Names text that is cut off or off the screen, and controls under 44 px. */
function layoutFaults() {
  const faults = []
  const controls =
    'button, input, textarea, [role=radio], [role=tab], [role=switch]'
  for (const element of document.querySelectorAll(`${controls}, [dir=auto]`)) {
    const { left, right, width, height, top } = element.getBoundingClientRect()
    if (width === 0 || top < -1000 || element.closest('[aria-hidden=true]'))
      continue
    const name = element.ariaLabel ?? element.textContent
    if (left < -1 || right > innerWidth + 1) faults.push(`off screen: ${name}`)
    if (element.matches(controls)) {
      if (Math.min(width, height) < 43.5) faults.push(`small: ${name}`)
    } else if (
      element.scrollWidth > width + 1 ||
      element.scrollHeight > height + 6
    ) {
      faults.push(`cut off: ${name}`)
    }
  }
  return faults
}

async function latinText(page) {
  let text = await page.evaluate(() =>
    [
      document.title,
      document.getElementById('root').textContent,
      document.querySelector('[role=dialog]')?.textContent,
      ...[
        ...document.querySelectorAll('[aria-label], input, textarea, img'),
      ].map(
        (element) =>
          `${element.ariaLabel ?? ''} ${element.alt ?? ''} ${element.placeholder ?? ''} ${/date|time/.test(element.type) ? '' : (element.value ?? '')}`
      ),
    ].join('\n')
  )
  const names = CATALOG.map(({ scientificName }) => scientificName)
  for (const name of [...names, 'English', 'Deutsch']) {
    text = text.replaceAll(name, '')
  }
  return text.match(/[a-z0-9]+/gi) ?? []
}

const LOOKS = [
  ['light', 100],
  ['dark', 100],
  ['light', 200],
]

test.use({ permission: 'default' })

for (const language of ['en', 'de', 'fa']) {
  for (const [colorScheme, textSize] of LOOKS) {
    test(`every screen in ${language}, ${colorScheme}, text at ${textSize}%`, async ({
      page,
    }) => {
      test.slow()
      await page.emulateMedia({ colorScheme })
      const devtools = await page.context().newCDPSession(page)
      await devtools.send('Page.setFontSizes', {
        fontSizes: { standard: (16 * textSize) / 100 },
      })
      await tour(page, language, async (screen) => {
        // Dialogs and toasts fade in.
        await page.waitForTimeout(500)
        if (process.env.SCREENSHOTS) {
          const name = `${language}-${colorScheme}-${textSize}/${screen}.png`
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}` })
        }
        expect.soft(await page.evaluate(layoutFaults), screen).toEqual([])
        if (language === 'fa')
          expect.soft(await latinText(page), screen).toEqual([])
        if (textSize > 100) return
        const { violations } = await new AxeBuilder({ page }).analyze()
        const found = violations.map(
          ({ id, nodes }) => `${id}: ${nodes[0].html}`
        )
        expect.soft(found, screen).toEqual([])
      })
    })
  }
}
