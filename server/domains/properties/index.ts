export { readProperty } from './detail'
export { REMOVED_LISTING } from './erase'
export {
  beforeListingDelete,
  beforeListingEdit,
  listingArchived,
  listingEdited,
  listingSaved,
  type ListingEdit
} from './hooks'
export { withSearchKeys } from './keys'
export { lockListing, lockOwnListing, newestCursor } from './queries'
export { properties } from './routes'
export { saveVisitHours } from './service'
export { forStrangers } from './strangers'
export {
  presentSummary,
  summaryFields,
  type Reader,
  type ReaderPlaceholders,
  type Summary
} from './summaries'
export { listUnverified, setVerified, type Unverified } from './verification'
