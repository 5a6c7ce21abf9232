import { nanoid } from '@reduxjs/toolkit'
import { ImageManipulator } from 'expo-image-manipulator'

import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE, uploadPhoto, type Photo } from '@/contract/media'
import { account } from '@/lib/api/call'
import { upload } from '@/lib/api/upload'
import { decodableUri, protectTransparency } from '@/lib/device/pickedImages'
import { sizeOfFile, stagedUri, stageFile } from '@/lib/device/stagedFiles'
import { inFront } from '@/lib/links/front'

import { LINK_PHOTO_PREFIX } from './stagedIds'
import { uploadEnded, uploadProgressed } from './uploadsSlice'

const QUALITIES = [0.8, 0.6, 0.4, 0.2]

/** A compressed photo in a file on this device. */
export interface StagedPhoto {
  id: string
  width: number
  height: number
}

/** Turns any picked image into an upright photo that the server will take, and keeps it in a file. */
export async function stagePhoto(uri: string): Promise<StagedPhoto> {
  const context = ImageManipulator.manipulate(await decodableUri(uri))
  // Decoding applies the EXIF orientation, so only this image knows which side is the longer.
  const original = await context.renderAsync()
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(original.width, original.height))
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale))
  const size = { width: scaled(original.width), height: scaled(original.height) }
  if (scale < 1) context.resize(size)
  const format = protectTransparency(uri, context, size)
  original.release()
  const image = await context.renderAsync()
  try {
    for (const compress of QUALITIES) {
      const saved = await image.saveAsync({ format, compress })
      if ((await sizeOfFile(saved.uri)) > MAX_PHOTO_BYTES) continue
      const id = (inFront().caller === account ? '' : LINK_PHOTO_PREFIX) + nanoid()
      await stageFile(id, saved.uri)
      return { id, width: saved.width, height: saved.height }
    }
    throw new Error('The photo cannot be made small enough')
  } finally {
    image.release()
    context.release()
  }
}

/** Uploads a staged photo and leaves its file in place. Rejects with an `ApiError`. */
export async function uploadStaged(id: string): Promise<Photo> {
  const { store, caller } = inFront()
  const onProgress = (fraction: number): void => {
    store.dispatch(uploadProgressed({ id, fraction }))
  }
  onProgress(0)
  try {
    const file = { uri: await stagedUri(id), mimeType: 'image/jpeg' }
    return await upload(uploadPhoto, undefined, { file, onProgress, caller })
  } finally {
    store.dispatch(uploadEnded(id))
  }
}
