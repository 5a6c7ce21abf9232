import { z } from 'zod'

import { alertSmsSettings, lengthFault, type AlertSmsSettings } from './gateways/sms/alert-settings'
import { reporting } from './gateways/sms/endpoint'
import { smsSettings, type SmsSettings } from './gateways/sms/settings'
import { required, secureUrl, urlWith, webUrl, wholeNumber, withoutEndSlash } from './setting-types'

/** What a demo reads too. */
const common = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  MAP_TILE_URL: secureUrl('')
    .regex(/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/, 'must contain {z}, {x} and {y}')
    .optional(),
  MAP_TILE_CREDIT: z.string().optional()
})

const postgresUrl = urlWith(['postgres://', 'postgresql://'], 'the PostgreSQL database')

export const databaseSettings = z.object({
  DATABASE_URL: postgresUrl,
  DATABASE_POOL_SIZE: wholeNumber(2, 500).default(16)
})

export const demoSettings = common.extend({
  DEMO_DATABASE_URL: postgresUrl.optional(),
  DATA_DIR: z.string().default('.data')
})

const real = common.extend({
  ...databaseSettings.shape,
  PUBLIC_URL: secureUrl('where people reach the server, such as https://rent.example')
    .refine((url) => URL.parse(url)?.pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin),
  SIGNING_SECRET: required('32 or more random characters, the same on every server').min(
    32,
    'must have at least 32 characters'
  ),
  RAZORPAY_KEY_ID: required('the API key’s id, from the Razorpay dashboard'),
  RAZORPAY_KEY_SECRET: required('the API key’s secret'),
  RAZORPAY_WEBHOOK_SECRET: required('the secret that you gave the Razorpay webhook'),
  RAZORPAY_API_URL: secureUrl('').transform(withoutEndSlash).default('https://api.razorpay.com'),
  SMTP_URL: urlWith(['smtps://', 'smtp://'], 'the mail server that sends sign-in codes and alerts'),
  MAIL_FROM: required('the sender of those e-mails').includes('@', 'must hold an e-mail address'),
  TRUSTED_PROXIES: z.string().default('loopback,uniquelocal'),
  REQUESTS_A_MINUTE: wholeNumber(1, 1e9).default(1200),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info')
})

const withFolder = real.extend({
  DATA_DIR: required('the folder for photos (also --data-dir), unless S3_URL names a bucket')
})

const withBucket = real.extend({
  S3_URL: webUrl('').transform(withoutEndSlash),
  S3_ACCESS_KEY_ID: required('the key for the bucket at S3_URL'),
  S3_SECRET_ACCESS_KEY: required('that key’s secret'),
  S3_REGION: z.string().optional()
})

export type DemoSettings = z.output<typeof demoSettings>
export type RealSettings = z.output<typeof withFolder | typeof withBucket> &
  SmsSettings &
  AlertSmsSettings
export type Environment = Record<string, string | undefined>

/** Names every fault at once, and never repeats a value, which may be a secret. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, from: Environment): Settings {
  const given = Object.entries(from).map(([name, value]) => [name, value?.trim() || undefined])
  const parsed = schema.safeParse(Object.fromEntries(given))
  if (parsed.success) return parsed.data
  const faults = parsed.error.issues.map(({ path, message }) => `  ${path.join()} ${message}`)
  throw new Error(['Fix these settings, or add --demo for a demo:', ...faults].join('\n'))
}

export const readRealSettings = (from: Environment): RealSettings =>
  readSettings<RealSettings>(
    smsSettings
      .and(alertSmsSettings)
      .and(from.S3_URL?.trim() ? withBucket : withFolder)
      .check(reporting(lengthFault)),
    from
  )
