import ExploreScreen from '../(tenant)/ExploreScreen'
import { lazyScreen } from '../lazyScreen'
import { everyone, team } from './positions'
import type { Area, Pane } from './types'

export const explorePane: Pane = { Content: ExploreScreen }
export const ownListingsPane: Pane = { Content: lazyScreen('OwnListingsScreen') }

export const listingsArea: Area = {
  screens: [
    {
      path: '/properties/new',
      positions: ['owner'],
      title: 'New listing',
      Content: lazyScreen('NewListingScreen')
    },
    {
      path: '/properties/:id',
      positions: ['tenant', 'manager'],
      title: 'Property',
      Content: lazyScreen('ListingScreen')
    },
    {
      path: '/properties/:id',
      positions: ['owner'],
      title: 'Property',
      Content: lazyScreen('PropertyScreen')
    },
    {
      path: '/properties/:id/share',
      positions: ['tenant', ...team],
      title: 'Share listing',
      Content: lazyScreen('ShareListingScreen')
    },
    {
      path: '/share-listing',
      positions: ['manager'],
      title: 'Share a listing',
      Content: lazyScreen('ChooseListingScreen')
    },
    {
      path: '/home/:token',
      positions: everyone,
      title: 'Property',
      Content: lazyScreen('SharedListingScreen')
    },
    {
      path: '/properties/:id/listing',
      positions: ['tenant', ...team],
      title: 'Listing',
      Content: lazyScreen('ListingScreen')
    },
    {
      path: '/properties/:id/bookings',
      positions: ['owner'],
      title: 'Bookings',
      Content: lazyScreen('PropertyBookingsScreen')
    },
    {
      path: '/properties/:id/visits',
      positions: ['owner'],
      title: 'Upcoming visits',
      Content: lazyScreen('PropertyVisitsScreen')
    },
    {
      path: '/properties/:id/edit',
      positions: ['owner'],
      title: 'Edit listing',
      Content: lazyScreen('EditListingScreen')
    }
  ]
}
