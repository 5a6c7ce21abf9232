import fastq from 'fastq'

import { MAX_PHOTO_BYTES, MAX_UPLOADS_AT_ONCE } from '@/contract/media'

import { ApiError, tooMany } from '../../errors'
import { prepareImage, measureImage, type PreparedImage } from './images'

// These bound one process's memory and threads, so they are counted here and not in the database.

/** Node has four threads for images, files and name look-ups together. */
const IMAGES_AT_ONCE = 3
/** Decoding may take 8 bytes a pixel. The app sends at most 2.6 million. */
const LARGE_PIXELS = 4e6
const MEGABYTE = 2 ** 20
const MAX_HELD_BYTES = 192 * MEGABYTE
/** The last third is kept for people who hold no more than a listing's photos from the app. */
const MAX_HELD_FOR_HEAVY_SENDERS = 128 * MEGABYTE
const HEAVY_SENDER_BYTES = 16 * MEGABYTE
/** A tiny file still takes a turn, and may grow when it is encoded. */
const LEAST_COUNTED_BYTES = MAX_PHOTO_BYTES / 8
const RETRY_SECONDS = 5

type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>

function queueOf(atOnce: number): Queue {
  const queue = fastq.promise((work: () => Promise<unknown>) => work(), atOnce)
  return (work) => queue.push(work) as ReturnType<typeof work>
}

interface Sender {
  uploads: number
  bytes: number
  ownQueue: Queue
}

const sharedQueue = queueOf(IMAGES_AT_ONCE)
const largeImageQueue = queueOf(1)
const senders = new Map<string, Sender>()
let heldBytes = 0

export interface Upload {
  userId: string
  /** The request's length, where it states one. */
  length?: number
  receive(): Promise<Buffer>
  isAbandoned(): boolean
}

async function prepare(upload: Upload, bytes: Buffer): Promise<PreparedImage> {
  const unlessAbandoned: Queue = (work) =>
    sharedQueue(async () => {
      if (upload.isAbandoned()) throw new ApiError(400, 'abandoned', 'The upload was called off')
      return work()
    })
  const encode = (): Promise<PreparedImage> => unlessAbandoned(() => prepareImage(bytes))
  const pixels = await unlessAbandoned(() => measureImage(bytes))
  return pixels > LARGE_PIXELS ? largeImageQueue(encode) : encode()
}

function requireCapacity(sender: Sender, bytes: number): void {
  if (sender.uploads >= MAX_UPLOADS_AT_ONCE) {
    throw tooMany('Your other photos are still uploading. Try again in a moment.', RETRY_SECONDS)
  }
  const isHeavy = sender.bytes + bytes > HEAVY_SENDER_BYTES
  if (heldBytes + bytes > (isHeavy ? MAX_HELD_FOR_HEAVY_SENDERS : MAX_HELD_BYTES)) {
    const message = 'The server is busy with other photos. Try again in a moment.'
    throw new ApiError(503, 'unavailable', message, { retryAfterSeconds: RETRY_SECONDS })
  }
}

/**
 * Receives a photo and prepares it in its turn. A person has one photo in the shared line at a time,
 * so people take turns however many each has sent.
 */
export async function withPreparedImage<Result>(
  upload: Upload,
  use: (image: PreparedImage) => Promise<Result>
): Promise<Result> {
  const { userId, length = MAX_PHOTO_BYTES } = upload
  const sender = senders.get(userId) ?? { uploads: 0, bytes: 0, ownQueue: queueOf(1) }
  const counted = Math.min(Math.max(length, LEAST_COUNTED_BYTES), MAX_PHOTO_BYTES)
  function count(change: 1 | -1): void {
    sender.uploads += change
    sender.bytes += change * counted
    heldBytes += change * counted
    if (sender.uploads) senders.set(userId, sender)
    else senders.delete(userId)
  }

  requireCapacity(sender, counted)
  count(1)
  try {
    const bytes = await upload.receive()
    return await use(await sender.ownQueue(() => prepare(upload, bytes)))
  } finally {
    count(-1)
  }
}
