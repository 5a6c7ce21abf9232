import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { EndlessList } from '@/components/common/EndlessList'
import { Text } from '@/components/common/Text'
import { useRefreshOnFocus } from '@/hooks/listings/useRefreshOnFocus'
import { useSearchPropertiesInfiniteQuery } from '@/lib/api/properties'
import {
  ANYWHERE,
  countFilters,
  listArgs,
  NO_FILTERS,
  NO_MATCH,
  nothingListedIn,
  placeSearched,
  type Search
} from '@/lib/listings/search'

import { FeedItem } from './FeedItem'

interface Props {
  search: Search
  onChange: (changes: Partial<Search>) => void
}

function headingOf({ text, near }: Search): string {
  if (near) return `Homes near ${near.label}`
  return text.trim() ? `Homes in ${text.trim()}` : 'All homes'
}

export function Feed({ search, onChange }: Props): ReactElement {
  const args = listArgs(search)
  const query = useSearchPropertiesInfiniteQuery(args)
  useRefreshOnFocus(query)
  const firstPage = query.currentData?.pages[0]
  const isNewest = search.sort === 'newest'
  const widen =
    countFilters(search.filters) > 0
      ? { label: 'Clear filters', onPress: () => onChange({ filters: NO_FILTERS }) }
      : { label: 'Search everywhere', onPress: () => onChange(ANYWHERE) }

  const header = firstPage?.items.length !== 0 && (
    <View className="-mb-3 -mt-1 flex-row items-center gap-2">
      <Text variant="detail" numberOfLines={2} aria-live="polite" className="flex-1 py-1.5">
        {placeSearched(firstPage) ?? headingOf(search)}
      </Text>
      <Button
        small
        variant="link"
        icon="swap-vertical"
        label={isNewest ? 'Newest first' : 'Cheapest first'}
        onPress={() => onChange({ sort: isNewest ? 'cheapest' : 'newest' })}
        className="-mr-2 gap-1"
      />
    </View>
  )

  return (
    <EndlessList
      // A new search starts at the top.
      key={JSON.stringify(args)}
      flush
      skeleton="photos"
      query={query}
      header={header}
      renderItem={(listing) => <FeedItem listing={listing} from={search.near?.point} />}
      empty={{
        icon: 'search-outline',
        title: NO_MATCH,
        message: nothingListedIn(search, firstPage?.correctedTo),
        action: widen
      }}
    />
  )
}
