import { lazyScreen } from '../lazyScreen'
import { everyone, team } from './positions'
import type { Area } from './types'

export const staffArea: Area = {
  screens: [
    { path: '/staff', positions: ['owner'], title: 'Staff', Content: lazyScreen('StaffScreen') },
    {
      path: '/tradespeople',
      positions: team,
      title: 'Tradespeople',
      Content: lazyScreen('TradespeopleScreen')
    },
    {
      path: '/invitations',
      positions: everyone,
      title: 'Invitations',
      Content: lazyScreen('InvitationsScreen')
    },
    {
      path: '/reports/maintenance',
      positions: team,
      title: 'Maintenance report',
      Content: lazyScreen('MaintenanceReportScreen')
    }
  ]
}
