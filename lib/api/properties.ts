import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit'
import pick from 'lodash/pick'

import {
  createProperty,
  deleteProperty,
  getProperty,
  listOwnProperties,
  mapProperties,
  searchProperties,
  updateProperty,
  type Property
} from '@/contract/properties'
import { isOnline } from '@/lib/offline/connectivity'

import { api, list, read, write } from './base'
import { isGone } from './errors'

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

type CacheState = Parameters<typeof propertiesApi.util.selectCachedArgsForQuery>[0]

interface Cache {
  dispatch: ThunkDispatch<CacheState, unknown, UnknownAction>
  getState: () => CacheState
}

/** Brings a listing's cards and pins up to its detail, or removes them when there is none. */
function correctResults({ dispatch, getState }: Cache, id: string, detail?: Property): void {
  const { selectCachedArgsForQuery, updateQueryData } = propertiesApi.util
  const correct = ({ items }: { items: { id: string }[] }): void => {
    const index = items.findIndex((item) => item.id === id)
    const item = items[index]
    if (!item) return
    if (detail && detail.status !== 'draft') Object.assign(item, pick(detail, Object.keys(item)))
    else items.splice(index, 1)
  }
  for (const args of selectCachedArgsForQuery(getState(), 'searchProperties')) {
    dispatch(updateQueryData('searchProperties', args, ({ pages }) => pages.forEach(correct)))
  }
  for (const args of selectCachedArgsForQuery(getState(), 'propertyPins')) {
    dispatch(updateQueryData('propertyPins', args, correct))
  }
}

propertiesApi.enhanceEndpoints({
  endpoints: {
    property: {
      onQueryStarted: ({ id }, cache) =>
        cache.queryFulfilled.then(
          // Offline, the answer is a copy that may be older than the cards.
          ({ data }) => void (isOnline() && correctResults(cache, id, data)),
          ({ error }) => void (isGone(error) && correctResults(cache, id))
        )
    }
  }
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
