import * as ImagePicker from 'expo-image-picker'

export type PhotoSource = 'camera' | 'library'

export interface PickedPhoto {
  uri: string
  fileSize?: number | undefined
}

/** `room` is at least 1: to the system's picker, 0 means no limit. */
export async function pickPhotos(
  source: PhotoSource,
  room: number
): Promise<PickedPhoto[] | 'denied'> {
  if (source === 'library') {
    // The system's library picker needs no permission.
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: room > 1,
      selectionLimit: room,
      orderedSelection: true,
    })
    return assets ?? []
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync()
  if (!granted) return 'denied'
  return (await ImagePicker.launchCameraAsync()).assets ?? []
}

/** What was picked while Android had closed the app behind the picker. */
export async function interruptedPick(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync()
  return result && 'assets' in result ? (result.assets ?? []) : []
}
