import { FlashList } from '@shopify/flash-list'
import uniqBy from 'lodash/uniqBy'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { colors, sizes } from '@/constants/theme'
import type { Page } from '@/contract/paging'
import { SECOND } from '@/contract/time'
import { useBottomSpace } from '@/hooks/common/useBottomSpace'
import { useDebounced } from '@/hooks/common/useDebounced'
import { useListKey } from '@/hooks/common/useListKey'
import { useOnline } from '@/hooks/common/useOnline'
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh'
import { cn } from '@/utils/classes'

import { Button } from './Button'
import { EmptyState, type EmptyStateProps } from './EmptyState'
import { ListCell } from './ListCell'
import { answerOf, Waiting, type Query, type WaitingProps } from './QueryState'
import { Divider } from './Section'

export interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean
  isFetchingNextPage: boolean
  fetchNextPage: () => unknown
}

interface Props<Item> extends WaitingProps {
  query: PagedQuery<Item>
  /** Rows are recycled, so one must keep no state of its own. `previous` helps with headings. */
  renderItem: (item: Item, previous: Item | undefined) => ReactElement | null
  empty: EmptyStateProps
  /** Scrolls with the list, and stays while it loads. */
  header?: ReactNode
  /** Rules between the rows, instead of gaps. */
  ruled?: boolean
  /** Rows reach the screen's edges. */
  flush?: boolean
}

const Gap = (): ReactElement => <View className="h-3" />

export function EndlessList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  ruled = false,
  flush = false,
  ...waiting
}: Props<Item>): ReactElement {
  const pages = answerOf(query)?.pages
  // A record that moves while the list is being read can come on two pages.
  const items = useMemo(
    () =>
      uniqBy(
        pages?.flatMap((page) => page.items),
        'id'
      ),
    [pages]
  )
  // A quick refresh leaves the empty state alone, so that it does not blink.
  const isRereadingEmpty = !!pages && items.length === 0 && query.isFetching
  const isInDoubt = useDebounced(isRereadingEmpty, SECOND) && isRereadingEmpty
  const listKey = useListKey(items.length > 0)
  const online = useOnline()
  const gutter = flush ? 'px-4' : undefined
  const loadMore = (): void => {
    if (online && query.hasNextPage && !query.isFetching) query.fetchNextPage()
  }

  return (
    <FlashList
      key={listKey}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ruled ? Divider : Gap}
      ListHeaderComponent={
        header ? <View className={cn('gap-3 pb-3', gutter)}>{header}</View> : null
      }
      ListEmptyComponent={
        <View className={gutter}>
          {pages && !isInDoubt ? <EmptyState {...empty} /> : <Waiting query={query} {...waiting} />}
        </View>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label="Loading more" color={colors.ink} className="py-5" />
        ) : query.hasNextPage ? (
          <Button
            small
            needsNetwork
            variant="link"
            label="Show more"
            onPress={loadMore}
            className="mt-3"
          />
        ) : null
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: flush ? 0 : sizes.gutter,
        paddingTop: 4,
        paddingBottom: useBottomSpace() + sizes.gutter
      }}
      {...usePullToRefresh(query.refetch)}
    />
  )
}
