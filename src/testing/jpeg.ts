import type { Page } from '@playwright/test'

/** A JPEG whose top half is red and whose bottom half is `colour`. */
export async function jpeg(
  page: Page,
  width: number,
  height: number,
  colour = '#00f'
): Promise<Buffer> {
  const url = await page.evaluate(
    ({ colour, ...size }) => {
      const canvas = Object.assign(document.createElement('canvas'), size)
      const pen = canvas.getContext('2d') as CanvasRenderingContext2D
      pen.fillStyle = colour
      pen.fillRect(0, 0, size.width, size.height)
      pen.fillStyle = '#f00'
      pen.fillRect(0, 0, size.width, size.height / 2)
      return canvas.toDataURL('image/jpeg')
    },
    { width, height, colour }
  )
  return Buffer.from(url.slice(url.indexOf(',') + 1), 'base64')
}
