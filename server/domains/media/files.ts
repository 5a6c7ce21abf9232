import { randomUUID } from 'node:crypto'

import { after, MINUTE } from '@/contract/time'

import { afterCommit, type Context } from '../../context'
import { ApiError } from '../../errors'
import { cancelUnstarted, isScheduled, job, schedule, scheduleEach, type Job } from '../../jobs/job'
import type { PreparedImage } from './images'

const SIZES = ['full', 'thumb'] as const
export const PHOTOS_A_BATCH = 10
/** Far longer than storing a photo and writing its row may take. */
const UNKEPT_FILE_LIFE = 10 * MINUTE

export type PhotoSize = (typeof SIZES)[number]
export const fileKey = (id: string, size: PhotoSize): string => `${id}-${size}.jpg`

/** Unlike `Promise.all`, leaves no call running when it fails. */
async function allFinished(calls: Promise<void>[]): Promise<void> {
  await Promise.allSettled(calls)
  await Promise.all(calls)
}

function storageUnavailable(ctx: Context, error: unknown): never {
  ctx.log.error({ err: error }, 'The photo store failed')
  const message = 'Photos are not available just now. Try again in a moment.'
  throw new ApiError(503, 'storage_unavailable', message, { retryAfterSeconds: 5 })
}

export const readFile = (ctx: Context, id: string, size: PhotoSize): Promise<Buffer | null> =>
  ctx.storage.get(fileKey(id, size)).catch((error) => storageUnavailable(ctx, error))

/** A long list becomes a job for each batch, so a failure or a restart repeats only one batch. */
export const removeFiles: Job<{ ids: string[] }> = job(
  'media.remove-files',
  async (ctx, { ids }) => {
    if (ids.length <= PHOTOS_A_BATCH) {
      const keys = ids.flatMap((id) => SIZES.map((size) => fileKey(id, size)))
      return allFinished(keys.map((key) => ctx.storage.remove(key)))
    }
    const batches = []
    for (let start = 0; start < ids.length; start += PHOTOS_A_BATCH) {
      batches.push({ ids: ids.slice(start, start + PHOTOS_A_BATCH) })
    }
    await scheduleEach(ctx, removeFiles, batches)
  },
  { callsOut: 'storage' }
)

export interface NewFiles {
  id: string
  /** Call it in the transaction that writes the photo's row. */
  keep(tx: Context): Promise<void>
}

/** A commit whose answer was lost may have kept the files, and only the database knows. */
async function removeUnlessKept(ctx: Context, id: string): Promise<void> {
  if (await isScheduled(ctx, removeFiles, id)) await schedule(ctx, removeFiles, { ids: [id] })
}

/**
 * Stores a photo's files, and removes them again unless `use` keeps them. Their removal is scheduled
 * before they are written, which covers a server that dies and a write that lands after its timeout.
 */
export async function withNewFiles<Result>(
  ctx: Context,
  image: PreparedImage,
  use: (files: NewFiles) => Promise<Result>
): Promise<Result> {
  const id = randomUUID()
  let isKept = false
  async function keep(tx: Context): Promise<void> {
    if (!(await cancelUnstarted(tx, removeFiles, id))) {
      storageUnavailable(tx, new Error('Storing a photo outlasted its clean-up'))
    }
    afterCommit(tx, () => (isKept = true))
  }

  const at = after(ctx.clock.now(), UNKEPT_FILE_LIFE)
  await schedule(ctx, removeFiles, { ids: [id] }, { at, key: id })
  try {
    await allFinished(SIZES.map((size) => ctx.storage.put(fileKey(id, size), image[size]))).catch(
      (error) => storageUnavailable(ctx, error)
    )
    return await use({ id, keep })
  } finally {
    // If the database fails here too, the removal scheduled above still comes.
    if (!isKept) await removeUnlessKept(ctx, id).catch(() => {})
  }
}
