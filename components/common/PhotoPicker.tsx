import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { PhotoDraft } from '@/hooks/common/usePhotoDraft'

import { Button, ButtonRow } from './Button'
import { DraftPhotoTile } from './DraftPhotoTile'
import { Field, type FieldProps } from './Field'

interface Props extends FieldProps {
  draft: PhotoDraft
  /** Marks the first photo as the cover, and lets the others move. */
  reorderable?: boolean
}

export function PhotoPicker({ draft, reorderable = false, ...field }: Props): ReactElement {
  const { photos, max } = draft
  return (
    <Field hint={photos.length > 0 ? `${photos.length} of ${max}` : `Up to ${max}`} {...field}>
      {photos.length > 0 && (
        <View className="-mx-1 flex-row flex-wrap">
          {photos.map((photo, index) => (
            <View key={photo.id} className="aspect-square w-1/3 p-1">
              <DraftPhotoTile draft={draft} photo={photo} index={index} reorderable={reorderable} />
            </View>
          ))}
        </View>
      )}
      {photos.length < max && (
        <ButtonRow>
          <Button
            small
            variant="soft"
            icon="camera-outline"
            label="Take photo"
            onPress={() => draft.add('camera')}
            className="min-h-12 gap-1.5 px-1"
          />
          <Button
            small
            variant="soft"
            icon="images-outline"
            label="Choose photos"
            onPress={() => draft.add('library')}
            className="min-h-12 gap-1.5 px-1"
          />
        </ButtonRow>
      )}
    </Field>
  )
}
