import { lazyScreen } from '../lazyScreen'
import { team } from './positions'
import type { Area } from './types'

export const residentsArea: Area = {
  screens: [
    {
      path: '/residents',
      positions: team,
      title: 'Residents',
      Content: lazyScreen('ResidentsScreen')
    },
    {
      path: '/residents/new',
      positions: team,
      title: 'Add resident',
      Content: lazyScreen('AddResidentScreen')
    },
    {
      path: '/residents/:id',
      positions: team,
      title: 'Resident',
      Content: lazyScreen('ResidentScreen')
    }
  ]
}
