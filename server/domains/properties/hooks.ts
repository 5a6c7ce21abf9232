import type { PropertyRow } from '../../db/schema/properties'
import { hook } from '../../hooks'

// Each runs with the listing locked.

export interface ListingEdit {
  before: PropertyRow
  after: PropertyRow
}

/** A handler refuses the edit by throwing. */
export const beforeListingEdit = hook<ListingEdit>('before listing edit')

export const listingEdited = hook<ListingEdit & { hasMoved: boolean }>('listing edited')

/** A handler refuses the deletion by throwing. */
export const beforeListingDelete = hook<PropertyRow>('before listing delete')

/** Its owner is locked too. */
export const listingArchived = hook<Pick<PropertyRow, 'id' | 'ownerId'>>('listing archived')

/** It was added, changed in any way, or archived. The owner's apps have been told. */
export const listingSaved = hook<Pick<PropertyRow, 'id' | 'ownerId'>>('listing saved')
