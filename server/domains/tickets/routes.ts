import * as calls from '@/contract/tickets/endpoints'

import type { Actor } from '../../actor'
import { inTransaction, type Context } from '../../context'
import { on } from '../../hooks'
import { OK, route, type Domain } from '../../http/route'
import { alertsDue, emergencySent } from '../alerts'
import { accountErased } from '../people'
import { managerChanged, staffLeft } from '../staff'
import { candidatesFor } from './candidate-queries'
import { inboxCounts } from './count-queries'
import { readTicket, type TicketDetail } from './detail-queries'
import { acknowledge } from './emergencies'
import { noteEmergencySent, sendHeldText, textRound } from './emergency-texts'
import { eraseTickets } from './erase'
import { group, joinCommonFault, ungroup } from './group-service'
import { pageOfTimeline } from './history-pages'
import { pageOfTickets } from './list-queries'
import { flagOverdue } from './overdue'
import { addNote, edit, scheduleRepair, triage } from './plan-service'
import { unacknowledgedEmergencies } from './pressing-queries'
import { raiseTicket, rate, reopen } from './report-service'
import { sitesOf } from './site-queries'
import { applyChangeOfManagers, passTicketsToOwner } from './staff-changes'
import { dropStaleAlerts } from './stale-alerts'
import { setWaiting } from './waiting'
import { assign, changeStatus, correctCosts, fixMyself } from './work-service'

/** Does the work in one transaction, and answers with the ticket that it gives. */
const answerWith = (
  ctx: Context,
  actor: Actor,
  work: (tx: Context) => Promise<{ id: string }>
): Promise<TicketDetail> =>
  inTransaction(ctx, async (tx) => readTicket(tx, actor, (await work(tx)).id))

type Action<Body> = (tx: Context, actor: Actor, id: string, body: Body) => Promise<unknown>

/** Handles a call that changes the ticket in its path, and answers with that ticket. */
const acting =
  <Body>(action: Action<Body>) =>
  (ctx: Context, { actor, params, body }: { actor: Actor; params: { id: string }; body: Body }) =>
    answerWith(ctx, actor, (tx) => action(tx, actor, params.id, body).then(() => params))

const whole = <Item>(items: Item[]) => ({ items, nextCursor: null })

export const tickets: Domain = {
  routes: [
    route(calls.listTickets, (ctx, { actor, query }) => pageOfTickets(ctx, actor, query)),
    route(calls.countTickets, (ctx, { actor }) => inboxCounts(ctx, actor)),
    route(calls.listEmergencies, (ctx, { actor }) =>
      unacknowledgedEmergencies(ctx, actor).then(whole)
    ),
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
    route(calls.assignTicket, (ctx, { actor, params, body }) =>
      answerWith(ctx, actor, (tx) =>
        assign(tx, actor, [params.id], body.assigneeId).then(() => params)
      )
    ),
    route(calls.acknowledgeTicket, acting<undefined>(acknowledge)),
    route(calls.editTicket, acting(edit)),
    route(calls.changeTicketStatus, acting(changeStatus)),
    route(calls.fixTicketMyself, acting(fixMyself)),
    route(calls.addTicketNote, acting(addNote)),
    route(calls.triageTicket, acting(triage)),
    route(calls.setTicketWaiting, acting(setWaiting)),
    route(calls.setRepairTime, acting(scheduleRepair)),
    route(calls.setTicketCosts, acting(correctCosts)),
    route(calls.ungroupTicket, acting<undefined>(ungroup)),
    route(calls.rateTicket, acting(rate))
  ],
  jobs: [flagOverdue, textRound, sendHeldText],
  hooks: [
    on(accountErased, eraseTickets),
    on(staffLeft, passTicketsToOwner),
    on(managerChanged, applyChangeOfManagers),
    on(alertsDue, dropStaleAlerts),
    on(emergencySent, noteEmergencySent)
  ]
}
