import { lazyScreen } from '../lazyScreen'
import { everyone, team } from './positions'
import type { Area } from './types'

export const joiningArea: Area = {
  screens: [
    {
      path: '/join/:token',
      positions: everyone,
      title: 'Join your building',
      Content: lazyScreen('JoinScreen')
    },
    {
      path: '/properties/:id/join',
      positions: team,
      title: 'Building link',
      Content: lazyScreen('JoinLinkScreen')
    },
    {
      path: '/join-requests',
      positions: team,
      title: 'Requests to join',
      Content: lazyScreen('JoinRequestsScreen')
    }
  ]
}
