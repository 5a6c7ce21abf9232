import { getMapSettings, getMapTile } from '@/contract/map'
import { geocodeAddress, getNearestPlace, listPlaces } from '@/contract/places'

import { route, type Domain } from '../../http/route'
import { geocode } from './geocode'
import { nearestPlace } from './nearest'
import { pinWarning } from './pin-warning'
import { suggestPlaces } from './suggest'
import { readTile } from './tiles'

const TILE_HEADERS = {
  'cache-control': 'public, max-age=604800',
  // The map in an Android WebView is a page from another origin.
  'cross-origin-resource-policy': 'cross-origin'
}

export const places: Domain = {
  routes: [
    route(listPlaces, (_ctx, { query }) => ({ items: suggestPlaces(query.q), nextCursor: null })),
    route(geocodeAddress, async (_ctx, { query: { lat, lng, ...address } }) => ({
      match: geocode(address),
      pinWarning:
        lat === undefined || lng === undefined ? undefined : await pinWarning(address, { lat, lng })
    })),
    route(getNearestPlace, (_ctx, { query }) => ({ place: nearestPlace(query) })),
    route(getMapSettings, ({ config: { mapTileUrl, mapTileCredit } }) => ({
      streetTiles: mapTileUrl ? { url: mapTileUrl, credit: mapTileCredit } : null
    })),
    route(getMapTile, (_ctx, { params: { layer, z, x, y }, reply }) => {
      reply.headers(TILE_HEADERS)
      return readTile(layer, z, x, y)
    })
  ]
}
