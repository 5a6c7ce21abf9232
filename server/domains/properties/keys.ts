import { amenityKey } from '@/contract/properties'

import type { PropertyRow } from '../../db/schema/properties'
import { placeKey } from '../places'

type Searchable = Pick<PropertyRow, 'city' | 'amenities'> & { area?: string | null }
type SearchKeys = Pick<PropertyRow, 'cityKey' | 'areaKey' | 'amenityKeys'>

/** Adds the folded spellings that search compares. Every write of these fields goes through it. */
export const withSearchKeys = <Listing extends Searchable>(
  listing: Listing
): Listing & SearchKeys => ({
  ...listing,
  cityKey: placeKey(listing.city),
  areaKey: listing.area ? placeKey(listing.area) : null,
  amenityKeys: listing.amenities.map(amenityKey)
})
