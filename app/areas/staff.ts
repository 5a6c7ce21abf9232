import { roles } from '@/contract/endpoint'

import type { Area } from './types'

export const staffArea: Area = {
  screens: [
    {
      path: '/staff',
      roles: ['owner'],
      title: 'Staff',
      load: () => import('../(owner)/StaffScreen')
    },
    {
      path: '/invitations',
      roles,
      title: 'Invitations',
      load: () => import('../(account)/InvitationsScreen')
    },
    {
      path: '/residents/new',
      roles: ['owner'],
      title: 'Add resident',
      load: () => import('../(owner)/AddResidentScreen')
    },
    {
      path: '/reports/maintenance',
      roles: ['owner'],
      title: 'Maintenance report',
      load: () => import('../(owner)/MaintenanceReportScreen')
    }
  ]
}
