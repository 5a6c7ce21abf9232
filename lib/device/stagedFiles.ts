import { Directory, File, Paths, UploadType } from 'expo-file-system'

import type { Reply } from '@/lib/api/transport'

export interface Upload {
  url: string
  headers: Record<string, string>
  signal: AbortSignal
  onProgress: (fraction: number) => void
}

// Not the cache folder, which the system may empty. iOS moves the folder when the app is updated,
// so drafts hold ids and never paths.
const folder = (): Directory => new Directory(Paths.document, 'staged-photos')
// The name only finds the file. Whatever reads it goes by its bytes, which may be WebP.
const fileOf = (id: string): File => new File(folder(), `${id}.jpg`)

export const sizeOfFile = async (uri: string): Promise<number> => new File(uri).size

export async function stageFile(id: string, uri: string): Promise<void> {
  folder().create({ idempotent: true })
  await new File(uri).move(fileOf(id))
}

export const stagedUri = async (id: string): Promise<string> => fileOf(id).uri

export const uploadStagedFile = (
  id: string,
  { url, headers, signal, onProgress }: Upload
): Promise<Reply> =>
  fileOf(id).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'image/jpeg',
    // A background session would wait for the network silently, instead of offering Retry.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes)
  })

export async function deleteStagedFile(id: string): Promise<void> {
  if (fileOf(id).exists) fileOf(id).delete()
}

export async function eraseStagedFiles(): Promise<void> {
  if (folder().exists) folder().delete()
}
