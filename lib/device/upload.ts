import { File, UploadType } from 'expo-file-system'

import type { Reply } from '@/lib/api/transport'

export interface DeviceFile {
  uri: string
  mimeType: string
}

export interface Upload {
  url: string
  headers: Record<string, string>
  /** Text fields beside the file. */
  fields?: Record<string, string>
  signal: AbortSignal
  onProgress: (fraction: number) => void
}

export const uploadFile = (
  { uri, mimeType }: DeviceFile,
  { url, headers, fields, signal, onProgress }: Upload
): Promise<Reply> =>
  new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType,
    parameters: fields,
    // A background session would wait for the network silently, instead of offering Retry.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes)
  })
