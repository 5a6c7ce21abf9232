import * as calls from '@/contract/tickets/quotes'

import { announce } from '../../announce'
import { route, transactionRoute } from '../../http/route'
import { staffOf } from '../staff'
import { acting } from './acting'
import { readTicket } from './detail-queries'
import { limitsOf, saveLimits } from './quote-limits'
import { answerQuote, sendQuote } from './quote-service'

const answering = (
  endpoint: typeof calls.approveQuote | typeof calls.declineQuote,
  kind: 'quote_approved' | 'quote_declined'
) =>
  transactionRoute(endpoint, async (tx, { actor, params, body }) => {
    await answerQuote(tx, actor, kind, params, body.note)
    return readTicket(tx, actor, params.id)
  })

export const quoteRoutes = [
  transactionRoute(calls.sendQuote, acting(sendQuote)),
  answering(calls.approveQuote, 'quote_approved'),
  answering(calls.declineQuote, 'quote_declined'),
  route(calls.getQuoteLimits, (ctx, { actor }) => limitsOf(ctx, actor.id)),
  transactionRoute(calls.setQuoteLimits, async (tx, { actor, body }) => {
    // What a manager can answer has changed.
    const staffIds = (await staffOf(tx, actor.id)).map(({ id }) => id)
    announce(tx, staffIds, { topic: 'ticket' })
    announce(tx, [actor.id], { topic: 'staff' })
    return saveLimits(tx, actor.id, body)
  })
]
