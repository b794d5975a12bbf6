export { MissingScreen as default } from '@/components/MissingScreen'
