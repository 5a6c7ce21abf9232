import {
  createProperty,
  deleteProperty,
  getProperty,
  listOwnProperties,
  mapProperties,
  searchProperties,
  updateProperty
} from '@/contract/properties'

import { api, list, read, write } from './base'

export const propertiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchProperties: list(build, searchProperties, 'property'),
    propertyPins: read(build, mapProperties, 'property'),
    property: read(build, getProperty, 'property'),
    ownProperties: list(build, listOwnProperties, 'property'),
    createProperty: write(build, createProperty, 'property'),
    updateProperty: write(build, updateProperty, 'property'),
    deleteProperty: write(build, deleteProperty, 'property')
  })
})

export const {
  useSearchPropertiesInfiniteQuery,
  usePropertyPinsQuery,
  usePropertyQuery,
  useOwnPropertiesInfiniteQuery,
  useCreatePropertyMutation,
  useUpdatePropertyMutation,
  useDeletePropertyMutation
} = propertiesApi
