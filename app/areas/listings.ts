import type { Area, Pane } from './types'

export const explorePane: Pane = { load: () => import('../(tenant)/ExploreScreen') }
export const ownListingsPane: Pane = { load: () => import('../(owner)/OwnListingsScreen') }

export const listingsArea: Area = { screens: [] }
