import type { Config } from '../config'

/** On every answer. A route that serves a page or a file replaces the last two. */
export const securityHeaders = ({ publicUrl }: Config): Record<string, string> => ({
  ...(publicUrl?.startsWith('https') && { 'strict-transport-security': 'max-age=31536000' }),
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'strict-origin',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cache-control': 'no-store'
})

/** React Native for Web writes its styles inline, and a picked photo is a blob or data URL. */
export function webAppPolicy({ mapTileUrl }: Config): string {
  const tileOrigin = mapTileUrl ? new URL(mapTileUrl).origin : ''
  return [
    "default-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' blob: data: ${tileOrigin}`,
    "connect-src 'self' blob: data:",
    "base-uri 'none'",
    "object-src 'none'",
    "frame-ancestors 'none'"
  ].join('; ')
}
