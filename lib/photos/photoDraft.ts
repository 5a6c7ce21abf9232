import noop from 'lodash/noop'
import omit from 'lodash/omit'
import partition from 'lodash/partition'

import type { Photo } from '@/contract/media'
import { HOUR } from '@/contract/time'
import { openSettings } from '@/lib/device/settings'
import { deleteStagedFile } from '@/lib/device/stagedFiles'
import { inFront } from '@/lib/links/front'
import { currentLink, openLink } from '@/lib/navigation'
import { discardDraft, readDraft, saveDraft } from '@/lib/offline/drafts'
import { createSignal } from '@/lib/signal'
import { toast } from '@/lib/toast'

import { interruptedImages, pickImages, type PhotoSource } from './picker'
import { stagePhoto, uploadStaged, type StagedPhoto } from './staging'

/** The server clears away uploads that nothing was attached to, so an old one is sent again. */
const UPLOAD_KEEPS = 12 * HOUR
export const OPEN_PICKER = 'open-picker'

export interface DraftPhoto extends StagedPhoto {
  /** The server's copy: a fresh upload, or a photo that the record already had. */
  uploaded?: Photo
  /** Absent on a photo that the record already had, which has no file on this device. */
  local?: true
  uploadedAt?: number
}

/** Where picked photos go. */
export interface PhotoSlot {
  key: string
  max: number
  /** The record's present photos, which the draft starts from. */
  existing: DraftPhoto[]
}

/** The picked images of one slot that are still being made into photos, one at a time. */
interface Preparation {
  left: number
  done: Promise<void>
}

const running = new Map<string, Promise<Photo>>()
const preparations = new Map<string, Preparation>()

export const preparingChanged = createSignal()
export const countPreparing = (key: string): number => preparations.get(key)?.left ?? 0

export const photoDraftKey = (key: string): string => `photos:${key}`

export const photosIn = ({ key, existing }: PhotoSlot): DraftPhoto[] =>
  readDraft<DraftPhoto[]>(photoDraftKey(key)) ?? existing

export const setPhotos = ({ key }: PhotoSlot, photos: DraftPhoto[]): void =>
  saveDraft(photoDraftKey(key), photos)

export async function uploadDraftPhoto(slot: PhotoSlot, photo: DraftPhoto): Promise<Photo> {
  const { id, uploaded, uploadedAt = Date.now() } = photo
  if (uploaded && Date.now() - uploadedAt < UPLOAD_KEEPS) return uploaded

  const upload = running.get(id) ?? uploadStaged(id).finally(() => running.delete(id))
  running.set(id, upload)
  const result = { uploaded: await upload, uploadedAt: Date.now() }
  const photos = photosIn(slot)
  if (photos.some((each) => each.id === id)) {
    setPhotos(
      slot,
      photos.map((each) => (each.id === id ? { ...each, ...result } : each))
    )
  }
  return result.uploaded
}

/** Waits for every photo to be on the server, and gives each one's id and url, in order. */
export async function uploadDraft(slot: PhotoSlot): Promise<{ id: string; url: string }[]> {
  while (countPreparing(slot.key) > 0) await preparations.get(slot.key)?.done
  return Promise.all(
    photosIn(slot).map(async (photo) => ({
      id: photo.id,
      url: (await uploadDraftPhoto(slot, photo)).url
    }))
  )
}

const roomIn = (slot: PhotoSlot): number =>
  Math.max(0, slot.max - photosIn(slot).length - countPreparing(slot.key))

const authorId = (): string | null => inFront().store.getState().session.userId

function addImages(slot: PhotoSlot, uris: string[]): Promise<void> {
  const room = roomIn(slot)
  if (uris.length > room) toast.info(`You can add up to ${slot.max} photos`)
  const preparation = preparations.get(slot.key) ?? { left: 0, done: Promise.resolve() }
  preparations.set(slot.key, preparation)
  const userId = authorId()
  const isStillWanted = (): boolean =>
    preparations.get(slot.key) === preparation && authorId() === userId

  for (const uri of uris.slice(0, room)) {
    preparation.left++
    preparation.done = preparation.done.then(async () => {
      const staged = isStillWanted() && (await stagePhoto(uri).catch(announceUnreadable))
      if (staged && isStillWanted()) addPhoto(slot, { ...staged, local: true })
      else if (staged) void deleteStagedFile(staged.id)
      preparation.left--
      preparingChanged.emit()
    })
  }
  preparingChanged.emit()
  return preparation.done
}

function addPhoto(slot: PhotoSlot, photo: DraftPhoto): void {
  setPhotos(slot, [...photosIn(slot), photo])
  // A failure shows on the photo's own tile, with Retry.
  uploadDraftPhoto(slot, photo).catch(noop)
}

const announceUnreadable = (): void =>
  toast.error('That file could not be read as a photo', { body: 'Try a JPEG or a PNG.' })

export async function pickIntoDraft(slot: PhotoSlot, source: PhotoSource): Promise<void> {
  const scope = inFront()
  saveDraft(OPEN_PICKER, { slot, link: currentLink() })
  const uris = await pickImages(source, roomIn(slot))
    .catch(announceUnreadable)
    .finally(() => saveDraft(OPEN_PICKER, undefined, scope.store))
  if (scope !== inFront()) return
  if (uris === 'denied') {
    return toast.error('The camera is switched off for this app', {
      body: 'Allow it in Settings, choose from your library, or go on without photos.',
      action: { label: 'Open Settings', onPress: openSettings }
    })
  }
  await addImages(slot, uris ?? [])
}

/** After Android closed the app behind the camera: reopens the form, with the photo in it. */
export async function resumeInterruptedPick(): Promise<void> {
  const interrupted = readDraft<{ slot: PhotoSlot; link: string | null }>(OPEN_PICKER)
  if (!interrupted) return
  discardDraft(OPEN_PICKER)
  const uris = await interruptedImages()
  if (uris.length > 0 && interrupted.link) openLink(interrupted.link)
  await addImages(interrupted.slot, uris)
}

export function removeFromDraft(slot: PhotoSlot, id: string): void {
  setPhotos(
    slot,
    photosIn(slot).filter((photo) => photo.id !== id)
  )
  void deleteStagedFile(id)
}

/** Empties the draft and hands its photos over, files and all. Any still being prepared is dropped. */
export function takeDraft(slot: PhotoSlot): DraftPhoto[] {
  const photos = photosIn(slot)
  discardDraft(photoDraftKey(slot.key))
  preparations.delete(slot.key)
  preparingChanged.emit()
  return photos
}

export const clearDraft = (slot: PhotoSlot): void =>
  takeDraft(slot).forEach(({ id }) => void deleteStagedFile(id))

/** Lets go of the photos that the server has accepted, and keeps any that were added since. */
export function clearSentPhotos(slot: PhotoSlot, sentIds: string[]): void {
  const [sent, added] = partition(photosIn(slot), ({ id }) => sentIds.includes(id))
  // The draft of a saved record lists all that it is to have, so there the sent ones stay.
  const saved =
    slot.existing.length > 0 ? sent.map((each) => omit(each, 'local', 'uploadedAt')) : []
  if (added.length + countPreparing(slot.key) > 0) setPhotos(slot, [...saved, ...added])
  else discardDraft(photoDraftKey(slot.key))
  sentIds.forEach((id) => void deleteStagedFile(id))
}
