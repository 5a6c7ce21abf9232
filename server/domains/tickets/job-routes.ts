import * as calls from '@/contract/tickets/job-endpoints'

import { transactionRoute } from '../../http/route'
import { acting } from './acting'
import {
  accept,
  linkToJob,
  sayOnTheWay,
  setNumberSharing,
  turnDown,
  withdrawLink
} from './job-service'

export const jobRoutes = [
  transactionRoute(calls.makeJobLink, async (tx, { actor, params }) => ({
    url: await linkToJob(tx, actor, params.id)
  })),
  transactionRoute(calls.withdrawJobLink, acting<undefined>(withdrawLink)),
  transactionRoute(calls.shareResidentNumber, acting(setNumberSharing)),
  transactionRoute(calls.acceptJob, acting<undefined>(accept)),
  transactionRoute(calls.turnDownJob, acting(turnDown)),
  transactionRoute(calls.sayOnMyWay, acting<undefined>(sayOnTheWay))
]
