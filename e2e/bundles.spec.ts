import { readFileSync } from 'node:fs'
import { expect, test } from '@playwright/test'

const HERMES_MAGIC = 'c61fbc03c103191f'

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle is Hermes bytecode within 5.8 MB, with the five fonts in use`, () => {
    const { fileMetadata } = JSON.parse(
      readFileSync('dist-native/metadata.json', 'utf8')
    )
    const { bundle, assets } = fileMetadata[platform]
    const bytes = readFileSync(`dist-native/${bundle}`)
    expect(bytes.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC)
    expect(bytes.length).toBeLessThanOrEqual(5_800_000)
    expect(assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(5)
  })
}
