import * as calls from '@/contract/tickets/endpoints'

import { inTransaction, type Context } from '../../context'
import { OK, route, type Domain } from '../../http/route'
import type { Viewer } from './access'
import { candidatesFor } from './candidate-queries'
import { ownersCounts } from './count-queries'
import { readTicket, type TicketDetail } from './detail-queries'
import { group, joinCommonFault, ungroup } from './group-service'
import { pageOfTimeline } from './history-pages'
import { setHoldUp } from './hold-ups'
import { pageOfTickets } from './list-queries'
import { flagOverdue } from './overdue'
import { addNote, edit, scheduleRepair, triage } from './plan-service'
import { raiseTicket, rate, reopen } from './report-service'
import { sitesOf } from './site-queries'
import { assign, changeStatus, correctCosts, fixMyself } from './work-service'

/** Does the work in one transaction, and answers with the ticket that it gives. */
const answerWith = (
  ctx: Context,
  user: Viewer,
  work: (tx: Context) => Promise<{ id: string }>
): Promise<TicketDetail> =>
  inTransaction(ctx, async (tx) => readTicket(tx, user, (await work(tx)).id))

type Action<Body> = (tx: Context, user: Viewer, id: string, body: Body) => Promise<unknown>

/** Handles a call that changes the ticket in its path, and answers with that ticket. */
const acting =
  <Body>(action: Action<Body>) =>
  (ctx: Context, { user, params, body }: { user: Viewer; params: { id: string }; body: Body }) =>
    answerWith(ctx, user, (tx) => action(tx, user, params.id, body).then(() => params))

const whole = <Item>(items: Item[]) => ({ items, nextCursor: null })

export const tickets: Domain = {
  routes: [
    route(calls.listTickets, (ctx, { user, query }) => pageOfTickets(ctx, user, query)),
    route(calls.countTickets, (ctx, { user }) => ownersCounts(ctx, user)),
    route(calls.getTicket, (ctx, { user, params }) => readTicket(ctx, user, params.id)),
    route(calls.listTimeline, (ctx, { user, params, query }) =>
      pageOfTimeline(ctx, user, params.id, query)
    ),
    route(calls.listSites, (ctx, { user }) => sitesOf(ctx, user).then(whole)),
    route(calls.listCandidates, (ctx, { user, query }) =>
      candidatesFor(ctx, user, query.category).then(whole)
    ),

    route(calls.createTicket, (ctx, { user, body }) =>
      answerWith(ctx, user, (tx) => raiseTicket(tx, user, body))
    ),
    route(calls.groupTickets, (ctx, { user, body }) =>
      answerWith(ctx, user, (tx) => group(tx, user, body))
    ),
    route(calls.sayMeToo, (ctx, { user, params }) =>
      answerWith(ctx, user, (tx) => joinCommonFault(tx, user, params.id))
    ),
    route(calls.sayNotFixed, (ctx, { user, params, body }) =>
      answerWith(ctx, user, (tx) => reopen(tx, user, params.id, body))
    ),

    route(calls.assignTickets, async (ctx, { user, body }) => {
      await inTransaction(ctx, (tx) => assign(tx, user, body.ticketIds, body.assigneeId))
      return OK
    }),
    route(
      calls.assignTicket,
      acting((tx, user, id, body: { assigneeId: string }) =>
        assign(tx, user, [id], body.assigneeId)
      )
    ),
    route(calls.editTicket, acting(edit)),
    route(calls.changeTicketStatus, acting(changeStatus)),
    route(calls.fixTicketMyself, acting(fixMyself)),
    route(calls.addTicketNote, acting(addNote)),
    route(calls.triageTicket, acting(triage)),
    route(calls.setTicketHoldUp, acting(setHoldUp)),
    route(calls.setRepairTime, acting(scheduleRepair)),
    route(calls.setTicketCosts, acting(correctCosts)),
    route(calls.ungroupTicket, acting<undefined>(ungroup)),
    route(calls.rateTicket, acting(rate))
  ],
  jobs: [flagOverdue]
}
