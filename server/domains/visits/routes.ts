import * as api from '@/contract/visits'

import { notFound } from '../../errors'
import { on } from '../../hooks'
import { OK, route, socketRoute, transactionRoute, type Domain } from '../../http/route'
import { alertsDue } from '../alerts'
import { stayBooked } from '../bookings'
import { linkOpened } from '../links'
import { accountErased, becameStaff } from '../people'
import { listingArchived, listingEdited } from '../properties'
import { managerChanged, staffLeft } from '../staff'
import { eraseNotes } from './afterwards/erase'
import { afterwardsRoutes } from './afterwards/routes'
import { readAgenda } from './agenda-queries'
import { dropUntrueAlerts } from './alerts'
import { SLOTS_ROOM } from './announcements'
import { cancel, decline, withdrawOffer } from './answer-service'
import { dropRules, readAvailability, saveAvailability } from './availability-service'
import { calendarFile } from './calendar-service'
import { confirm, confirmAll } from './confirm-service'
import { eraseVisits, withdrawVisitsOf } from './erase'
import { readFunnel } from './funnel-queries'
import { listRequestGroups } from './group-queries'
import { changeHost, passVisitsToOwner } from './host-service'
import { advanceVisit } from './jobs'
import { dropOldVisitLinks, endVisitLink, giveVisitLink, refuseOldVisitLink } from './link-service'
import { applyListingEditToVisits, cancelVisitsAt, settleStoredRequests } from './listing-changes'
import {
  answerStillComing,
  giveFeedback,
  markCame,
  recordNoShow,
  retractNoShow,
  signal,
  unmarkCame
} from './outcome-service'
import { keepTime, propose } from './proposal-service'
import { readPlans } from './plans-service'
import { listSlotsOn, listVisits, readSlotDays, readVisit } from './reading-service'
import { acceptOffer, reschedule } from './request-service'
import { keepVisits, readReview, reviewVisitsAfterBooking } from './review-service'
import { readSchedule } from './schedule-queries'
import { readSettings, saveSettings } from './settings-service'
import { correctVisitor, createVisit, moveVisit } from './visitor-service'

const watchSlots = socketRoute(
  { event: api.WATCH_SLOTS, access: ['tenant'], payload: api.slotWatch },
  async (ctx, { payload, socket }) => {
    const { listed, ownerId } = await readSchedule(ctx, payload.propertyId)
    if (!listed) throw notFound()
    for (const room of socket.rooms) if (room.startsWith(SLOTS_ROOM)) await socket.leave(room)
    await socket.join(SLOTS_ROOM + ownerId)
    return OK
  }
)

