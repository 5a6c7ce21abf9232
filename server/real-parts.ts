import { randomUUID } from 'node:crypto'
import { join, resolve } from 'node:path'

import { domains } from './domains'
import { realAlertSender } from './gateways/alert-sender'
import { realCodeSender } from './gateways/code-sender'
import { s3Storage } from './gateways/s3-storage'
import { folderStorage, type Storage } from './gateways/storage'
import type { RealSettings } from './settings'
import type { Parts } from './start'

const storageFrom = (settings: RealSettings): Storage =>
  'S3_URL' in settings
    ? s3Storage({
        url: settings.S3_URL,
        accessKeyId: settings.S3_ACCESS_KEY_ID,
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
        region: settings.S3_REGION
      })
    : folderStorage(join(resolve(settings.DATA_DIR), 'photos'))

/** So that a wrong key or folder stops the start, rather than someone's first upload. */
async function proveWritable(storage: Storage): Promise<void> {
  const key = randomUUID()
  try {
    await storage.put(key, Buffer.from('probe'))
    await storage.remove(key)
  } catch (error) {
    throw new Error(`Photos cannot be stored: ${(error as Error).message}`)
  }
}

/** All that makes a server a real one. */
export async function realParts(
  settings: RealSettings
): Promise<Pick<Parts, 'config' | 'storage' | 'codeSender' | 'alertSender' | 'domains'>> {
  const storage = storageFrom(settings)
  await proveWritable(storage)
  return {
    config: {
      demo: false,
      host: settings.HOST,
      port: settings.PORT,
      publicUrl: settings.PUBLIC_URL,
      signingSecret: settings.SIGNING_SECRET,
      razorpay: {
        apiUrl: settings.RAZORPAY_API_URL,
        keyId: settings.RAZORPAY_KEY_ID,
        keySecret: settings.RAZORPAY_KEY_SECRET,
        webhookSecret: settings.RAZORPAY_WEBHOOK_SECRET
      },
      trustedProxies: settings.TRUSTED_PROXIES === 'none' ? false : settings.TRUSTED_PROXIES,
      requestsAMinute: settings.REQUESTS_A_MINUTE,
      mapTileUrl: settings.MAP_TILE_URL ?? null,
      mapTileCredit: settings.MAP_TILE_CREDIT ?? null
    },
    storage,
    codeSender: realCodeSender(settings),
    alertSender: realAlertSender(settings),
    domains
  }
}
