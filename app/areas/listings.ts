import ExploreScreen from '../(tenant)/ExploreScreen'
import type { Area, Pane } from './types'

/** Most starts end here, so it comes with a browser's first load. */
export const explorePane: Pane = { load: async () => ({ default: ExploreScreen }) }
export const ownListingsPane: Pane = { load: () => import('../(owner)/OwnListingsScreen') }

export const listingsArea: Area = {
  screens: [
    {
      path: '/properties/new',
      roles: ['owner'],
      title: 'New listing',
      load: () => import('../(owner)/NewListingScreen')
    },
    {
      path: '/properties/:id',
      roles: ['tenant', 'owner'],
      title: 'Property',
      load: () => import('../(account)/ListingScreen')
    },
    {
      path: '/properties/:id/edit',
      roles: ['owner'],
      title: 'Edit listing',
      load: () => import('../(owner)/EditListingScreen')
    }
  ]
}
