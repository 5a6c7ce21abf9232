import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { FlatList } from 'react-native-gesture-handler'

import { Card } from '@/components/common/Card'
import { answerOf } from '@/components/common/QueryState'
import { Skeleton } from '@/components/common/Skeleton'
import { Text } from '@/components/common/Text'
import { messageOf } from '@/lib/api/errors'
import { usePropertyQuery } from '@/lib/api/properties'
import { spokenSummary } from '@/lib/listings/wording'
import { openLink } from '@/lib/navigation'

import { ListingBadges } from '../ListingBadges'
import { ListingStrip } from '../ListingStrip'

/** How much of the next card shows, to say that the row slides. */
const PEEK = 40

function PinCard({ id }: { id: string }): ReactElement {
  const query = usePropertyQuery({ id }, { refetchOnMountOrArgChange: true })
  const { error } = query
  const listing = answerOf(query)
  if (!listing) {
    return (
      <Card>{error ? <Text>{messageOf(error)}</Text> : <Skeleton shape="rows" count={1} />}</Card>
    )
  }
  return (
    <Card
      label={spokenSummary(listing)}
      onPress={() => openLink(`/properties/${id}`)}
      className="p-3">
      <ListingStrip listing={listing} />
      <ListingBadges listing={listing} />
    </Card>
  )
}

/** The listings under a tapped pin. Several can share one spot. */
export function PinCards({ ids, bottom }: { ids: string[]; bottom: number }): ReactElement {
  const [rowWidth, setRowWidth] = useState(0)
  const width = Math.max(0, rowWidth - 24 - (ids.length > 1 ? PEEK : 0))
  return (
    <View
      className="absolute left-0 right-0 pb-7"
      style={{ bottom }}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
      <FlatList
        horizontal
        data={ids}
        keyExtractor={(id) => id}
        initialNumToRender={2}
        windowSize={3}
        snapToInterval={width}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 12 }}
        renderItem={({ item }) => (
          <View className="justify-end px-1" style={{ width }}>
            <PinCard id={item} />
          </View>
        )}
      />
    </View>
  )
}
