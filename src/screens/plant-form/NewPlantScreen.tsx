import type { ReactElement } from 'react'
import { PlantEditor } from './components/PlantEditor'

export function NewPlantScreen(): ReactElement {
  return <PlantEditor plant={undefined} />
}
