import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { PhotoDraft } from '@/hooks/common/usePhotoDraft'

import { Button, ButtonRow } from './Button'
import { DraftPhotoTiles } from './DraftPhotoTiles'
import { Field, type FieldProps } from './Field'

interface Props extends FieldProps {
  draft: PhotoDraft
  /** Marks the first photo as the cover, and lets the others move. */
  reorderable?: boolean
}

export function PhotoPicker({ draft, reorderable = false, ...field }: Props): ReactElement {
  const { photos, preparing, max } = draft
  const count = photos.length + preparing
  return (
    <Field hint={count > 0 ? `${count} of ${max}` : `Up to ${max}`} {...field}>
      {count > 0 && (
        <View className="-mx-1 flex-row flex-wrap">
          <DraftPhotoTiles
            draft={draft}
            reorderable={reorderable}
            className="aspect-square w-1/3 p-1"
          />
        </View>
      )}
      {!draft.isFull && (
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
