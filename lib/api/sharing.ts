import * as sharing from '@/contract/sharing'
import { getOwnPlans } from '@/contract/visits'

import { api, read, write } from './base'

const sharingApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Asking again gives the same link, so it is read like any record, and is there offline.
    listingLink: read(build, sharing.makeListingLink, 'property'),
    endListingLink: write(build, sharing.endListingLink, 'property'),
    sharedListing: read(build, sharing.getSharedListing, 'property', 'slots'),
    ownPlans: read(build, getOwnPlans, 'visit')
  })
})

export const {
  useListingLinkQuery,
  useEndListingLinkMutation,
  useSharedListingQuery,
  useOwnPlansQuery
} = sharingApi
