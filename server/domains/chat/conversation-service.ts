import { randomUUID } from 'node:crypto'

import { HOUR } from '@/contract/time'

import { announce } from '../../announce'
import { inTransaction, type Caller, type Context } from '../../context'
import { invalid } from '../../errors'
import { spend, type RateLimit } from '../../rate-limits'
import { conversationOf, type ConversationView } from './conversation-queries'
import { findOrStart } from './opening-queries'

const openingLimit: RateLimit = {
  name: 'new-conversations',
  max: 300,
  window: HOUR,
  message: 'You have started a lot of conversations. Try again later.'
}

/** There is one conversation for a tenant and a listing. The other person sees it once it has a message. */
export function open(
  ctx: Context,
  user: Pick<Caller, 'id' | 'role'>,
  { propertyId, tenantId: named }: { propertyId: string; tenantId?: string }
): Promise<ConversationView> {
  const asTenant = user.role === 'tenant'
  const tenantId = asTenant ? user.id : named
  if (!tenantId) throw invalid('tenantId', 'Say which tenant to write to')

  return inTransaction(ctx, async (tx) => {
    const newId = randomUUID()
    const id = await findOrStart(tx, { openerId: user.id, asTenant, tenantId, propertyId, newId })
    if (id === newId) await spend(tx, openingLimit, user.id)
    announce(tx, [user.id], { topic: 'conversation', id })
    return conversationOf(tx, user.id, id)
  })
}
