import { eq } from 'drizzle-orm'

import { after, DAY, HOUR } from '@/contract/time'
import { slotUnderWay } from '@/contract/visits'

import { visits } from '../../../db/schema/visits'
import { addListing } from '../../listings'
import { about, both, idOf, manager, naming, own, owner, team, tenant } from '../shorthand'

const everyone = [...both, ...manager]

const slot = { slotStart: '2027-01-08T05:30:00Z' }

async function askForVisit({ server, owner, tenant }, slotStart) {
  const propertyId = await idOf(addListing(server, owner))
  return idOf(tenant.post('/visits', { propertyId, slotStart }))
}

const bookVisit = async (scene, slotStart) =>
  idOf(scene.owner.post(`/visits/${await askForVisit(scene, slotStart)}/confirm`))

async function addForCaller({ server, owner }, slotStart) {
  const propertyId = await idOf(addListing(server, owner))
  const visitor = { name: 'Kiran Rao', phone: '98450 12345' }
  return idOf(owner.post('/visits', { propertyId, slotStart, visitor }))
}

/** Moving the clock to its end would outlast the link's access token. */
const endVisit = ({ server: { ctx } }, { opened }) =>
  ctx.db.update(visits).set({ liveUntil: ctx.clock.now() }).where(eq(visits.id, opened.subjectId))

export const makers = {
  otherHost: ({ manager }) => manager.id,
  visitRequest: (scene) => askForVisit(scene, '2027-01-07T05:30:00Z'),
  visit: (scene) => bookVisit(scene, '2027-01-06T05:30:00Z'),
  async declinedVisit({ owner, get }) {
    const refusal = { reason: 'Away', otherTimes: ['2027-01-08T05:30:00Z'] }
    return idOf(owner.post(`/visits/${await get('visitRequest')}/decline`, refusal))
  },
  async pastVisit(scene) {
    scene.server.clock.advance(-DAY)
    return bookVisit(scene, '2027-01-05T05:30:00Z').finally(() => scene.server.clock.advance(DAY))
  },
  addedVisit: (scene) => addForCaller(scene, '2027-01-09T05:30:00Z'),
  async imminentVisit(scene) {
    const { server } = scene
    return bookVisit(scene, after(slotUnderWay(server.clock.now()), HOUR).toISOString())
  },
  noShow: async ({ owner, get }) => idOf(owner.post(`/visits/${await get('pastVisit')}/no-show`))
}

// prettier-ignore
export const calls = {
  'GET /properties/:id/slots': own(everyone, { date: '2027-01-07' }, ['$listing']),
  'GET /properties/:id/slot-days': own(everyone, undefined, ['$listing']),
  'SOCKET slots:watch': own(tenant, { propertyId: '$listing' }),
  'POST /visits': own(tenant, { ...slot, propertyId: '$listing' }),
  'GET /visits': own(everyone),
  'GET /me/agenda': own(everyone),
  'GET /visits/:id': about(everyone, '$visit'),
  'GET /visits/:id/calendar.ics': about(everyone, '$visit'),
  'POST /visits/:id/confirm': about(team, '$visitRequest'),
  'GET /me/visit-groups': own(team),
  'POST /visits/confirm': naming(team, { visitIds: ['$visitRequest'], slotStart: '2027-01-07T05:30:00Z' }),
  'POST /visits/:id/propose': about(team, '$visit', { otherTimes: [slot.slotStart] }),
  'POST /visits/:id/keep-time': about(tenant, '$visit'),
  'POST /visits/:id/decline': about(team, '$visitRequest', { reason: 'Away' }),
  'POST /visits/:id/cancel': about(everyone, '$visit', { reason: 'Away' }),
  'POST /visits/:id/reschedule': about(tenant, '$visit', slot),
  'POST /visits/:id/accept': about(tenant, '$declinedVisit', slot),
  'POST /visits/:id/withdraw-offer': about(team, '$declinedVisit', slot),
  'POST /visits/:id/host': about(team, '$visit', { hostId: '$otherHost' }),
  'POST /visits/:id/signal': about(both, '$visit', { signal: 'on_my_way' }),
  'POST /visits/:id/link': about(team, '$addedVisit'),
  'DELETE /visits/:id/link': about(team, '$addedVisit'),
  'PUT /visits/:id/visitor': about(team, '$addedVisit', { name: 'Kiran', phone: '98450 54321' }),
  'POST /visits/:id/move': about(team, '$addedVisit', slot),
  'POST /visits/:id/still-coming': about(tenant, '$imminentVisit', { coming: true }),
  'POST /visits/:id/came': about(team, '$pastVisit'),
  'DELETE /visits/:id/came': about(team, '$pastVisit'),
  'POST /visits/:id/no-show': about(everyone, '$pastVisit'),
  'DELETE /visits/:id/no-show': about(everyone, '$noShow'),
  'POST /visits/:id/feedback': { ...about(tenant, '$pastVisit', { interested: true }), byLink: { before: endVisit } },
  'PUT /visits/:id/private-note': about(everyone, '$visit', { text: 'Ask about parking' }),
  'GET /me/visited-homes': own(tenant),
  'GET /visit-follow-ups': own(team),
  'POST /visits/:id/not-going-ahead': about(team, '$pastVisit', { reason: 'No reply' }),
  'DELETE /visits/:id/not-going-ahead': about(team, '$pastVisit'),
  'GET /me/availability': own(team),
  'PATCH /me/availability': own(team, { noticeMinutes: 60 }),
  'GET /properties/:id/visit-settings': about(owner, '$listing'),
  'PATCH /properties/:id/visit-settings': about(owner, '$listing', { autoConfirm: true }),
  'GET /properties/:id/visit-review': about(team, '$listing'),
  'POST /properties/:id/visit-review/keep': about(team, '$listing', { visitIds: [] }),
  'GET /properties/:id/visit-funnel': about(owner, '$listing')
}
