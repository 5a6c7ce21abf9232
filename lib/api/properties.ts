import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit'
import inRange from 'lodash/inRange'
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

type Budget = Partial<Record<'minRent' | 'maxRent', number | string>>

interface Cache {
  dispatch: ThunkDispatch<CacheState, unknown, UnknownAction>
  getState: () => CacheState
}

/** Brings a listing's cards and pins up to its detail, or removes them when it is gone or over budget. */
function correctResults({ dispatch, getState }: Cache, id: string, detail?: Property): void {
  const { selectCachedArgsForQuery, updateQueryData } = propertiesApi.util
  const correct = ({ items }: { items: { id: string }[] }, { minRent, maxRent }: Budget): void => {
    const index = items.findIndex((item) => item.id === id)
    const item = items[index]
    if (!item) return
    const isListed = detail && detail.status !== 'draft'
    if (
      isListed &&
      inRange(detail.rentMonthly, Number(minRent ?? 0), Number(maxRent ?? Infinity) + 1)
    )
      Object.assign(item, pick(detail, Object.keys(item)))
    else items.splice(index, 1)
  }
  for (const args of selectCachedArgsForQuery(getState(), 'searchProperties')) {
    dispatch(
      updateQueryData('searchProperties', args, ({ pages }) =>
        pages.forEach((page) => correct(page, args ?? {}))
      )
    )
  }
  for (const args of selectCachedArgsForQuery(getState(), 'propertyPins')) {
    dispatch(updateQueryData('propertyPins', args, (pins) => correct(pins, args)))
  }
}

propertiesApi.enhanceEndpoints({
  endpoints: {
    property: {
      onQueryStarted: ({ id }, cache) =>
        cache.queryFulfilled.then(
          // An offline copy may be older than the cards.
          ({ data, meta }) => void (!meta?.isCopy && correctResults(cache, id, data)),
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
