import { roles } from '@/contract/endpoint'

import { later } from '../later'
import type { Area } from './types'

export const staffArea: Area = {
  screens: [
    { path: '/staff', roles: ['owner'], title: 'Staff', Content: later('StaffScreen') },
    { path: '/invitations', roles, title: 'Invitations', Content: later('InvitationsScreen') },
    {
      path: '/residents/new',
      roles: ['owner'],
      title: 'Add resident',
      Content: later('AddResidentScreen')
    },
    {
      path: '/reports/maintenance',
      roles: ['owner'],
      title: 'Maintenance report',
      Content: later('MaintenanceReportScreen')
    }
  ]
}
