import { useState, type ReactElement } from 'react'
import { ScrollView } from 'react-native'

import { Photo, type ServerPhoto } from './Photo'
import { PhotoViewer } from './PhotoViewer'
import { Touchable } from './Touchable'

interface Props {
  photos: ServerPhoto[]
  /** Names one photo, as in "Photo of the fault". */
  label: string
  size?: number
}

/** Thumbnails in a line, each opening the full-screen viewer. */
export function PhotoStrip({ photos, label, size = 88 }: Props): ReactElement | null {
  const [index, setIndex] = useState<number | null>(null)
  if (photos.length === 0) return null
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="grow-0"
        contentContainerClassName="gap-2">
        {photos.map((photo, position) => (
          <Touchable
            key={photo.id}
            aria-label={`${label}, ${position + 1} of ${photos.length}`}
            onPress={() => setIndex(position)}>
            <Photo
              photo={photo}
              label=""
              className="rounded-xl"
              style={{ width: size, height: size }}
            />
          </Touchable>
        ))}
      </ScrollView>
      <PhotoViewer photos={photos} label={label} index={index} onChange={setIndex} />
    </>
  )
}
