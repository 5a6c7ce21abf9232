import * as calls from '@/contract/tickets/endpoints'

import { on } from '../../hooks'
import { OK, route, transactionRoute, type Domain } from '../../http/route'
import { alertsDue, emergencySent } from '../alerts'
import { linkOpened } from '../links'
import { accountErased } from '../people'
import { residentCorrected, residentJoined, residentUnlinked } from '../residents'
import { managerChanged, staffLeft, tradespersonRenumbered } from '../staff'
import { acting } from './acting'
import { candidatesFor } from './candidate-queries'
import { inboxCounts } from './count-queries'
import { readTicket } from './detail-queries'
import { acknowledge } from './emergencies'
import { noteEmergencySent, sendHeldText, textRound } from './emergency-texts'
import { eraseTickets } from './erase'
import { group, joinCommonFault, ungroup } from './group-service'
import { pageOfTimeline } from './history-pages'
import { jobRoutes } from './job-routes'
import { endLinksOfManager, endLinksOfWorker, noteOpened } from './job-service'
import { nudgeTeam } from './job-state'
import { pageOfTickets } from './list-queries'
import { announceNewContact, giveLoggedTickets, takeBackLoggedTickets } from './logging'
import { flagOverdue } from './overdue'
import { addNote, edit, triage } from './plan-service'
import { unacknowledgedEmergencies } from './pressing-queries'
import { eraseLimits } from './quote-limits'
import { quoteRoutes } from './quote-routes'
import { remindOfRepair } from './repair-reminders'
import { repairTimeRoutes } from './repair-time-routes'
import { raiseTicket, rate, reopen } from './report-service'
import { shareRoutes } from './share-routes'
import { eraseShareReasons } from './shares'
import { sitesOf } from './site-queries'
import { applyChangeOfManagers, passTicketsToOwner } from './staff-changes'
import { dropStaleAlerts } from './stale-alerts'
import { setWaiting } from './waiting'
import { assign, changeStatus, correctCosts, fixMyself } from './work-service'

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

    transactionRoute(calls.createTicket, async (tx, { actor, body }) =>
      readTicket(tx, actor, (await raiseTicket(tx, actor, body)).id)
    ),
    transactionRoute(calls.groupTickets, async (tx, { actor, body }) =>
      readTicket(tx, actor, (await group(tx, actor, body)).id)
    ),
    transactionRoute(calls.sayMeToo, async (tx, { actor, params }) =>
      readTicket(tx, actor, (await joinCommonFault(tx, actor, params.id)).id)
    ),
    transactionRoute(calls.sayNotFixed, async (tx, { actor, params, body }) =>
      readTicket(tx, actor, (await reopen(tx, actor, params.id, body)).id)
    ),

    transactionRoute(calls.assignTickets, async (tx, { actor, body }) => {
      await assign(tx, actor, body.ticketIds, body.assigneeId)
      return OK
    }),
    transactionRoute(calls.assignTicket, async (tx, { actor, params, body }) => {
      await assign(tx, actor, [params.id], body.assigneeId)
      return readTicket(tx, actor, params.id)
    }),
    transactionRoute(calls.acknowledgeTicket, acting<undefined>(acknowledge)),
    transactionRoute(calls.editTicket, acting(edit)),
    transactionRoute(calls.changeTicketStatus, acting(changeStatus)),
    transactionRoute(calls.fixTicketMyself, acting(fixMyself)),
    transactionRoute(calls.addTicketNote, acting(addNote)),
    transactionRoute(calls.triageTicket, acting(triage)),
    transactionRoute(calls.setTicketWaiting, acting(setWaiting)),
    transactionRoute(calls.setTicketCosts, acting(correctCosts)),
    transactionRoute(calls.ungroupTicket, acting<undefined>(ungroup)),
    transactionRoute(calls.rateTicket, acting(rate)),
    ...shareRoutes,
    ...jobRoutes,
    ...quoteRoutes,
    ...repairTimeRoutes
  ],
  jobs: [flagOverdue, textRound, sendHeldText, nudgeTeam, remindOfRepair],
  hooks: [
    on(accountErased, eraseTickets),
    on(accountErased, eraseShareReasons),
    on(accountErased, eraseLimits),
    on(residentJoined, giveLoggedTickets),
    on(residentCorrected, announceNewContact),
    on(residentUnlinked, takeBackLoggedTickets),
    on(staffLeft, passTicketsToOwner),
    on(staffLeft, endLinksOfWorker),
    on(tradespersonRenumbered, endLinksOfWorker),
    on(linkOpened, noteOpened),
    on(managerChanged, applyChangeOfManagers),
    on(managerChanged, endLinksOfManager),
    on(alertsDue, dropStaleAlerts),
    on(emergencySent, noteEmergencySent)
  ]
}
