import * as ImagePicker from 'expo-image-picker'
import { fireEvent, screen } from 'expo-router/testing-library'
import { Linking } from 'react-native'
import { app } from '@/store'
import { addPlant, ok } from '@/testing/phone'
import { timelineOf } from '@/testing/read'
import { launch, press, settle } from '@/testing/screens'

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(() => new Promise(() => {})),
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'file:///old.jpg' }],
  }),
  getPendingResultAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///shot.jpg' }],
  })),
}))
jest.mock('@/photos/device', () => ({
  photoStore: require('@/photos/memory').createMemoryPhotoStore(),
}))

const allowCamera = (granted) =>
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted })

async function startPlant() {
  const view = await launch('/plant/new')
  await press('species-alocasia')
  fireEvent.changeText(screen.getByTestId('nickname'), 'Polly')
  await press('light-low')
  await press('photo-camera')
  return view
}

async function save() {
  await press('next')
  await press('save')
  return app.store.getState().plants
}

test('a denied camera is explained with a link, and the plant still saves', async () => {
  allowCamera(false)
  await startPlant()
  expect(screen.getByTestId('camera-denied')).toHaveTextContent(
    /may not use the camera/
  )
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }))
  expect(Linking.openSettings).toHaveBeenCalled()
  expect(await save()).toMatchObject([{ nickname: 'Polly', photoPath: null }])
})

test('the form and its photo survive Android closing the app behind the camera', async () => {
  allowCamera(true)
  ;(await startPlant()).unmount()
  const view = await launch()
  await settle()
  expect(await save()).toMatchObject([
    {
      nickname: 'Polly',
      speciesId: 'alocasia',
      light: 'low',
      photoPath: expect.stringMatching(/\.jpg$/),
    },
  ])
  view.unmount()
  await launch()
  expect(screen).toHavePathname('/')
})

test('so does an entry with an earlier photo, when the app itself kept running', async () => {
  allowCamera(true)
  let shoot
  ImagePicker.launchCameraAsync.mockReturnValueOnce(
    new Promise((resolve) => {
      shoot = resolve
    })
  )
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(null)
  const view = await launch(`/plant/${await addPlant(app)}/entry`)
  fireEvent.changeText(screen.getByTestId('entry-text'), 'First flower')
  await press('photo-library')
  await press('photo-camera')
  view.unmount()
  shoot({ assets: [{ uri: 'file:///shot.jpg' }] })
  await launch()
  await settle()
  expect(screen.getByTestId('entry-text')).toHaveDisplayValue('First flower')
  await press('save')
  const [{ photos }] = await timelineOf(app, app.store.getState().plants[0].id)
  expect(
    await Promise.all(photos.map((path) => ok(app.photoUri(path))))
  ).toEqual(['file:///old.jpg', 'file:///shot.jpg'])
})
