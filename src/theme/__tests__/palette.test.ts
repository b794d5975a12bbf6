import palette from '../palette.json'

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => Number.parseInt(pair, 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const GROUNDS = {
  ink: ['page', 'card', 'well', 'leaf-wash', 'late-wash', 'feed-wash'],
  soft: ['page', 'card', 'well'],
  leaf: ['page', 'card', 'leaf-wash'],
  late: ['page', 'card', 'late-wash'],
  water: ['water-wash'],
  feed: ['feed-wash'],
  page: ['ink', 'late'],
  'on-leaf': ['leaf'],
  'on-night': ['night'],
}

test.each(['light', 'dark'])('%s text has a contrast of 4.5:1', (theme) => {
  const weak = Object.entries(GROUNDS).flatMap(([text, grounds]) =>
    grounds
      .filter((ground) => {
        const pair = [text, ground].map(
          (name) => luminance(palette[theme][name]) + 0.05
        )
        return Math.max(...pair) / Math.min(...pair) < 4.5
      })
      .map((ground) => `${text} on ${ground}`)
  )
  expect(weak).toEqual([])
})
