import { Directory, File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import { photoStore } from '../device'
import { NotAnImageError } from '../photoStore'

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}))

function inCache(name) {
  const file = new File(Paths.cache, name)
  file.write(name)
  return file
}

/** The manipulator, holding an upright picture of this size. */
function picture(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => inCache('encoded.jpg')),
  }
  const context = {
    release: jest.fn(),
    resize: jest.fn(() => context),
    renderAsync: async () => image,
  }
  ImageManipulator.manipulate.mockReturnValue(context)
  return { image, context }
}

test.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [2048, 100, []],
])(
  '%i × %i is resized by its long edge only, and moved out of the cache',
  async (width, height, resizes) => {
    const { image, context } = picture(width, height)
    const path = `plant/${width}.jpg`
    await photoStore.save(path, 'file:///picked.heic')
    expect(context.resize.mock.calls).toEqual(resizes)
    expect(image.saveAsync).toHaveBeenCalledWith({
      format: 'jpeg',
      compress: 0.8,
    })
    expect(context.release).toHaveBeenCalled()
    expect(await photoStore.uriOf(path)).toBe(
      new File(Paths.document, 'photos', path).uri
    )
    expect(new File(Paths.cache, 'encoded.jpg').exists).toBe(false)
  }
)

test('a file that does not decode is no image', async () => {
  picture(0, 0).context.renderAsync = () => Promise.reject(new Error('decode'))
  await expect(photoStore.save('plant/x.jpg', 'x')).rejects.toBeInstanceOf(
    NotAnImageError
  )
})

test('removal takes what it names, and never the folder that is kept out of backups', async () => {
  picture(10, 10)
  const paths = ['a/1.jpg', 'a/2.jpg', 'b/1.jpg']
  const present = async () =>
    (await Promise.all(paths.map(photoStore.uriOf))).map(Boolean)
  for (const path of paths) await photoStore.save(path, 'picked')
  await photoStore.remove('a/1.jpg')
  await photoStore.remove('a/1.jpg')
  expect(await present()).toEqual([false, true, true])
  await photoStore.removeOfPlant('a')
  expect(await present()).toEqual([false, false, true])
  await photoStore.removeAll()
  expect(await present()).toEqual([false, false, false])
  expect(new Directory(Paths.document, 'photos').exists).toBe(true)
})

test('the picker’s copy is deleted, and an original is not', async () => {
  const copy = inCache('picked.jpg')
  const original = new File(Paths.document, 'original.jpg')
  original.write('original')
  await photoStore.discardSource(copy.uri)
  await photoStore.discardSource(original.uri)
  expect([copy.exists, original.exists]).toEqual([false, true])
})
