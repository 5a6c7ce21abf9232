import { getMapSettings } from '@/contract/map'
import { geocodeAddress, listPlaces } from '@/contract/places'

import { api, read } from './base'

// The index never changes while the app runs, so these follow the quietest topic.
const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    placeSuggestions: read(build, listPlaces, 'me'),
    geocode: read(build, geocodeAddress, 'me'),
    mapSettings: read(build, getMapSettings, 'me')
  })
})

export const {
  usePlaceSuggestionsQuery,
  useGeocodeQuery,
  useLazyGeocodeQuery,
  useMapSettingsQuery
} = placesApi
