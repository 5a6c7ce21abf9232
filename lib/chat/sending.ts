import { randomUUID } from 'expo-crypto'

import { chatLink } from '@/contract/chat'
import { isBlank } from '@/contract/typed'
import { deleteStagedFile } from '@/lib/device/stagedFiles'
import { currentLink, openLink } from '@/lib/navigation'
import { isOnline } from '@/lib/offline/connectivity'
import { discardDraft, readDraft, saveDraft } from '@/lib/offline/drafts'
import {
  clearDraft,
  uploadDraftPhoto,
  type DraftPhoto,
  type PhotoSlot
} from '@/lib/photos/photoDraft'
import { createSignal } from '@/lib/signal'
import { store } from '@/lib/store'
import { toast } from '@/lib/toast'

import { deliverMessage } from './delivery'
import { createOutbox, type Outbox, type OutboxPorts, type Queued } from './outbox'
import { receive } from './threads'

export const QUEUE_KEY = 'chat:queue'
export const MAX_PHOTOS_AT_ONCE = 5

export const messageQueued = createSignal()

export const composerKey = (conversationId: string): string => `chat:${conversationId}`

const composerSlot = (conversationId: string): PhotoSlot => ({
  key: composerKey(conversationId),
  max: MAX_PHOTOS_AT_ONCE,
  existing: []
})

export function clearComposer(conversationId: string): void {
  discardDraft(composerKey(conversationId))
  clearDraft(composerSlot(conversationId))
}

function announceUnsent({ conversationId, failure }: Queued): void {
  const link = chatLink(conversationId)
  if (currentLink() === link) return
  toast.error('A message was not sent', {
    body: failure,
    action: { label: 'Open', onPress: () => openLink(link) }
  })
}

const ports: OutboxPorts = {
  load: () => readDraft<Queued[]>(QUEUE_KEY, store) ?? [],
  save: (queue) => saveDraft(QUEUE_KEY, queue, store),
  isConnected: isOnline,
  // Through the composer's slot, so that an upload it has begun is joined and not repeated.
  upload: async (id, photo) => (await uploadDraftPhoto(composerSlot(id), photo)).url,
  send: deliverMessage,
  onStored: receive,
  onFailed: announceUnsent,
  onRemoved: ({ photo }) => void (photo && deleteStagedFile(photo.id))
}

let current = createOutbox(ports)

export const outbox = (): Outbox => current

/** Answers still on their way to the person who signed out must not touch the next one's queue. */
export function replaceOutbox(): void {
  current.stop()
  current = createOutbox(ports)
}

/** Each photo is a message of its own, and the text goes with the last. */
export function sendMessage(conversationId: string, text: string, photos: DraftPhoto[]): void {
  const body = isBlank(text) ? '' : text.trim()
  if (!body && photos.length === 0) return
  const parts = photos.length > 0 ? photos : [undefined]
  current.add(
    parts.map((photo, index) => ({
      clientId: randomUUID(),
      conversationId,
      body: index === parts.length - 1 ? body : '',
      photo
    }))
  )
  messageQueued.emit()
}
