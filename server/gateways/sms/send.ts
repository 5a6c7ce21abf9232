import { bodyTemplateOf, type SmsEndpoint } from './endpoint'
import { codeEndpointOf, type SmsSettings } from './settings'
import { bodyTypeOf, fill, fillBody, numberValues } from './template'

/** The gateway was not reached, or said no, so it will not charge for the text. */
export class SmsRefused extends Error {
  override name = 'SmsRefused'
}

const QUOTED_LENGTH = 300

/** After these the gateway may have had the request, and acted on it. */
const CUT_OFF = ['ECONNRESET', 'UND_ERR_SOCKET']
const GATEWAY_TIMEOUT = 504

function requestFor(endpoint: SmsEndpoint, values: Record<string, string>): Request {
  const { url, method, authorization } = endpoint
  const template = bodyTemplateOf(endpoint)
  const headers = new Headers(endpoint.headers)
  const type = bodyTypeOf(headers)
  if (template && !headers.has('content-type')) headers.set('content-type', type)
  if (authorization) headers.set('authorization', authorization)
  return new Request(fill(url, values, encodeURIComponent), {
    method,
    headers,
    body: template && fillBody(template, values, type),
    redirect: 'manual'
  })
}

export async function postSms(
  endpoint: SmsEndpoint,
  values: Record<string, string>,
  signal: AbortSignal
): Promise<void> {
  const response = await fetch(requestFor(endpoint, values), { signal }).catch((error) => {
    if (signal.aborted) throw new Error('The SMS gateway did not answer in time')
    const cause = error.cause?.code ?? error.message
    if (CUT_OFF.includes(cause)) throw new Error('The SMS gateway closed the connection')
    throw new SmsRefused(`The SMS gateway was not reached: ${cause}`)
  })
  const { success } = endpoint
  if (response.ok && !success) return response.body?.cancel()

  const reply = await response.text().catch(() => '')
  const told = `The SMS gateway answered ${response.status}: ${reply.slice(0, QUOTED_LENGTH)}`
  if (!response.ok) throw new (response.status === GATEWAY_TIMEOUT ? Error : SmsRefused)(told)
  // Not a refusal: with a mistake in the pattern, every text goes out and is charged for.
  if (!success?.test(reply)) throw new Error(told)
}

/** Texts a sign-in code. */
export function sendSms(
  settings: SmsSettings,
  to: string,
  code: string,
  signal: AbortSignal
): Promise<void> {
  const text = fill(settings.SMS_TEXT, { code })
  return postSms(codeEndpointOf(settings), { ...numberValues(to), code, text }, signal)
}
