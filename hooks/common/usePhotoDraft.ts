import noop from 'lodash/noop'
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react'

import type { Photo } from '@/contract/media'
import {
  clearDraft,
  clearSentPhotos,
  countPreparing,
  photoDraftKey,
  photosIn,
  pickIntoDraft,
  preparingChanged,
  removeFromDraft,
  setPhotos,
  takeDraft,
  uploadDraft,
  uploadDraftPhoto,
  type DraftPhoto,
  type PhotoSlot
} from '@/lib/photos/photoDraft'
import type { PhotoSource } from '@/lib/photos/picker'

import { useDraft } from './useDraft'
import { useOnline } from './useOnline'

export interface PhotoDraft {
  photos: DraftPhoto[]
  /** How many picked images are not among `photos` yet. */
  preparing: number
  max: number
  isFull: boolean
  add: (source: PhotoSource) => Promise<void>
  remove: (id: string) => void
  move: (id: string, toIndex: number) => void
  retry: (photo: DraftPhoto) => Promise<Photo>
  /** Finishes every upload and gives the urls in order. Rejects with an `ApiError`. */
  upload: () => Promise<string[]>
  /** Forgets the photos of the last `upload`, once the server has accepted their parent. */
  clearSent: () => void
  /** Forgets the whole draft and deletes its files. */
  clear: () => void
  /** Empties the draft and hands the photos over. The caller then deletes their files. */
  take: () => DraftPhoto[]
}

/** The photos of one form. They upload as they are added, and survive a restart. */
export function usePhotoDraft(
  key: string,
  { max, existing = [] }: { max: number; existing?: Photo[] }
): PhotoDraft {
  const slot: PhotoSlot = {
    key,
    max,
    existing: existing.map((photo) => ({
      id: photo.id,
      width: photo.width,
      height: photo.height,
      uploaded: photo
    }))
  }
  const [photos] = useDraft(photoDraftKey(key), slot.existing)
  const preparing = useSyncExternalStore(preparingChanged.listen, () => countPreparing(key))
  const sentIds = useRef<string[]>([])
  const online = useOnline()

  const resumeUploads = useEffectEvent(() => uploadDraft(slot).catch(noop))
  useEffect(() => {
    if (online) void resumeUploads()
  }, [online, key])

  return {
    photos,
    preparing,
    max,
    isFull: photos.length + preparing >= max,
    add: (source) => pickIntoDraft(slot, source),
    remove: (id) => removeFromDraft(slot, id),
    move(id, toIndex) {
      const reordered = [...photosIn(slot)]
      const from = reordered.findIndex((photo) => photo.id === id)
      reordered.splice(toIndex, 0, ...reordered.splice(from, 1))
      setPhotos(slot, reordered)
    },
    retry: (photo) => uploadDraftPhoto(slot, photo),
    async upload() {
      const sent = await uploadDraft(slot)
      sentIds.current = sent.map(({ id }) => id)
      return sent.map(({ url }) => url)
    },
    clearSent: () => clearSentPhotos(slot, sentIds.current),
    clear: () => clearDraft(slot),
    take: () => takeDraft(slot)
  }
}
