export { listingArchived, listingEdited } from './hooks'
export { isOwnListing, lockOwn } from './queries'
export { properties } from './routes'
