import { lazyScreen } from '../lazyScreen'
import { team } from './positions'
import type { Area } from './types'

export const importsArea: Area = {
  screens: [
    {
      path: '/residents/import',
      positions: team,
      title: 'Import a sheet',
      Content: lazyScreen('ImportResidentsScreen')
    }
  ]
}
