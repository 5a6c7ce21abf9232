import times from 'lodash/times'
import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { colors } from '@/constants/theme'
import type { PhotoDraft } from '@/hooks/common/usePhotoDraft'

import { DraftPhotoTile } from './DraftPhotoTile'

interface Props {
  draft: PhotoDraft
  reorderable?: boolean
  /** Gives each tile its size. */
  className: string
}

/** A tile for each photo of a draft, and then one for each that is still being prepared. */
export const DraftPhotoTiles = ({ draft, reorderable = false, className }: Props): ReactElement => (
  <>
    {draft.photos.map((photo, index) => (
      <View key={photo.id} className={className}>
        <DraftPhotoTile draft={draft} photo={photo} index={index} reorderable={reorderable} />
      </View>
    ))}
    {times(draft.preparing, (index) => (
      <View key={index} className={className}>
        <ActivityIndicator
          aria-label={`Preparing photo ${draft.photos.length + index + 1}`}
          color={colors.ink}
          className="flex-1 rounded-xl bg-surface"
        />
      </View>
    ))}
  </>
)
