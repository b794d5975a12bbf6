import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator'
import { NotAnImageError } from './photoStore'

const MAX_EDGE = 2048
const QUALITY = 0.8

/** Writes the bare pixels to a temporary JPEG and returns its address. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri)
  let upright: ImageRef | undefined
  let fitted: ImageRef | undefined
  try {
    // Only a rendered image knows its size after the EXIF rotation.
    upright = await context.renderAsync().catch(() => {
      throw new NotAnImageError()
    })
    const { width, height } = upright
    // Resizing would enlarge a small picture, and two sides would distort it.
    if (Math.max(width, height) > MAX_EDGE) {
      fitted = await context
        .resize(width >= height ? { width: MAX_EDGE } : { height: MAX_EDGE })
        .renderAsync()
    }
    const saved = await (fitted ?? upright).saveAsync({
      format: SaveFormat.JPEG,
      compress: QUALITY,
    })
    return saved.uri
  } finally {
    for (const bitmap of [fitted, upright, context]) bitmap?.release()
  }
}
