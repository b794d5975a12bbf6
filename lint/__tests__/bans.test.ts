import { spawnSync } from 'node:child_process'
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

const project = mkdtempSync(join(tmpdir(), 'plant-care-'))

beforeAll(() => {
  for (const path of ['biome.json', '.gitignore', 'lint']) {
    cpSync(path, join(project, path), { recursive: true })
  }
  mkdirSync(join(project, 'src'))
})
afterAll(() => rmSync(project, { recursive: true }))

test.each([
  ['fetch("a")', 'no network call'],
  ['new XMLHttpRequest()', 'no network call'],
  ['new WebSocket("a")', 'no network call'],
  ['globalThis.fetch("a")', 'no network call'],
  ['Notifications.getExpoPushTokenAsync()', 'no network call'],
  ['File.downloadFileAsync("a")', 'no network call'],
  ['[2, 1].toSorted()', 'Hermes lacks'],
  ['Object.groupBy([], String)', 'Hermes lacks'],
  ['new Intl.PluralRules()', 'Hermes lacks'],
  ['new Intl.Segmenter()', 'Hermes lacks'],
])('lint refuses %s in the source', (code, message) => {
  writeFileSync(
    join(project, 'src/sample.ts'),
    `export const sample = ${code}\n`
  )
  const biome = resolve('node_modules/@biomejs/biome/bin/biome')
  const { status, stderr } = spawnSync(
    process.execPath,
    [biome, 'lint', 'src'],
    { cwd: project, encoding: 'utf8' }
  )
  expect([status, stderr]).toEqual([1, expect.stringContaining(message)])
})
