import { lazyScreen } from '../lazyScreen'
import { team } from './positions'
import type { Area } from './types'

export const buildingNoticesArea: Area = {
  screens: [
    { path: '/notices', positions: team, title: 'Notices', Content: lazyScreen('NoticesScreen') },
    {
      path: '/notices/new',
      positions: team,
      title: 'New notice',
      Content: lazyScreen('NewNoticeScreen')
    },
    {
      path: '/notices/:id/edit',
      positions: team,
      title: 'Edit notice',
      Content: lazyScreen('EditNoticeScreen')
    }
  ]
}
