import { lazyScreen } from '../lazyScreen'
import { team } from './positions'
import type { Area } from './types'

export const payablesArea: Area = {
  screens: [
    {
      path: '/payables',
      positions: ['owner'],
      title: 'To pay',
      Content: lazyScreen('PayablesScreen')
    },
    {
      path: '/payables/:id',
      positions: [...team, 'staff'],
      title: 'Pay',
      Content: lazyScreen('PayableScreen')
    }
  ]
}
