import * as api from '@/contract/visits/afterwards'

import { route, transactionRoute, type Domain } from '../../../http/route'
import { listFollowUps, listVisitedHomes } from './list-queries'
import { closeFollowUp, reopenFollowUp, savePrivateNote } from './service'

export const afterwardsRoutes: Domain['routes'] = [
  transactionRoute(api.savePrivateNote, (tx, { actor, params, body }) =>
    savePrivateNote(tx, actor, params.id, body.text)
  ),
  route(api.listVisitedHomes, (ctx, { actor, query }) => listVisitedHomes(ctx, actor, query)),
  route(api.listFollowUps, (ctx, { actor, query }) => listFollowUps(ctx, actor, query)),
  transactionRoute(api.closeFollowUp, (tx, { actor, params, body }) =>
    closeFollowUp(tx, actor, params.id, body?.reason)
  ),
  transactionRoute(api.reopenFollowUp, (tx, { actor, params }) =>
    reopenFollowUp(tx, actor, params.id)
  )
]
