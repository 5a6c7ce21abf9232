import { nanoid } from '@reduxjs/toolkit'
import type { BaseQueryApi } from '@reduxjs/toolkit/query'

import type { Endpoint } from '@/contract/endpoint'
import { HOUR } from '@/contract/time'
import { draftSaved, type Drafts } from '@/lib/offline/draftsSlice'

import { send } from './call'
import { isTemporary } from './errors'

interface Unanswered {
  key: string
  sentAt: number
}

/**
 * The same create keeps its Idempotency-Key until the server has answered it, so a double tap, a
 * retry, and a retry after a restart all take effect once.
 */
export async function sendOnce(
  endpoint: Endpoint,
  args: unknown,
  { getState, dispatch }: BaseQueryApi
): Promise<unknown> {
  if (!endpoint.creates) return send(endpoint, args)
  const draftKey = `unanswered:${endpoint.path}:${JSON.stringify(args)}`
  const earlier = (getState() as { drafts: Drafts }).drafts[draftKey] as Unanswered | undefined
  const key = earlier && Date.now() - earlier.sentAt < HOUR ? earlier.key : nanoid()
  const remember = (value?: Unanswered): unknown => dispatch(draftSaved({ key: draftKey, value }))

  remember({ key, sentAt: Date.now() })
  try {
    const answer = await send(endpoint, args, { 'Idempotency-Key': key })
    remember()
    return answer
  } catch (error) {
    if (!isTemporary(error)) remember()
    throw error
  }
}
