import * as api from '@/contract/visits'

import { notFound } from '../../errors'
import { on } from '../../hooks'
import { OK, route, socketRoute, type Domain } from '../../http/route'
import { stayBooked } from '../bookings'
import { accountErased, becameStaff } from '../people'
import { listingArchived, listingEdited } from '../properties'
import { readAgenda } from './agenda-queries'
import { cancel, confirm, decline, withdrawOffer } from './answer-service'
import {
  readAvailability,
  readSettings,
  saveAvailability,
  saveSettings
} from './availability-service'
import { calendarFile } from './calendar-service'
import { tick } from './clockwork'
import { readDiary } from './diary-queries'
import { eraseVisits, withdrawVisitsOf } from './erase'
import { readFunnel } from './funnel-queries'
import { cancelVisitsAt, followListingEdit, settleStoredRequests } from './listing-changes'
import { SLOTS_ROOM } from './notices'
import { giveFeedback, recordNoShow, retractNoShow, signal } from './outcome-service'
import { listFor, listSlotsOn, readSlotDays, readVisit } from './reading-service'
import { acceptOffer, request, reschedule } from './request-service'
import { keepVisits, readReview, reviewVisitsAfterBooking } from './review-service'

const watchSlots = socketRoute(
  { event: api.WATCH_SLOTS, access: ['tenant'], payload: api.slotWatch },
  async (ctx, { payload, socket }) => {
    const { listed, ownerId } = await readDiary(ctx, payload.propertyId, null)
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
    route(api.listVisits, (ctx, { actor, query }) => listFor(ctx, actor, query)),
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
    route(api.getAvailability, (ctx, { actor }) => readAvailability(ctx, actor.id)),
    route(api.changeAvailability, (ctx, { actor, body }) => saveAvailability(ctx, actor.id, body)),
    route(api.getVisitSettings, (ctx, { actor, params }) => readSettings(ctx, actor.id, params.id)),
    route(api.changeVisitSettings, (ctx, { actor, params, body }) =>
      saveSettings(ctx, actor.id, params.id, body)
    ),
    route(api.getVisitReview, (ctx, { actor, params }) =>
      readReview(ctx, { id: params.id, ownerId: actor.id })
    ),
    route(api.keepVisits, (ctx, { actor, params, body }) =>
      keepVisits(ctx, { id: params.id, ownerId: actor.id }, body.visitIds)
    ),
    route(api.getVisitFunnel, (ctx, { actor, params }) => readFunnel(ctx, actor.id, params.id))
  ],
  sockets: [watchSlots],
  jobs: [tick, settleStoredRequests],
  hooks: [
    on(accountErased, eraseVisits),
    on(becameStaff, (tx, { id }) => withdrawVisitsOf(tx, id)),
    on(listingArchived, cancelVisitsAt),
    on(listingEdited, (tx, { before, after, hasMoved }) =>
      followListingEdit(tx, before, after, hasMoved)
    ),
    on(stayBooked, (tx, { property, booking }) => reviewVisitsAfterBooking(tx, property, booking))
  ]
}
