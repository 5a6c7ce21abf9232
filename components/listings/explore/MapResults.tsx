import { skipToken } from '@reduxjs/toolkit/query'
import { useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Text } from '@/components/common/Text'
import { ResultsMap } from '@/components/map/ResultsMap'
import { shadows } from '@/constants/theme'
import { INDIA, type Bounds } from '@/contract/map'
import { boundsOfPlace } from '@/contract/places'
import { MAX_MAP_PINS, type PropertySummary } from '@/contract/properties'
import { useBottomSpace } from '@/hooks/common/useBottomSpace'
import { useDebounced } from '@/hooks/common/useDebounced'
import { useRefreshOnFocus } from '@/hooks/listings/useRefreshOnFocus'
import { usePlaceSuggestionsQuery } from '@/lib/api/places'
import { usePropertyPinsQuery, useSearchPropertiesInfiniteQuery } from '@/lib/api/properties'
import { frameOf } from '@/lib/listings/frame'
import {
  boundsNear,
  boundsText,
  filterArgs,
  listArgs,
  NO_MATCH,
  nothingListedIn,
  placeSearched,
  type Search
} from '@/lib/listings/search'
import { shortRupees } from '@/lib/listings/wording'

import { PinCards } from './PinCards'

const NOTICE_SPACE = 44

/** The tenant's surroundings, or else the first results, or else the place that was typed. */
function useFrame(search: Search, results: PropertySummary[] | undefined): Bounds {
  const { q } = filterArgs(search)
  const place = usePlaceSuggestionsQuery(q ? { q } : skipToken).currentData?.items[0]
  const aroundResults = useMemo(() => frameOf(results ?? [], place), [results, place])
  return boundsNear(search) ?? aroundResults ?? (place ? boundsOfPlace(place) : INDIA)
}

export function MapResults({ search }: { search: Search }): ReactElement {
  const bottom = useBottomSpace()
  const [view, setView] = useState<string>()
  const [tapped, setTapped] = useState<string[]>([])
  const bounds = useDebounced(view, 150)
  const list = useSearchPropertiesInfiniteQuery(listArgs(search))
  const firstPage = list.currentData?.pages[0]
  const query = usePropertyPinsQuery(bounds ? { ...filterArgs(search), bounds } : skipToken)
  const { data, error, isFetching, refetch } = query
  useRefreshOnFocus(query)
  useRefreshOnFocus(list)
  const pins = useMemo(
    () =>
      (data?.items ?? []).map(({ id, lat, lng, rentMonthly }) => ({
        id,
        lat,
        lng,
        label: shortRupees(rentMonthly)
      })),
    [data]
  )
  const selected = tapped.filter((id) => pins.some((pin) => pin.id === id))
  const notice = data?.hasMore
    ? `Showing ${MAX_MAP_PINS} homes. Zoom in to see the rest.`
    : data?.items.length === 0 && !isFetching
      ? NO_MATCH
      : placeSearched(firstPage)
  const advice = firstPage?.items.length === 0 && nothingListedIn(search, firstPage.correctedTo)

  return (
    <View className="mt-2 flex-1">
      <ResultsMap
        pins={pins}
        frame={useFrame(search, list.data?.pages[0]?.items)}
        here={search.near?.point}
        selectedId={selected[0]}
        insets={{ top: NOTICE_SPACE, bottom }}
        onViewChange={(next) => setView(boundsText(next))}
        onSelect={setTapped}
      />
      <View pointerEvents="box-none" className="absolute left-4 right-16 top-3 items-start">
        {error ? (
          <Button small icon="refresh" label="Homes did not load. Retry" onPress={refetch} />
        ) : (
          !!notice && (
            <View className="rounded-2xl bg-ink px-4 py-2" style={{ boxShadow: shadows.raised }}>
              <Text variant="label" aria-live="polite" className="text-white">
                {notice}
              </Text>
              {!!advice && (
                <Text variant="detail" className="text-white">
                  {advice}
                </Text>
              )}
            </View>
          )
        )}
      </View>
      {selected.length > 0 && <PinCards key={selected[0]} ids={selected} bottom={bottom} />}
    </View>
  )
}
