export { PlantsScreen as default } from '@/screens/plants/PlantsScreen'
