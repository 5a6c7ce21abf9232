import type { Endpoint } from '@/contract/endpoint'
import { getOutcome } from '@/contract/system'
import { SECOND } from '@/contract/time'
import { isOnline, onlineChanged } from '@/lib/offline/connectivity'
import { toast } from '@/lib/toast'

import { API_URL } from './address'
import { call, type Caller } from './call'
import { NO_ANSWER_YET, NOT_RECEIVED, statusOf } from './errors'
import { toRequest } from './transport'

const PAUSES = [0.5, 1, 2, 4, 8, 15, 30].map((seconds) => seconds * SECOND)

async function waitUntilOnline(): Promise<void> {
  if (isOnline()) return
  toast.info('No answer yet', { body: 'We will check on it as soon as you are back online.' })
  await new Promise<void>((resume) => {
    const stop = onlineChanged.listen(() => {
      stop()
      resume()
    })
  })
}

/**
 * The answer that a write got, when its reply never came. It only asks, so nothing takes effect
 * long after its tap. Rejects when the write did not happen, or when the server cannot say.
 */
export async function recoverAnswer(
  endpoint: Endpoint,
  args: unknown,
  key: string,
  caller: Caller
): Promise<unknown> {
  const ensureSameSignIn = caller.guardSignIn()
  const method = endpoint.method as Exclude<Endpoint['method'], 'GET'>
  const path = toRequest(endpoint, args).url.slice(API_URL.length).replace(/\?.*/, '')

  for (const pause of PAUSES) {
    await waitUntilOnline()
    ensureSameSignIn()
    const outcome = await call(getOutcome, { method, path, key }, caller).catch(
      (error: unknown) => {
        if (statusOf(error) === 401 || statusOf(error) === 403) throw error
      }
    )
    if (outcome?.state === 'done') return outcome.answer
    // The first question can overtake the write itself.
    if (outcome?.state === 'none' && pause !== PAUSES[0]) throw NOT_RECEIVED
    await new Promise((resume) => setTimeout(resume, pause))
  }
  throw NO_ANSWER_YET
}
