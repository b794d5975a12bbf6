import * as ImagePicker from 'expo-image-picker'
import { fireEvent, screen } from 'expo-router/testing-library'
import { Linking } from 'react-native'
import { app } from '@/store'
import { addPlant } from '@/testing/phone'
import { launch, press, settle } from '@/testing/screens'

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: () => new Promise(() => {}),
  getPendingResultAsync: async () => ({
    assets: [{ uri: 'file:///shot.jpg' }],
  }),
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

test('so does an entry', async () => {
  allowCamera(true)
  const view = await launch(`/plant/${await addPlant(app)}/entry`)
  fireEvent.changeText(screen.getByTestId('entry-text'), 'First flower')
  await press('photo-camera')
  view.unmount()
  await launch()
  await settle()
  expect(screen.getByTestId('entry-text')).toHaveDisplayValue('First flower')
  expect(screen.getAllByTestId('picked-photo')).toHaveLength(1)
})
