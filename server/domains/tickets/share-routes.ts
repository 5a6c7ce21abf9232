import * as calls from '@/contract/tickets/shares'

import { route, transactionRoute, type Route } from '../../http/route'
import { acting } from './acting'
import { pageOfUnsettledShares } from './share-queries'
import { removeShare, setShare, settleShare } from './shares'

export const shareRoutes: Route[] = [
  route(calls.listUnsettledShares, (ctx, { actor, query }) =>
    pageOfUnsettledShares(ctx, actor.id, query)
  ),
  transactionRoute(calls.setResidentShare, acting(setShare)),
  transactionRoute(calls.removeResidentShare, acting<undefined>(removeShare)),
  transactionRoute(calls.settleResidentShare, acting(settleShare))
]
