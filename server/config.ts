export interface RazorpaySettings {
  apiUrl: string
  keyId: string
  keySecret: string
  webhookSecret: string
}

export interface Config {
  demo: boolean
  host: string
  port: number
  /** Where people reach the server. Without it, links use the address that each request came to. */
  publicUrl: string | null
  signingSecret: string
  /** Null in a demo, which pays through its own simulator. */
  razorpay: RazorpaySettings | null
  /** The proxies whose word on the caller's address is believed. */
  trustedProxies: string | false
  /** For one signed-in person. Null in a demo, which has no such limit. */
  requestsAMinute: number | null
  /** The operator's own street tiles, in place of the bundled ones. */
  mapTileUrl: string | null
  mapTileCredit: string | null
  /** In place of the packed web build. */
  webAppFolder?: string
}
