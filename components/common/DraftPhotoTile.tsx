import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useAction } from '@/hooks/common/useAction'
import { useAppSelector } from '@/hooks/common/useAppSelector'
import { useOnline } from '@/hooks/common/useOnline'
import type { PhotoDraft } from '@/hooks/common/usePhotoDraft'
import type { DraftPhoto } from '@/lib/photos/photoDraft'
import { cn } from '@/utils/classes'

import { Badge } from './Badge'
import { Icon, type IconName } from './Icon'
import { LocalPhoto, Photo } from './Photo'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface CornerProps {
  icon: IconName
  label: string
  onPress: () => void
  className: string
}

const CornerButton = ({ icon, label, onPress, className }: CornerProps): ReactElement => (
  <Touchable aria-label={label} onPress={onPress} className={cn('absolute p-1.5', className)}>
    <View className="h-7 w-7 items-center justify-center rounded-full bg-night/70">
      <Icon name={icon} size={16} color="white" />
    </View>
  </Touchable>
)

interface Props {
  draft: PhotoDraft
  photo: DraftPhoto
  index: number
  reorderable: boolean
}

export function DraftPhotoTile({ draft, photo, index, reorderable }: Props): ReactElement {
  const sent = useAppSelector((state) => state.uploads[photo.id])
  const retry = useAction(() => draft.retry(photo))
  const online = useOnline()
  const unsent = sent === undefined && !photo.uploaded
  const name = `photo ${index + 1}`
  const frame = { label: `Photo ${index + 1}`, className: 'absolute inset-0' }
  const percent = Math.round((sent ?? 0) * 100)

  return (
    <View className="flex-1 overflow-hidden rounded-xl">
      {photo.local ? (
        <LocalPhoto id={photo.id} {...frame} />
      ) : (
        <Photo photo={photo.uploaded} {...frame} />
      )}
      {sent !== undefined && (
        <View
          role="progressbar"
          aria-label={`Uploading ${name}`}
          aria-valuenow={percent}
          className="absolute inset-0 justify-center bg-night/40 px-3">
          <View className="h-1.5 overflow-hidden rounded-full bg-white/40">
            <View className="h-full bg-white" style={{ width: `${percent}%` }} />
          </View>
        </View>
      )}
      {unsent && !online && (
        <Badge icon="cloud-offline" label="Saved" className="absolute left-1.5 top-2" />
      )}
      {unsent && online && (
        <Touchable
          aria-label={`Retry ${name}`}
          onPress={retry.run}
          className="absolute inset-0 items-center justify-center bg-night/70 pt-3">
          <Icon name="refresh" color="white" />
          <Text variant="label" className="text-white">
            Retry
          </Text>
        </Touchable>
      )}
      <CornerButton
        icon="close"
        label={`Remove ${name}`}
        onPress={() => draft.remove(photo.id)}
        className="right-0 top-0 items-end"
      />
      {reorderable && index === 0 && (
        <Badge label="Cover" className="absolute bottom-1.5 left-1.5" />
      )}
      {reorderable && index > 0 && (
        <CornerButton
          icon="arrow-back"
          label={`Move ${name} earlier`}
          onPress={() => draft.move(photo.id, index - 1)}
          className="bottom-0 left-0 justify-end"
        />
      )}
      {reorderable && index > 1 && (
        <CornerButton
          icon="star"
          label={`Make ${name} the cover`}
          onPress={() => draft.move(photo.id, 0)}
          className="bottom-0 right-0 items-end justify-end"
        />
      )}
    </View>
  )
}
