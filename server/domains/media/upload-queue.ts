import fastq from 'fastq'

import { MAX_PHOTO_BYTES, MAX_UPLOADS_AT_ONCE } from '@/contract/media'

import { ApiError, tooMany } from '../../errors'
import { prepareImage, measureImage, type PreparedImage } from './images'

// These bound one process's memory and threads, so they are counted here and not in the database.

/** Node has four threads for images, files and name look-ups together. */
const IMAGES_AT_ONCE = 3
/** Decoding may take 8 bytes a pixel. The app sends at most 2.6 million. */
const LARGE_PIXELS = 4e6
/** Twice what one person can send at once. */
const MAX_WAITING_BYTES = 2 * MAX_UPLOADS_AT_ONCE * MAX_PHOTO_BYTES
/** A tiny file still takes a turn, and may grow when it is encoded. */
const LEAST_COUNTED_BYTES = MAX_PHOTO_BYTES / 8
const RETRY_SECONDS = 5

type Turns = <Result>(work: () => Promise<Result>) => Promise<Result>

function takingTurns(atOnce: number): Turns {
  const queue = fastq.promise((work: () => Promise<unknown>) => work(), atOnce)
  return (work) => queue.push(work) as ReturnType<typeof work>
}

const inAll = takingTurns(IMAGES_AT_ONCE)
const amongLarge = takingTurns(1)
const people = new Map<string, { uploads: number; inTurn: Turns }>()
let waitingBytes = 0

export interface Upload {
  userId: string
  receive(): Promise<Buffer>
  isAbandoned(): boolean
}

async function prepare(upload: Upload, bytes: Buffer): Promise<PreparedImage> {
  if (upload.isAbandoned()) throw new ApiError(400, 'abandoned', 'The upload was called off')
  const encode = (): Promise<PreparedImage> => inAll(() => prepareImage(bytes))
  const pixels = await inAll(() => measureImage(bytes))
  return pixels > LARGE_PIXELS ? amongLarge(encode) : encode()
}

async function whileHolding<Result>(bytes: Buffer, work: () => Promise<Result>): Promise<Result> {
  const counted = Math.max(bytes.length, LEAST_COUNTED_BYTES)
  if (waitingBytes + counted > MAX_WAITING_BYTES) {
    const message = 'The server is busy with other photos. Try again in a moment.'
    throw new ApiError(503, 'unavailable', message, { retryAfterSeconds: RETRY_SECONDS })
  }
  waitingBytes += counted
  return work().finally(() => (waitingBytes -= counted))
}

/**
 * Receives a photo and prepares it in its turn. A person has one photo in the shared line at a time,
 * so people take turns however many each has sent.
 */
export async function withPreparedImage<Result>(
  upload: Upload,
  use: (image: PreparedImage) => Promise<Result>
): Promise<Result> {
  const person = people.get(upload.userId) ?? { uploads: 0, inTurn: takingTurns(1) }
  if (person.uploads >= MAX_UPLOADS_AT_ONCE) {
    throw tooMany('Your other photos are still uploading. Try again in a moment.', RETRY_SECONDS)
  }
  people.set(upload.userId, person)
  person.uploads++
  try {
    const bytes = await upload.receive()
    return await whileHolding(bytes, () => person.inTurn(() => prepare(upload, bytes)).then(use))
  } finally {
    if (--person.uploads === 0) people.delete(upload.userId)
  }
}
