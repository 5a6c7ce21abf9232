import * as api from '@/contract/visits'

import { notFound } from '../../errors'
import { OK, route, socketRoute, type Domain } from '../../http/route'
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
import { readFunnel } from './funnel-queries'
import { settleStoredRequests } from './listing-changes'
import { SLOTS_ROOM } from './notices'
import { giveFeedback, recordNoShow, retractNoShow, signal } from './outcome-service'
import { listFor, listSlotsOn, readSlotDays, readVisit } from './reading-service'
import { acceptOffer, request, reschedule } from './request-service'
import { keepVisits, readReview } from './review-service'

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
    route(api.listSlots, (ctx, { user, params, query }) =>
      listSlotsOn(ctx, user, params.id, query.date)
    ),
    route(api.getSlotDays, (ctx, { user, params }) => readSlotDays(ctx, user, params.id)),
    route(api.requestVisit, (ctx, { user, body }) => request(ctx, user, body)),
    route(api.listVisits, (ctx, { user, query }) => listFor(ctx, user, query)),
    route(api.getAgenda, (ctx, { user }) => readAgenda(ctx, user)),
    route(api.getVisit, (ctx, { user, params }) => readVisit(ctx, user, params.id)),
    route(api.confirmVisit, (ctx, { user, params, body }) =>
      confirm(ctx, user, params.id, body?.slotStart)
    ),
    route(api.declineVisit, (ctx, { user, params, body }) => decline(ctx, user, params.id, body)),
    route(api.cancelVisit, (ctx, { user, params, body }) => cancel(ctx, user, params.id, body)),
    route(api.rescheduleVisit, (ctx, { user, params, body }) =>
      reschedule(ctx, user, params.id, body)
    ),
    route(api.acceptOtherTime, (ctx, { user, params, body }) =>
      acceptOffer(ctx, user, params.id, body.slotStart)
    ),
    route(api.withdrawOffer, (ctx, { user, params, body }) =>
      withdrawOffer(ctx, user, params.id, body?.slotStart)
    ),
    route(api.sendVisitSignal, (ctx, { user, params, body }) =>
      signal(ctx, user, params.id, body.signal)
    ),
    route(api.recordNoShow, (ctx, { user, params }) => recordNoShow(ctx, user, params.id)),
    route(api.retractNoShow, (ctx, { user, params }) => retractNoShow(ctx, user, params.id)),
    route(api.giveVisitFeedback, (ctx, { user, params, body }) =>
      giveFeedback(ctx, user, params.id, body)
    ),
    route(api.getVisitCalendar, async (ctx, { user, params, reply }) => {
      const file = await calendarFile(ctx, user, params.id)
      reply.header('content-disposition', 'attachment; filename="visit.ics"')
      return file
    }),
    route(api.getAvailability, (ctx, { user }) => readAvailability(ctx, user.id)),
    route(api.changeAvailability, (ctx, { user, body }) => saveAvailability(ctx, user.id, body)),
    route(api.getVisitSettings, (ctx, { user, params }) => readSettings(ctx, user.id, params.id)),
    route(api.changeVisitSettings, (ctx, { user, params, body }) =>
      saveSettings(ctx, user.id, params.id, body)
    ),
    route(api.getVisitReview, (ctx, { user, params }) =>
      readReview(ctx, { id: params.id, ownerId: user.id })
    ),
    route(api.keepVisits, (ctx, { user, params, body }) =>
      keepVisits(ctx, { id: params.id, ownerId: user.id }, body.visitIds)
    ),
    route(api.getVisitFunnel, (ctx, { user, params }) => readFunnel(ctx, user.id, params.id))
  ],
  sockets: [watchSlots],
  jobs: [tick, settleStoredRequests]
}
