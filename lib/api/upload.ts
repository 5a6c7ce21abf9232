import debounce from 'lodash/debounce'

import type { Endpoint, ResponseOf } from '@/contract/endpoint'
import { SECOND } from '@/contract/time'
import { uploadFile, type DeviceFile, type Upload } from '@/lib/device/upload'
import { isOnline } from '@/lib/offline/connectivity'

import { account, type Caller } from './call'
import { NO_CONNECTION } from './errors'
import { readReply, toRequest, type ArgsOf } from './transport'

const STALL_TIMEOUT = 30 * SECOND

export interface Sending extends Pick<Upload, 'fields' | 'onProgress'> {
  file: DeviceFile
  headers?: Upload['headers']
  caller?: Caller
}

/** A call that takes a file. Rejects with an `ApiError`. */
export async function upload<E extends Endpoint & { uploads: true }>(
  endpoint: E,
  args: ArgsOf<E>,
  { file, fields, headers, onProgress, caller = account }: Sending
): Promise<ResponseOf<E>> {
  if (!isOnline()) throw NO_CONNECTION
  const abort = new AbortController()
  const giveUpIfStalled = debounce(() => abort.abort(), STALL_TIMEOUT)
  giveUpIfStalled()
  try {
    return await caller.withAuthorization(async (signed) => {
      const reply = await uploadFile(file, {
        url: toRequest(endpoint, args).url,
        headers: { ...headers, ...signed },
        fields,
        signal: abort.signal,
        onProgress(fraction) {
          giveUpIfStalled()
          onProgress(fraction)
        }
      }).catch(() => Promise.reject(NO_CONNECTION))
      return readReply(reply) as ResponseOf<E>
    })
  } finally {
    giveUpIfStalled.cancel()
  }
}
