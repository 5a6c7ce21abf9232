import uniqBy from 'lodash/uniqBy'
import { useState, type ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { QueryState } from '@/components/common/QueryState'
import { ScrollBody } from '@/components/common/Screen'
import { sizes } from '@/constants/theme'
import { DECIDING_DAYS } from '@/contract/visits/afterwards'
import { useVisitedHomesInfiniteQuery } from '@/lib/api/afterVisits'

import { HomeColumn } from './HomeColumn'

const GAP = 8
const NARROWEST = 140
// Enough of a third home shows to say that the row scrolls.
const PEEK = 20

const columnWidth = (room: number, count: number): number =>
  Math.max(NARROWEST, (room - 2 * sizes.gutter - GAP - (count > 2 ? PEEK : 0)) / 2)

/** The homes that a tenant has seen, side by side. */
export function HomeComparison({ header }: { header: ReactElement }): ReactElement {
  const query = useVisitedHomesInfiniteQuery({})
  const [room, setRoom] = useState(0)
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <ScrollBody onRefresh={query.refetch} className="gap-3 pt-1">
        {header}
        <QueryState query={query}>
          {({ pages }) => {
            const homes = uniqBy(
              pages.flatMap(({ items }) => items),
              'id'
            )
            if (!homes.length) {
              return (
                <EmptyState
                  icon="albums-outline"
                  title="Nothing to compare yet"
                  message={`Homes that you have visited in the last ${DECIDING_DAYS} days stand side by side here.`}
                />
              )
            }
            return (
              <View className="-mx-4">
                <ScrollView
                  horizontal
                  showsHorizontalScrollIndicator={false}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={{ gap: GAP, paddingHorizontal: sizes.gutter }}>
                  {homes.map((home) => (
                    <HomeColumn key={home.id} home={home} width={columnWidth(room, homes.length)} />
                  ))}
                  {query.hasNextPage && (
                    <Button
                      small
                      needsNetwork
                      variant="link"
                      label="Show more"
                      onPress={() => query.fetchNextPage()}
                    />
                  )}
                </ScrollView>
              </View>
            )
          }}
        </QueryState>
      </ScrollBody>
    </View>
  )
}
