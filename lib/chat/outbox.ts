import uniqBy from 'lodash/uniqBy'

import type { Message, OutgoingMessage } from '@/contract/chat'
import { SECOND } from '@/contract/time'
import { isApiError, messageOf, statusOf } from '@/lib/api/errors'
import type { DraftPhoto } from '@/lib/photos/photoDraft'

const PAUSES = [1, 2, 4, 8, 15].map((seconds) => seconds * SECOND)

/** A server that keeps failing on one message is reported after this many tries. */
const TRIES_ON_SERVER_FAULT = 4

export interface Queued {
  clientId: string
  conversationId: string
  body: string
  photo?: DraftPhoto
  /** The photo's url, once this queue has uploaded it. */
  imageUrl?: string
  /** Why it was not sent. It then waits for Retry, and so do those behind it. */
  failure?: string
}

/** All that the outbox touches. `upload` and `send` reject with an `ApiError`. */
export interface OutboxPorts {
  load: () => Queued[]
  save: (queue: Queued[]) => void
  isConnected: () => boolean
  upload: (conversationId: string, photo: DraftPhoto) => Promise<string>
  send: (message: OutgoingMessage) => Promise<Message>
  onStored: (message: Message) => void
  onFailed: (entry: Queued) => void
  /** The entry has left the queue, so its photo's file is no longer needed. */
  onRemoved: (entry: Queued) => void
}

export interface Outbox {
  add: (entries: Queued[]) => void
  /** The server has this message, however that became known. */
  confirm: (clientId: string) => void
  retry: (clientId: string) => void
  discard: (clientId: string) => void
  /** There is a connection: try now, without finishing any pause. */
  wake: () => void
  /** Leaves the queue as it is, and ignores every answer still to come. */
  stop: () => void
}

/** How long to wait before the next try, or null when only the sender can put it right. */
function pauseAfter(error: unknown, tries: number, faults: number): number | null {
  if (!isApiError(error)) return null
  if (error.retryAfterSeconds) return error.retryAfterSeconds * SECOND
  const willPass =
    error.status === 0 ||
    // The queue outlasts a sign-in that ends by itself.
    error.status === 401 ||
    (error.status >= 500 && faults < TRIES_ON_SERVER_FAULT)
  return willPass ? (PAUSES[Math.min(tries, PAUSES.length) - 1] ?? null) : null
}

/**
 * Sends each conversation's messages one at a time, in the order written. A message leaves the saved
 * queue only when the server is known to have it; its client id makes sending it twice harmless.
 */
export function createOutbox(ports: OutboxPorts): Outbox {
  const inFlight = new Set<string>()
  const paused = new Map<string, ReturnType<typeof setTimeout>>()
  const setbacks = new Map<string, { tries: number; faults: number }>()
  let stopped = false

  const find = (clientId: string): Queued | undefined =>
    stopped ? undefined : ports.load().find((entry) => entry.clientId === clientId)

  function change(clientId: string, fields: Partial<Queued>): void {
    if (!find(clientId)) return
    ports.save(
      ports.load().map((each) => (each.clientId === clientId ? { ...each, ...fields } : each))
    )
  }

  function remove(clientId: string): void {
    const entry = find(clientId)
    if (!entry) return
    setbacks.delete(clientId)
    ports.save(ports.load().filter((each) => each !== entry))
    ports.onRemoved(entry)
    advance()
  }

  function recover(clientId: string, error: unknown): void {
    const entry = find(clientId)
    if (!entry) return
    const { tries = 0, faults = 0 } = setbacks.get(clientId) ?? {}
    const setback = { tries: tries + 1, faults: faults + Number((statusOf(error) ?? 0) >= 500) }
    const pause = pauseAfter(error, setback.tries, setback.faults)
    if (pause === null) {
      const failure = messageOf(error)
      setbacks.delete(clientId)
      change(clientId, { failure })
      return ports.onFailed({ ...entry, failure })
    }
    setbacks.set(clientId, setback)
    const resume = (): void => {
      paused.delete(clientId)
      advance()
    }
    paused.set(clientId, setTimeout(resume, pause))
  }

  async function attempt({
    clientId,
    conversationId,
    body,
    photo,
    imageUrl
  }: Queued): Promise<void> {
    inFlight.add(clientId)
    try {
      if (photo && !imageUrl) {
        imageUrl = await ports.upload(conversationId, photo)
        change(clientId, { imageUrl })
      }
      if (!find(clientId)) return
      const stored = await ports.send({ conversationId, clientId, body, imageUrl })
      if (!stopped) ports.onStored(stored)
      remove(clientId)
    } catch (error) {
      recover(clientId, error)
    } finally {
      inFlight.delete(clientId)
    }
  }

  function advance(): void {
    if (stopped || !ports.isConnected()) return
    for (const first of uniqBy(ports.load(), 'conversationId')) {
      const isBusy = inFlight.has(first.clientId) || paused.has(first.clientId)
      if (!isBusy && !first.failure) void attempt(first)
    }
  }

  function endPauses(): void {
    paused.forEach((timer) => clearTimeout(timer))
    paused.clear()
  }

  return {
    add(entries) {
      ports.save([...ports.load(), ...entries])
      advance()
    },
    confirm: remove,
    discard: remove,
    retry(clientId) {
      // The server may have cleared the upload away, so the photo goes up again.
      const photo = find(clientId)?.photo
      change(clientId, {
        failure: undefined,
        imageUrl: undefined,
        photo: photo && { ...photo, uploaded: undefined }
      })
      advance()
    },
    wake() {
      endPauses()
      advance()
    },
    stop() {
      stopped = true
      endPauses()
    }
  }
}
