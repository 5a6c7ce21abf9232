import { getToday } from '@/contract/today'

import { server } from './server'

export const section = (...items) => ({ items, count: items.length })

/** By default nothing waits for an owner who is set up. */
export const haveToday = (fields = {}) =>
  server.on(getToday, {
    day: '2027-01-06',
    emergencies: section(),
    visitsToAnswer: section(),
    overlappingVisits: section(),
    quotesToAnswer: section(),
    ticketsToAssign: section(),
    overdue: section(),
    joinRequests: section(),
    schedule: section(),
    firstSteps: { hasProperty: true, hasResidents: true, hasStaff: true },
    ...fields
  })
