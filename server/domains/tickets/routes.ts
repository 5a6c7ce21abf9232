import * as calls from '@/contract/tickets/endpoints'

import { inTransaction, type Context } from '../../context'
import { on } from '../../hooks'
import { OK, route, type Domain } from '../../http/route'
import { accountErased } from '../people'
import { staffLeft } from '../staff'
import type { Viewer } from './access'
import { candidatesFor } from './candidate-queries'
import { ownersCounts } from './count-queries'
import { readTicket, type TicketDetail } from './detail-queries'
import { eraseTickets } from './erase'
import { group, joinCommonFault, ungroup } from './group-service'
import { passTicketsToOwner } from './hand-over'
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
  actor: Viewer,
  work: (tx: Context) => Promise<{ id: string }>
): Promise<TicketDetail> =>
  inTransaction(ctx, async (tx) => readTicket(tx, actor, (await work(tx)).id))

type Action<Body> = (tx: Context, actor: Viewer, id: string, body: Body) => Promise<unknown>

/** Handles a call that changes the ticket in its path, and answers with that ticket. */
const acting =
  <Body>(action: Action<Body>) =>
  (ctx: Context, { actor, params, body }: { actor: Viewer; params: { id: string }; body: Body }) =>
    answerWith(ctx, actor, (tx) => action(tx, actor, params.id, body).then(() => params))

const whole = <Item>(items: Item[]) => ({ items, nextCursor: null })

export const tickets: Domain = {
  routes: [
    route(calls.listTickets, (ctx, { actor, query }) => pageOfTickets(ctx, actor, query)),
    route(calls.countTickets, (ctx, { actor }) => ownersCounts(ctx, actor)),
    route(calls.getTicket, (ctx, { actor, params }) => readTicket(ctx, actor, params.id)),
    route(calls.listTimeline, (ctx, { actor, params, query }) =>
      pageOfTimeline(ctx, actor, params.id, query)
    ),
    route(calls.listSites, (ctx, { actor }) => sitesOf(ctx, actor).then(whole)),
    route(calls.listCandidates, (ctx, { actor, query }) =>
      candidatesFor(ctx, actor, query.category).then(whole)
    ),

    route(calls.createTicket, (ctx, { actor, body }) =>
      answerWith(ctx, actor, (tx) => raiseTicket(tx, actor, body))
    ),
    route(calls.groupTickets, (ctx, { actor, body }) =>
      answerWith(ctx, actor, (tx) => group(tx, actor, body))
    ),
    route(calls.sayMeToo, (ctx, { actor, params }) =>
      answerWith(ctx, actor, (tx) => joinCommonFault(tx, actor, params.id))
    ),
    route(calls.sayNotFixed, (ctx, { actor, params, body }) =>
      answerWith(ctx, actor, (tx) => reopen(tx, actor, params.id, body))
    ),

    route(calls.assignTickets, async (ctx, { actor, body }) => {
      await inTransaction(ctx, (tx) => assign(tx, actor, body.ticketIds, body.assigneeId))
      return OK
    }),
    route(
      calls.assignTicket,
      acting((tx, actor, id, body: { assigneeId: string }) =>
        assign(tx, actor, [id], body.assigneeId)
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
  jobs: [flagOverdue],
  hooks: [
    on(accountErased, eraseTickets),
    on(staffLeft, (tx, { ownerId, userId }) => passTicketsToOwner(tx, ownerId, userId))
  ]
}
