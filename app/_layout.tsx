export { CrashScreen as ErrorBoundary } from '@/screens/root/CrashScreen'
export { RootLayout as default } from '@/screens/root/RootLayout'
export { routerSettings as unstable_settings } from '@/screens/root/routerSettings'
