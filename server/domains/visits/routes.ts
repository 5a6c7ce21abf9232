import * as api from '@/contract/visits'

import { notFound } from '../../errors'
import { on } from '../../hooks'
import { OK, route, socketRoute, type Domain } from '../../http/route'
import { alertsDue } from '../alerts'
import { stayBooked } from '../bookings'
import { accountErased, becameStaff } from '../people'
import { listingArchived, listingEdited } from '../properties'
import { managerChanged, staffLeft } from '../staff'
import { readAgenda } from './agenda-queries'
import { dropUntrueAlerts } from './alerts'
import { SLOTS_ROOM } from './announcements'
import { cancel, confirm, decline, withdrawOffer } from './answer-service'
import { dropRules, readAvailability, saveAvailability } from './availability-service'
import { calendarFile } from './calendar-service'
import { eraseVisits, withdrawVisitsOf } from './erase'
import { readFunnel } from './funnel-queries'
import { changeHost, passVisitsToOwner } from './host-service'
import { advanceVisit } from './jobs'
import { applyListingEditToVisits, cancelVisitsAt, settleStoredRequests } from './listing-changes'
import { giveFeedback, recordNoShow, retractNoShow, signal } from './outcome-service'
import { listSlotsOn, listVisits, readSlotDays, readVisit } from './reading-service'
import { acceptOffer, request, reschedule } from './request-service'
import { keepVisits, readReview, reviewVisitsAfterBooking } from './review-service'
import { readSchedule } from './schedule-queries'
import { readSettings, saveSettings } from './settings-service'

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
      listSlotsOn(ctx, actor, params.id, query.date)
    ),
    route(api.getSlotDays, (ctx, { actor, params }) => readSlotDays(ctx, actor, params.id)),
    route(api.requestVisit, (ctx, { actor, body }) => request(ctx, actor, body)),
    route(api.listVisits, (ctx, { actor, query }) => listVisits(ctx, actor, query)),
    route(api.getAgenda, (ctx, { actor }) => readAgenda(ctx, actor)),
    route(api.getVisit, (ctx, { actor, params }) => readVisit(ctx, actor, params.id)),
    route(api.confirmVisit, (ctx, { actor, params, body }) =>
      confirm(ctx, actor, params.id, body?.slotStart)
    ),
    route(api.declineVisit, (ctx, { actor, params, body }) => decline(ctx, actor, params.id, body)),
    route(api.cancelVisit, (ctx, { actor, params, body }) => cancel(ctx, actor, params.id, body)),
    route(api.rescheduleVisit, (ctx, { actor, params, body }) =>
      reschedule(ctx, actor, params.id, body)
    ),
    route(api.acceptOtherTime, (ctx, { actor, params, body }) =>
      acceptOffer(ctx, actor, params.id, body.slotStart)
    ),
    route(api.withdrawOffer, (ctx, { actor, params, body }) =>
      withdrawOffer(ctx, actor, params.id, body?.slotStart)
    ),
    route(api.changeVisitHost, (ctx, { actor, params, body }) =>
      changeHost(ctx, actor, params.id, body.hostId)
    ),
    route(api.sendVisitSignal, (ctx, { actor, params, body }) =>
      signal(ctx, actor, params.id, body.signal)
    ),
    route(api.recordNoShow, (ctx, { actor, params }) => recordNoShow(ctx, actor, params.id)),
    route(api.retractNoShow, (ctx, { actor, params }) => retractNoShow(ctx, actor, params.id)),
    route(api.giveVisitFeedback, (ctx, { actor, params, body }) =>
      giveFeedback(ctx, actor, params.id, body)
    ),
    route(api.getVisitCalendar, async (ctx, { actor, params, reply }) => {
      const file = await calendarFile(ctx, actor, params.id)
      reply.header('content-disposition', 'attachment; filename="visit.ics"')
      return file
    }),
    route(api.getAvailability, (ctx, { actor }) => readAvailability(ctx, actor)),
    route(api.changeAvailability, (ctx, { actor, body }) => saveAvailability(ctx, actor, body)),
    route(api.getVisitSettings, (ctx, { actor, params }) => readSettings(ctx, actor, params.id)),
    route(api.changeVisitSettings, (ctx, { actor, params, body }) =>
      saveSettings(ctx, actor, params.id, body)
    ),
    route(api.getVisitReview, (ctx, { actor, params }) => readReview(ctx, actor, params.id)),
    route(api.keepVisits, (ctx, { actor, params, body }) =>
      keepVisits(ctx, actor, params.id, body.visitIds)
    ),
    route(api.getVisitFunnel, (ctx, { actor, params }) => readFunnel(ctx, actor, params.id))
  ],
  sockets: [watchSlots],
  jobs: [advanceVisit, settleStoredRequests],
  hooks: [
    on(alertsDue, dropUntrueAlerts),
    on(accountErased, eraseVisits),
    on(becameStaff, withdrawVisitsOf),
    on(managerChanged, passVisitsToOwner),
    on(staffLeft, (tx, { userId }) => dropRules(tx, userId)),
    on(listingArchived, cancelVisitsAt),
    on(listingEdited, applyListingEditToVisits),
    on(stayBooked, (tx, { property, booking }) => reviewVisitsAfterBooking(tx, property, booking))
  ]
}
