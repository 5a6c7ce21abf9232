import isEqual from 'lodash/isEqual'
import map from 'lodash/map'
import { useEffect, useRef } from 'react'

import type { Photo } from '@/contract/media'
import { useDraft } from '@/hooks/common/useDraft'
import { discardDraft, readDraft, saveDraft } from '@/lib/offline/drafts'
import { photoDraftKey, type DraftPhoto } from '@/lib/photos/photoDraft'

/** What the draft added, removed and moved, on top of the photos as they are saved now. */
export function rebasePhotos(
  draft: DraftPhoto[],
  startedFrom: string[],
  saved: Photo[]
): DraftPhoto[] {
  const savedIds = map(saved, 'id')
  const kept = draft.filter(({ id, local }) => local || savedIds.includes(id))
  const inDraft = kept.map(({ id, uploaded }) => uploaded?.id ?? id)
  const addedSince = saved
    .filter(({ id }) => !startedFrom.includes(id) && !inDraft.includes(id))
    .map((photo) => ({ id: photo.id, width: photo.width, height: photo.height, uploaded: photo }))
  return [...kept, ...addedSince]
}

/** Keeps a draft of a listing's photos from undoing a later save of them. */
export function useSavedPhotosFollowed(draftKey: string, saved: Photo[] | undefined): void {
  const photosKey = photoDraftKey(draftKey)
  const [draft] = useDraft<DraftPhoto[] | null>(photosKey, null)
  const hasDraft = draft !== null
  const wasWithoutDraft = useRef(false)

  useEffect(() => {
    const startKey = `saved-photos:${draftKey}`
    const photos = readDraft<DraftPhoto[]>(photosKey)
    wasWithoutDraft.current ||= !photos
    if (!saved || !photos) return discardDraft(startKey)
    const savedIds = map(saved, 'id')
    // An older draft that does not say what it started from removes nothing.
    const startedFrom = readDraft<string[]>(startKey) ?? (wasWithoutDraft.current ? savedIds : [])
    const rebased = rebasePhotos(photos, startedFrom, saved)
    if (!isEqual(rebased, photos)) saveDraft(photosKey, rebased)
    saveDraft(startKey, savedIds)
  }, [draftKey, photosKey, saved, hasDraft])
}
