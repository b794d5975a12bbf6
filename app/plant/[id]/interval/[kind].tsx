export { IntervalScreen as default } from '@/screens/interval/IntervalScreen'
