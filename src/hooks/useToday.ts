import type { Day } from '@/domain/days'
import { useApp } from '@/store'

export const useToday = (): Day => useApp(({ today }) => today)
