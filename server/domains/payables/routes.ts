import * as calls from '@/contract/payables'

import { on } from '../../hooks'
import { route, transactionRoute, type Domain } from '../../http/route'
import { accountErased } from '../people'
import { pageOfJobs, pageOfPayments, payablesOf, readPayable } from './queries'
import { eraseReferences, recordPayment, undoPayment } from './service'

export const payables: Domain = {
  routes: [
    route(calls.listPayables, async (ctx, { actor }) => ({
      items: await payablesOf(ctx, actor.id),
      nextCursor: null
    })),
    route(calls.getPayable, (ctx, { actor, params }) => readPayable(ctx, actor, params.assigneeId)),
    route(calls.listPayableJobs, (ctx, { actor, params, query }) =>
      pageOfJobs(ctx, actor, params.assigneeId, query)
    ),
    route(calls.listWorkPayments, (ctx, { actor, params, query }) =>
      pageOfPayments(ctx, actor, params.assigneeId, query)
    ),
    transactionRoute(calls.recordWorkPayment, (tx, { actor, params, body }) =>
      recordPayment(tx, actor, params.assigneeId, body)
    ),
    transactionRoute(calls.undoWorkPayment, (tx, { actor, params }) =>
      undoPayment(tx, actor, params)
    )
  ],
  hooks: [on(accountErased, eraseReferences)]
}
