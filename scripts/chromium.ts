import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { chromium, type LaunchOptions } from '@playwright/test'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** `CHROMIUM_PATH`, one on the PATH, or the one that Playwright installed. */
export function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  return (
    process.env.CHROMIUM_PATH ??
    [...onPath, chromium.executablePath()].find(existsSync)
  )
}

export function launchOptions(): LaunchOptions {
  const executablePath = findChromium()
  return { ...(executablePath && { executablePath }), args: ['--disable-quic'] }
}
