import type { Reply } from '@/lib/api/transport'

import type { DeviceFile, Upload } from './upload'

export async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}

/** Only XMLHttpRequest reports the progress of an upload. */
export async function uploadFile(
  { uri }: DeviceFile,
  { url, headers, fields = {}, signal, onProgress }: Upload
): Promise<Reply> {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) form.append(name, value)
  form.append('file', await blobAt(uri), 'file')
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
