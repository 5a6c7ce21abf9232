import ExploreScreen from '../(tenant)/ExploreScreen'
import { later } from '../later'
import type { Area, Pane } from './types'

export const explorePane: Pane = { Content: ExploreScreen }
export const ownListingsPane: Pane = { Content: later('OwnListingsScreen') }

export const listingsArea: Area = {
  screens: [
    {
      path: '/properties/new',
      roles: ['owner'],
      title: 'New listing',
      Content: later('NewListingScreen')
    },
    {
      path: '/properties/:id',
      roles: ['tenant', 'owner'],
      title: 'Property',
      Content: later('ListingScreen')
    },
    {
      path: '/properties/:id/edit',
      roles: ['owner'],
      title: 'Edit listing',
      Content: later('EditListingScreen')
    }
  ]
}
