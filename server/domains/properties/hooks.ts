import type { PropertyRow } from '../../db/schema/properties'
import { hook } from '../../hooks'

// Each runs once the listing has changed, and with it locked.

export const listingEdited = hook<{ before: PropertyRow; after: PropertyRow; hasMoved: boolean }>(
  'listing edited'
)

export const listingArchived = hook<Pick<PropertyRow, 'id' | 'ownerId'>>('listing archived')