export const visits: Domain = {
  routes: [
    route(api.listSlots, (ctx, { actor, params, query }) =>
      listSlotsOn(ctx, actor, params.id, query)
    ),
    route(api.getSlotDays, (ctx, { actor, params, query }) =>
      readSlotDays(ctx, actor, params.id, query)
    ),
    transactionRoute(api.requestVisit, (tx, { actor, body }) => createVisit(tx, actor, body)),
    route(api.listVisits, (ctx, { actor, query }) => listVisits(ctx, actor, query)),
    route(api.getOwnPlans, async (ctx, { actor }) => ({ plans: await readPlans(ctx, actor.id) })),
    route(api.getAgenda, (ctx, { actor }) => readAgenda(ctx, actor)),
    route(api.getVisit, (ctx, { actor, params }) => readVisit(ctx, actor, params)),
    transactionRoute(api.confirmVisit, (tx, { actor, params, body }) =>
      confirm(tx, actor, params.id, body)
    ),
    route(api.listRequestGroups, (ctx, { actor }) => listRequestGroups(ctx, actor)),
    transactionRoute(api.confirmVisits, (tx, { actor, body }) => confirmAll(tx, actor, body)),
    transactionRoute(api.proposeVisitTime, (tx, { actor, params, body }) =>
      propose(tx, actor, params.id, body)
    ),
    transactionRoute(api.keepVisitTime, (tx, { actor, params }) => keepTime(tx, actor, params.id)),
    transactionRoute(api.declineVisit, (tx, { actor, params, body }) =>
      decline(tx, actor, params.id, body)
    ),
    transactionRoute(api.cancelVisit, (tx, { actor, params, body }) =>
      cancel(tx, actor, params.id, body)
    ),
    transactionRoute(api.rescheduleVisit, (tx, { actor, params, body }) =>
      reschedule(tx, actor, params.id, body)
    ),
    transactionRoute(api.acceptOtherTime, (tx, { actor, params, body }) =>
      acceptOffer(tx, actor, params.id, body.slotStart)
    ),
    transactionRoute(api.withdrawOffer, (tx, { actor, params, body }) =>
      withdrawOffer(tx, actor, params.id, body?.slotStart)
    ),
    transactionRoute(api.changeVisitHost, (tx, { actor, params, body }) =>
      changeHost(tx, actor, params.id, body)
    ),
    transactionRoute(api.sendVisitSignal, (tx, { actor, params, body }) =>
      signal(tx, actor, params.id, body.signal)
    ),
    transactionRoute(api.moveVisit, (tx, { actor, params, body }) =>
      moveVisit(tx, actor, params.id, body)
    ),
    transactionRoute(api.correctVisitor, (tx, { actor, params, body }) =>
      correctVisitor(tx, actor, params.id, body)
    ),
    transactionRoute(api.makeVisitLink, (tx, { actor, params }) =>
      giveVisitLink(tx, actor, params.id)
    ),
    transactionRoute(api.endVisitLink, (tx, { actor, params }) =>
      endVisitLink(tx, actor, params.id).then(() => OK)
    ),
    transactionRoute(api.answerStillComing, (tx, { actor, params, body }) =>
      answerStillComing(tx, actor, params.id, body.coming)
    ),
    transactionRoute(api.markCame, (tx, { actor, params }) => markCame(tx, actor, params.id)),
    transactionRoute(api.unmarkCame, (tx, { actor, params }) => unmarkCame(tx, actor, params.id)),
    transactionRoute(api.recordNoShow, (tx, { actor, params }) =>
      recordNoShow(tx, actor, params.id)
    ),
    transactionRoute(api.retractNoShow, (tx, { actor, params }) =>
      retractNoShow(tx, actor, params.id)
    ),
    transactionRoute(api.giveVisitFeedback, (tx, { actor, params, body }) =>
      giveFeedback(tx, actor, params.id, body)
    ),
    route(api.getVisitCalendar, async (ctx, { actor, params, reply }) => {
      const file = await calendarFile(ctx, actor, params.id)
      reply.header('content-disposition', 'attachment; filename="visit.ics"')
      return file
    }),
    route(api.getAvailability, (ctx, { actor }) => readAvailability(ctx, actor)),
    transactionRoute(api.changeAvailability, (tx, { actor, body }) =>
      saveAvailability(tx, actor, body)
    ),
    route(api.getVisitSettings, (ctx, { actor, params }) => readSettings(ctx, actor, params.id)),
    transactionRoute(api.changeVisitSettings, (tx, { actor, params, body }) =>
      saveSettings(tx, actor, params.id, body)
    ),
    route(api.getVisitReview, (ctx, { actor, params }) => readReview(ctx, actor, params.id)),
    transactionRoute(api.keepVisits, (tx, { actor, params, body }) =>
      keepVisits(tx, actor, params.id, body.visitIds)
    ),
    route(api.getVisitFunnel, (ctx, { actor, params }) => readFunnel(ctx, actor, params.id)),
    ...afterwardsRoutes
  ],
  sockets: [watchSlots],
  jobs: [advanceVisit, settleStoredRequests, dropOldVisitLinks],
  hooks: [
    on(alertsDue, dropUntrueAlerts),
    on(linkOpened, refuseOldVisitLink),
    on(accountErased, eraseNotes),
    on(accountErased, eraseVisits),
    on(becameStaff, withdrawVisitsOf),
    on(managerChanged, passVisitsToOwner),
    on(staffLeft, (tx, { userId }) => dropRules(tx, userId)),
    on(listingArchived, cancelVisitsAt),
    on(listingEdited, applyListingEditToVisits),
    on(stayBooked, (tx, { property, booking }) => reviewVisitsAfterBooking(tx, property, booking))
  ]
}
