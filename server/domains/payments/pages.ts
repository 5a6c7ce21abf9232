import { randomBytes } from 'node:crypto'

import type { FastifyReply } from 'fastify'

import { CHECKOUT_FINISHED, returnLink } from '@/contract/bookings/payments'

/** `body` holds no one's text: that travels as JSON inside `script`. */
export interface HtmlPage {
  body: string
  script: string
  library?: string
}

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-content: center; text-align: center;
    font: 16px/1.5 system-ui, sans-serif; color: #353949; background: #fff }
  h1 { font-size: 20px; margin: 0 24px } p { margin: 8px 24px } a, main button { color: #1d4ed8 }
  main button { min-height: 44px; border: 0; background: none; font: inherit; text-decoration: underline }`

// Razorpay's checkout loads its own scripts, frames and banks, whose hosts it does not list. Its frame
// also opens `upi:`, `intent:` and each UPI app's own scheme. No source expression means "any
// scheme", so there is no `frame-src`, and no `default-src` for it to fall back on.
const policy = (nonce: string): string =>
  [
    ...['connect', 'font', 'media'].map((kind) => `${kind}-src 'self' https:`),
    `script-src 'nonce-${nonce}' 'strict-dynamic'`,
    "style-src 'unsafe-inline' https:",
    "img-src 'self' https: data:",
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'self'"
  ].join('; ')

export function sendPage(reply: FastifyReply, { body, script, library }: HtmlPage): string {
  const nonce = randomBytes(16).toString('base64')
  reply.header('content-security-policy', policy(nonce))
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Payment</title>
<style>${STYLE}</style>
</head>
<body>
<main>${body}</main>
${library ? `<script nonce="${nonce}" src="${library}"></script>` : ''}
<script nonce="${nonce}">${script}</script>
</body>
</html>`
}

const asScriptValue = (value: unknown): string => JSON.stringify(value).replaceAll('<', '\\u003c')

export const checkoutPage = (library: string, options: object): HtmlPage => ({
  library,
  body: `<p id="waiting">Opening Razorpay…</p>
    <p id="failed" hidden>Razorpay could not be reached. <a href="">Try again</a></p>
    <form method="post" hidden><button>Back to your booking</button></form>`,
  script: `
    const options = ${asScriptValue(options)}
    const dismissal = document.querySelector('form')
    dismissal.action = options.callback_url
    if (window.Razorpay) {
      new Razorpay({ ...options, modal: { ondismiss: () => dismissal.submit() } }).open()
    } else {
      document.getElementById('waiting').hidden = true
      document.getElementById('failed').hidden = dismissal.hidden = false
    }`
})

const HEADINGS = {
  paid: 'Payment received',
  checking: 'Checking your payment',
  failed: 'The payment did not go through',
  closed: 'This payment is closed'
}

/** A phone's sheet closes on the message. A browser goes back to the app. */
export const resultPage = (outcome: keyof typeof HEADINGS, id: string): HtmlPage => ({
  body: `<h1>${HEADINGS[outcome]}</h1>
    <p><a href="/app${returnLink({ id })}">See your booking</a></p>`,
  script: `
    if (window.ReactNativeWebView) ReactNativeWebView.postMessage(${asScriptValue(CHECKOUT_FINISHED)})
    else location.replace(document.querySelector('a').href)`
})
