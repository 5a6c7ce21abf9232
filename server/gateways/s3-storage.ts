import { AwsClient } from 'aws4fetch'

import { SECOND } from '@/contract/time'

import type { Storage } from './storage'

const TIMEOUT = 10 * SECOND

export interface Bucket {
  /** Objects go directly under this address. */
  url: string
  accessKeyId: string
  secretAccessKey: string
  /** Without it, the one that the address names, or else us-east-1. */
  region?: string
}

export function s3Storage({ url, ...credentials }: Bucket): Storage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 })

  /** Null when there is no such object. A missing bucket is a 404 too, and must not pass as one. */
  async function call(method: string, key: string, body?: Buffer): Promise<Buffer | null> {
    const signal = AbortSignal.timeout(TIMEOUT)
    const response = await client.fetch(`${url}/${key}`, { method, body, signal })
    const bytes = Buffer.from(await response.arrayBuffer())
    if (response.ok) return bytes
    const reason = /<Code>(\w+)</.exec(bytes.toString())?.[1]
    if (reason === 'NoSuchKey') return null
    throw new Error(`The photo bucket answered ${response.status} ${reason ?? ''} to a ${method}`)
  }

  return {
    put: async (key, bytes) => void (await call('PUT', key, bytes)),
    get: (key) => call('GET', key),
    remove: async (key) => void (await call('DELETE', key))
  }
}
