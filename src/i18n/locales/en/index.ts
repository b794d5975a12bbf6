import { calendar } from './calendar'
import { care } from './care'
import { common } from './common'
import { diary } from './diary'
import { errors } from './errors'
import { form } from './form'
import { interval } from './interval'
import { photos } from './photos'
import { plants } from './plants'
import { reminders } from './reminders'
import { settings } from './settings'
import system from './system.json'
import { today } from './today'

export const en = {
  calendar,
  care,
  common,
  diary,
  errors,
  form,
  interval,
  photos,
  plants,
  reminders,
  settings,
  system,
  today,
}
