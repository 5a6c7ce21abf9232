import { roles } from '@/contract/endpoint'

import { lazyScreen } from '../lazyScreen'
import type { Area } from './types'

export const staffArea: Area = {
  screens: [
    { path: '/staff', roles: ['owner'], title: 'Staff', Content: lazyScreen('StaffScreen') },
    { path: '/invitations', roles, title: 'Invitations', Content: lazyScreen('InvitationsScreen') },
    {
      path: '/residents/new',
      roles: ['owner'],
      title: 'Add resident',
      Content: lazyScreen('AddResidentScreen')
    },
    {
      path: '/reports/maintenance',
      roles: ['owner'],
      title: 'Maintenance report',
      Content: lazyScreen('MaintenanceReportScreen')
    }
  ]
}
