import { lazyScreen } from '../lazyScreen'
import { team } from './positions'
import type { Area } from './types'

const screen = { positions: team, title: 'Planned work' }

export const schedulesArea: Area = {
  screens: [
    { ...screen, path: '/schedules', Content: lazyScreen('SchedulesScreen') },
    { ...screen, path: '/schedules/new', Content: lazyScreen('NewScheduleScreen') },
    { ...screen, path: '/schedules/:id', Content: lazyScreen('ScheduleScreen') },
    { ...screen, path: '/schedules/:id/edit', Content: lazyScreen('EditScheduleScreen') }
  ]
}
