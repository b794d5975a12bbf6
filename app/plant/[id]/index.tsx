export { PlantDetailScreen as default } from '@/screens/plant-detail/PlantDetailScreen'
