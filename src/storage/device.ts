import AsyncStorage from '@react-native-async-storage/async-storage'
import { createRepository } from './keyValueRepository'
import type { Repository } from './repository'

export const repository: Repository = createRepository(AsyncStorage)
