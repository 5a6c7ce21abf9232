import { clear, del, get, set } from 'idb-keyval'
import memoize from 'lodash/memoize'

import type { Reply } from '@/lib/api/transport'

import type { Upload } from './stagedFiles'

async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}

const stagedBlob = async (id: string): Promise<Blob> => (await get<Blob>(id)) ?? new Blob()

export const sizeOfFile = async (uri: string): Promise<number> => (await blobAt(uri)).size

export const stageFile = async (id: string, uri: string): Promise<void> =>
  set(id, await blobAt(uri))

export const stagedUri = memoize(async (id: string): Promise<string> =>
  URL.createObjectURL(await stagedBlob(id))
)

/** Only XMLHttpRequest reports the progress of an upload. */
export async function uploadStagedFile(
  id: string,
  { url, headers, signal, onProgress }: Upload
): Promise<Reply> {
  const form = new FormData()
  form.append('file', await stagedBlob(id), 'photo.jpg')
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.open('POST', url)
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total)
    request.onload = () => resolve({ status: request.status, body: request.responseText })
    request.onerror = request.onabort = reject
    signal.addEventListener('abort', () => request.abort())
    request.send(form)
  })
}

export const deleteStagedFile = (id: string): Promise<void> => del(id)

export const eraseStagedFiles = (): Promise<void> => clear()
