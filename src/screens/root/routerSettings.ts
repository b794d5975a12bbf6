import { CrashScreen } from './CrashScreen'

export const routerSettings = {
  /** A link to any screen has the tabs beneath it. */
  anchor: '(tabs)',
  /** A crash takes down one screen, and the rest keep working. */
  screenErrorBoundary: CrashScreen,
}
