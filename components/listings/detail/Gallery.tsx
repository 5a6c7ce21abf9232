import { useState, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { FlatList } from 'react-native-gesture-handler'

import { Photo } from '@/components/common/Photo'
import { PhotoViewer } from '@/components/common/PhotoViewer'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { Property } from '@/contract/properties'

export function Gallery({ listing: { photos, title } }: { listing: Property }): ReactElement {
  const [width, setWidth] = useState(useWindowDimensions().width)
  const [page, setPage] = useState(0)
  const [opened, setOpened] = useState<number | null>(null)
  if (photos.length === 0) return <Photo photo={null} label="" className="h-44" />

  return (
    <View
      className="h-[300px]"
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}>
      <FlatList
        horizontal
        pagingEnabled
        data={photos}
        keyExtractor={({ id }) => id}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => setOpened(index)}
            className="active:opacity-90"
            style={{ width }}>
            <Photo photo={item} size="full" label="" className="h-[300px]" />
          </Touchable>
        )}
      />
      <View
        pointerEvents="none"
        className="absolute bottom-3 right-4 rounded-full bg-night/70 px-2.5 py-1">
        <Text variant="caption" className="font-semibold text-white">
          {Math.min(page + 1, photos.length)} / {photos.length}
        </Text>
      </View>
      <PhotoViewer photos={photos} label={title} index={opened} onChange={setOpened} />
    </View>
  )
}
