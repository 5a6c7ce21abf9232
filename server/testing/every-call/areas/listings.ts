import { addBooking } from '../../bookings'
import { addListing } from '../../listings'
import { about, idOf, open, own, owner, signedIn, team } from '../shorthand'

const place = { address: '12, 5th Cross', city: 'Bengaluru', postalCode: '560095' }
const point = { lat: 12.9352, lng: 77.6245 }
const flat = { title: 'Flat', type: 'flat', description: 'A flat.', bedrooms: 2, amenities: [] }
const terms = { rentMonthly: 1_500_000, deposit: 0, status: 'available' }

export const makers = {
  listing: ({ server, owner }) => idOf(addListing(server, owner)),
  draft: ({ server, owner }) => idOf(addListing(server, owner, { status: 'draft' })),
  async home({ server, owner, tenant }) {
    const listing = await addListing(server, owner, { type: 'pg', bedrooms: 20 })
    await addBooking(server, listing, tenant)
    return listing.id
  }
}

// prettier-ignore
export const calls = {
  'GET /places': signedIn({ q: 'Pune' }),
  'GET /places/geocode': signedIn(place),
  'GET /places/nearest': signedIn(point),
  'GET /map': signedIn(),
  'GET /map/tiles/:layer/:z/:x/:y.png': open(undefined, ['country', 4, 11, 7]),
  'GET /properties': signedIn(),
  'GET /properties/map': signedIn({ bounds: '12,77,13,78' }),
  'GET /properties/:id': about(team, '$draft'),
  'GET /me/properties': own(team),
  'POST /properties': own(owner, { ...flat, ...place, ...point, ...terms, photos: ['$ownersUpload'] }),
  'PATCH /properties/:id': about(owner, '$listing', { title: 'Renamed', photos: ['$ownersUpload'] }),
  'DELETE /properties/:id': about(owner, '$listing')
}
