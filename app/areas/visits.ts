import type { Area, Pane } from './types'

export const myVisitsPane: Pane = { load: () => import('../(tenant)/MyVisitsSegment') }
export const visitRequestsPane: Pane = { load: () => import('../(owner)/VisitRequestsSegment') }

export const visitsArea: Area = { screens: [] }
