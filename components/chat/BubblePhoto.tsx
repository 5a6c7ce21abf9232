import clamp from 'lodash/clamp'
import type { ReactElement } from 'react'
import type { ViewStyle } from 'react-native'

import { LocalPhoto, Photo } from '@/components/common/Photo'
import { Touchable } from '@/components/common/Touchable'
import { useFreshPhoto } from '@/hooks/chat/useFreshPhoto'
import type { HeldMessage } from '@/lib/chat/history'
import type { StagedPhoto } from '@/lib/photos/staging'

export const PHOTO_WIDTH = 216

/** The size is known before the picture loads, so that the thread does not jump. */
const frameOf = ({ width, height }: Pick<StagedPhoto, 'width' | 'height'>): ViewStyle => ({
  height: PHOTO_WIDTH * clamp(height / width, 0.6, 1.3)
})

export const QueuedPhoto = ({ photo }: { photo: StagedPhoto }): ReactElement => (
  <LocalPhoto id={photo.id} label="Photo" className="rounded-xl" style={frameOf(photo)} />
)

interface Props {
  message: HeldMessage
  onOpen: (position: number) => void
}

export function StoredPhoto({ message, onOpen }: Props): ReactElement | null {
  useFreshPhoto(message)
  const { photo, position } = message
  return (
    photo && (
      <Touchable aria-label="Open photo" onPress={() => onOpen(position)}>
        <Photo photo={photo} label="" className="rounded-xl" style={frameOf(photo)} />
      </Touchable>
    )
  )
}
