import { HOUR } from '@/contract/time'

import type { Actor } from '../../actor'
import { announce } from '../../announce'
import { inTransaction, type Context } from '../../context'
import { invalid } from '../../errors'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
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
  actor: Pick<Actor, 'id' | 'role'>,
  { propertyId, tenantId: named }: { propertyId: string; tenantId?: string }
): Promise<ConversationView> {
  const asTenant = actor.role === 'tenant'
  const tenantId = asTenant ? actor.id : named
  if (!tenantId) throw invalid('tenantId', 'Say which tenant to write to')

  return inTransaction(ctx, async (tx) => {
    const { id, isNew } = await findOrStart(tx, {
      openerId: actor.id,
      asTenant,
      tenantId,
      propertyId
    })
    if (isNew) await consumeRateLimit(tx, openingLimit, actor.id)
    announce(tx, [actor.id], { topic: 'conversation', id })
    return conversationOf(tx, actor.id, id)
  })
}
