import { nanoid } from '@reduxjs/toolkit'
import type { BaseQueryApi } from '@reduxjs/toolkit/query'

import { takesKey, type Endpoint } from '@/contract/endpoint'
import { HOUR } from '@/contract/time'
import { isOnline } from '@/lib/offline/connectivity'
import { draftSaved, type Drafts } from '@/lib/offline/draftsSlice'

import { account, send, type Caller } from './call'
import { isLostReply, isTemporary, statusOf } from './errors'
import { recoverAnswer } from './lostReplies'

/** As long as a draft's uploads last, after which its request would differ anyway. */
const KEY_KEEPS = 12 * HOUR

interface Unanswered {
  key: string
  sentAt: number
}

/** Sends a write under this key, and asks what became of it if the reply is lost. */
export async function sendWithKey(
  endpoint: Endpoint,
  args: unknown,
  key: string,
  sendWith: (headers: Record<string, string>) => Promise<unknown>,
  caller = account
): Promise<unknown> {
  const leavesDevice = isOnline()
  try {
    return await sendWith({ 'Idempotency-Key': key })
  } catch (error) {
    if (leavesDevice && isLostReply(error)) return recoverAnswer(endpoint, args, key, caller)
    throw error
  }
}

/**
 * Sends a call so that a lost reply to a write ends as what really happened. The same create keeps
 * its key until the server has answered it, so a double tap, a retry, and a retry after a restart
 * all take effect once.
 */
export async function sendOnce(
  endpoint: Endpoint,
  args: unknown,
  { getState, dispatch, extra }: BaseQueryApi
): Promise<unknown> {
  const caller = extra as Caller
  const sendUnder = (key: string): Promise<unknown> =>
    sendWithKey(endpoint, args, key, (headers) => send(endpoint, args, caller, headers), caller)
  if (!takesKey(endpoint)) return send(endpoint, args, caller)
  if (!endpoint.creates) return sendUnder(nanoid())

  const draftKey = `unanswered:${endpoint.path}:${JSON.stringify(args)}`
  const earlier = (getState() as { drafts: Drafts }).drafts[draftKey] as Unanswered | undefined
  const key = earlier && Date.now() - earlier.sentAt < KEY_KEEPS ? earlier.key : nanoid()
  const remember = (value?: Unanswered): unknown => dispatch(draftSaved({ key: draftKey, value }))

  remember({ key, sentAt: Date.now() })
  try {
    const answer = await sendUnder(key)
    remember()
    return answer
  } catch (error) {
    // A sign-in that ends by itself keeps the draft, whose first sending may have arrived.
    if (!isTemporary(error) && statusOf(error) !== 401) remember()
    throw error
  }
}
