import { useColorScheme } from 'react-native'
import palette from './palette.json'

export type Colour = keyof typeof palette.light

/** For the few props that take a colour instead of a class. */
export const usePalette = (): Record<Colour, string> =>
  palette[useColorScheme() === 'dark' ? 'dark' : 'light']
