import * as calls from '@/contract/tradespeople'

import { OK, route, transactionRoute } from '../../http/route'
import {
  correctTradesperson,
  dropTradesperson,
  saveTradesperson,
  tradespeopleOf
} from './tradespeople'

export const tradespeopleRoutes = [
  route(calls.listTradespeople, async (ctx, { actor }) => ({
    items: await tradespeopleOf(ctx, actor.ownerId),
    nextCursor: null
  })),
  transactionRoute(calls.addTradesperson, (tx, { actor, body }) =>
    saveTradesperson(tx, actor.ownerId, body)
  ),
  transactionRoute(calls.updateTradesperson, (tx, { actor, params, body }) =>
    correctTradesperson(tx, actor.ownerId, params.id, body)
  ),
  transactionRoute(calls.removeTradesperson, async (tx, { actor, params }) => {
    await dropTradesperson(tx, actor.id, params.id)
    return OK
  })
]
