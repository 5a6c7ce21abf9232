import ExploreScreen from '../(tenant)/ExploreScreen'
import { lazyScreen } from '../lazyScreen'
import type { Area, Pane } from './types'

export const explorePane: Pane = { Content: ExploreScreen }
export const ownListingsPane: Pane = { Content: lazyScreen('OwnListingsScreen') }

export const listingsArea: Area = {
  screens: [
    {
      path: '/properties/new',
      roles: ['owner'],
      title: 'New listing',
      Content: lazyScreen('NewListingScreen')
    },
    {
      path: '/properties/:id',
      roles: ['tenant', 'owner'],
      title: 'Property',
      Content: lazyScreen('ListingScreen')
    },
    {
      path: '/properties/:id/edit',
      roles: ['owner'],
      title: 'Edit listing',
      Content: lazyScreen('EditListingScreen')
    }
  ]
}
