import { Image, type ImageContentFit } from 'expo-image'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import type { Photo as PhotoRecord } from '@/contract/media'
import { onOurServer } from '@/lib/api/address'
import { stagedUri } from '@/lib/device/stagedFiles'
import { cn } from '@/utils/classes'

import { Icon } from './Icon'

export type ServerPhoto = Pick<PhotoRecord, 'id' | 'url' | 'thumbUrl'>

interface FrameProps {
  /** What the photo shows. Empty when the text beside it says so already. */
  label: string
  fit?: ImageContentFit
  /** Gives the frame its size and corners. */
  className?: string
  style?: StyleProp<ViewStyle>
}

interface PhotoProps extends FrameProps {
  photo: ServerPhoto | null | undefined
  size?: 'thumb' | 'full'
}

function sourceOf(photo: ServerPhoto, size: 'thumb' | 'full'): { uri: string; cacheKey: string } {
  return {
    uri: onOurServer(size === 'thumb' ? photo.thumbUrl : photo.url),
    cacheKey: `${photo.id}-${size}`
  }
}

/** A photo from the server, cached by its id so that it shows offline. */
export function Photo({
  photo,
  size = 'thumb',
  label,
  fit = 'cover',
  className,
  style
}: PhotoProps): ReactElement {
  const [loaded, setLoaded] = useState<ReturnType<typeof sourceOf>>()
  const [failedUri, setFailedUri] = useState<string>()
  const wanted = photo && sourceOf(photo, size)
  // Offline, a thumbnail that was seen in a list may be all that the cache has.
  const latest = wanted && wanted.uri === failedUri ? sourceOf(photo, 'thumb') : wanted
  // A private photo's url is signed afresh on every read, and swapping it would make it blink.
  const source = loaded && loaded.cacheKey === latest?.cacheKey ? loaded : latest

  return (
    <View
      className={cn('items-center justify-center overflow-hidden bg-surface', className)}
      style={style}>
      {fit === 'cover' && <Icon name="image-outline" color="outline" />}
      {source && (
        <Image
          source={source}
          placeholder={photo && size === 'full' ? sourceOf(photo, 'thumb') : undefined}
          placeholderContentFit={fit}
          recyclingKey={source.cacheKey}
          accessibilityLabel={label}
          accessible={!!label}
          contentFit={fit}
          cachePolicy="memory-disk"
          draggable={false}
          onLoad={() => setLoaded(source)}
          onError={() => setFailedUri(wanted?.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

/** A photo that is still in a file on this device. */
export function LocalPhoto({
  id,
  label,
  fit = 'cover',
  className,
  style
}: FrameProps & { id: string }): ReactElement {
  const [uri, setUri] = useState<string>()
  useEffect(() => {
    void stagedUri(id).then(setUri)
  }, [id])
  return (
    <View className={cn('overflow-hidden bg-surface', className)} style={style}>
      {!!uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          accessible={!!label}
          contentFit={fit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}
