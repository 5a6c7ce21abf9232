import { bodyTemplateOf, type SmsSettings } from './settings'
import { bodyTypeOf, fill, fillBody, valuesOf } from './template'

/** The gateway was not reached, or said no, so it will not charge for the text. */
export class SmsRefused extends Error {
  override name = 'SmsRefused'
}

const QUOTED_LENGTH = 300

/** After these the gateway may have had the request, and acted on it. */
const CUT_OFF = ['ECONNRESET', 'UND_ERR_SOCKET']
const GATEWAY_TIMEOUT = 504

function requestFor(settings: SmsSettings, to: string, code: string): Request {
  const { SMS_URL, SMS_METHOD: method, SMS_HEADERS, SMS_AUTHORIZATION, SMS_TEXT } = settings
  const values = valuesOf(to, code, SMS_TEXT)
  const template = bodyTemplateOf(settings)
  const headers = new Headers(SMS_HEADERS)
  const type = bodyTypeOf(headers)
  if (template && !headers.has('content-type')) headers.set('content-type', type)
  if (SMS_AUTHORIZATION) headers.set('authorization', SMS_AUTHORIZATION)
  return new Request(fill(SMS_URL, values, encodeURIComponent), {
    method,
    headers,
    body: template && fillBody(template, values, type),
    redirect: 'manual'
  })
}

export async function sendSms(
  settings: SmsSettings,
  to: string,
  code: string,
  signal: AbortSignal
): Promise<void> {
  const response = await fetch(requestFor(settings, to, code), { signal }).catch((error) => {
    if (signal.aborted) throw new Error('The SMS gateway did not answer in time')
    const cause = error.cause?.code ?? error.message
    if (CUT_OFF.includes(cause)) throw new Error('The SMS gateway closed the connection')
    throw new SmsRefused(`The SMS gateway was not reached: ${cause}`)
  })
  const { SMS_SUCCESS } = settings
  if (response.ok && !SMS_SUCCESS) return response.body?.cancel()

  const reply = await response.text().catch(() => '')
  const told = `The SMS gateway answered ${response.status}: ${reply.slice(0, QUOTED_LENGTH)}`
  if (!response.ok) throw new (response.status === GATEWAY_TIMEOUT ? Error : SmsRefused)(told)
  // Not a refusal: with a mistake in SMS_SUCCESS, every text goes out and is charged for.
  if (!SMS_SUCCESS?.test(reply)) throw new Error(told)
}
