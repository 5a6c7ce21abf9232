import type { Property, PropertySummary } from '@/contract/properties'
import { propertiesApi, usePropertyQuery } from '@/lib/api/properties'

export type OwnProperty = PropertySummary & Pick<Property, 'pinWarning'>

/** A listing's query, which answers with its row of the Properties list until the server does. */
export function useOwnProperty(id: string) {
  const query = usePropertyQuery({ id })
  const { data } = propertiesApi.endpoints.ownProperties.useInfiniteQueryState({})
  const listed = data?.pages.flatMap(({ items }) => items).find((each) => each.id === id)
  const currentData: OwnProperty | undefined = query.currentData ?? listed
  return { ...query, currentData }
}
