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
}
