/*
 * One good example of every route and socket event, written apart from the routes' own rules.
 *   by         the people of the scene for whom it works; the first is the one to fuzz as
 *   strangers  what another person of those roles gets: a 404 unless it lists other statuses, or
 *              'own' for an answer about their own or public records, whatever its status
 *   refusal    the statuses for everyone else who is let in, where they are not a 403 or 404
 *   on         the path's parameters, in order
 *   send       the query of a GET, and otherwise the body
 */
import { LEAK } from '../tickets'

const [tenant, owner, staff] = [['tenant'], ['owner'], ['staff']]
const both = [...tenant, ...owner]
const crew = [...owner, ...staff]
const all = [...both, ...staff]

const about = (by, on, send?) => ({ by, on: [on].flat(), send })
const naming = (by, send, strangers?) => ({ by, send, strangers })
const own = (by, send?, on?) => ({ by, send, on, strangers: 'own' })
const signedIn = (send?, on?) => own([...all, 'newcomer'], send, on)
const open = (send?, on?) => ({ by: ['nobody'], send, on, strangers: 'own' })
/** Open only to a signed link or message, whoever is signed in. */
const signed = (status, on?) => ({ by: [], on, refusal: [status] })

const stay = { startDate: '2027-09-01', unit: 'month', quantity: 1 }
const place = { address: '12, 5th Cross', city: 'Bengaluru', postalCode: '560095' }
const point = { lat: 12.9352, lng: 77.6245 }
const flat = { title: 'Flat', type: 'flat', description: 'A flat.', bedrooms: 2, amenities: [] }
const terms = { rentMonthly: 1_500_000, deposit: 0, status: 'available' }
const resident = { phone: '$phone', name: 'Mani', startDate: '2026-06-01', endDate: '2027-05-31' }
const slot = { slotStart: '2027-01-08T05:30:00Z' }
const success = { outcome: 'success' }

// prettier-ignore
export const calls = {
  'GET /health': open(),
  'GET /ready': open(),
  'POST /auth/otp/request': open({ identifier: '$phone' }),
  'POST /auth/otp/verify': open({ identifier: '$codeSentTo', code: '000000' }),
  'POST /auth/refresh': open({ refreshToken: '$refreshToken' }),
  'POST /auth/sign-out': open({ refreshToken: '$refreshToken' }),

  'GET /me': signedIn(),
  'PATCH /me': signedIn({ name: 'Meera' }),
  'DELETE /me': signedIn(),
  'POST /me/onboarding': { ...own(['newcomer'], { role: 'tenant', name: 'Meera', phone: '$phone' }), refusal: [409] },
  'POST /me/contacts/request': signedIn({ identifier: '$phone' }),
  'POST /me/contacts/verify': { ...naming(tenant, { identifier: '$tenantsNewContact', code: '000000' }), refusal: [400, 429] },
  'POST /me/devices': signedIn({ token: 'device' }),
  'POST /media': signedIn(),
  'GET /media/:id': signed(404, ['$tenantsPhoto']),
  'GET /media/:id/thumb': signed(404, ['$tenantsPhoto']),
  'GET /notifications': signedIn(),
  'GET /notifications/unread': signedIn(),
  'POST /notifications/read': signedIn(),
  'POST /notifications/:id/read': about(tenant, '$notification'),

  'GET /places': signedIn({ q: 'Pune' }),
  'GET /places/geocode': signedIn(place),
  'GET /places/nearest': signedIn(point),
  'GET /map': signedIn(),
  'GET /map/tiles/:layer/:z/:x/:y.png': open(undefined, ['country', 4, 11, 7]),
  'GET /properties': signedIn(),
  'GET /properties/map': signedIn({ bounds: '12,77,13,78' }),
  'GET /properties/:id': about(owner, '$draft'),
  'GET /me/properties': own(owner),
  'POST /properties': own(owner, { ...flat, ...place, ...point, ...terms, photos: ['$ownersUpload'] }),
  'PATCH /properties/:id': about(owner, '$listing', { title: 'Renamed', photos: ['$ownersUpload'] }),
  'DELETE /properties/:id': about(owner, '$listing'),

  'GET /properties/:id/slots': own(both, { date: '2027-01-07' }, ['$listing']),
  'GET /properties/:id/slot-days': own(both, undefined, ['$listing']),
  'SOCKET slots:watch': own(tenant, { propertyId: '$listing' }),
  'POST /visits': own(tenant, { ...slot, propertyId: '$listing' }),
  'GET /visits': own(both),
  'GET /me/agenda': own(both),
  'GET /visits/:id': about(both, '$visit'),
  'GET /visits/:id/calendar.ics': about(both, '$visit'),
  'POST /visits/:id/confirm': about(owner, '$visitRequest'),
  'POST /visits/:id/decline': about(owner, '$visitRequest', { reason: 'Away' }),
  'POST /visits/:id/cancel': about(both, '$visit', { reason: 'Away' }),
  'POST /visits/:id/reschedule': about(tenant, '$visit', slot),
  'POST /visits/:id/accept': about(tenant, '$declinedVisit', slot),
  'POST /visits/:id/signal': about(both, '$visit', { signal: 'on_my_way' }),
  'POST /visits/:id/no-show': about(both, '$pastVisit'),
  'DELETE /visits/:id/no-show': about(both, '$noShow'),
  'POST /visits/:id/feedback': about(tenant, '$pastVisit', { interested: true }),
  'GET /me/availability': own(owner),
  'PATCH /me/availability': own(owner, { noticeMinutes: 60 }),
  'GET /properties/:id/visit-settings': about(owner, '$listing'),
  'PATCH /properties/:id/visit-settings': about(owner, '$listing', { autoConfirm: true }),
  'GET /properties/:id/visit-funnel': about(owner, '$listing'),

  'GET /tickets': own(all),
  'GET /tickets/counts': own(owner),
  'GET /tickets/properties': own(both),
  'GET /tickets/assignees': own(owner),
  'GET /tickets/:id': about(all, '$task'),
  'POST /tickets': naming(both, { ...LEAK, propertyId: '$home' }, [404, 409]),
  'POST /tickets/group': naming(owner, { ticketIds: ['$ticket'], title: 'No water' }),
  'POST /tickets/assign': naming(owner, { ticketIds: ['$ticket'], assigneeId: '$staff' }),
  'POST /tickets/:id/assign': about(owner, '$ticket', { assigneeId: '$staff' }),
  'POST /tickets/:id/status': about(crew, '$task', { status: 'in_progress' }),
  'POST /tickets/:id/fixed-myself': about(owner, '$ticket', { partsCost: 100 }),
  'POST /tickets/:id/notes': about(all, '$task', { note: 'On my way' }),
  'POST /tickets/:id/urgency': about(owner, '$task', { urgency: 'emergency' }),
  'POST /tickets/:id/waiting': about(crew, '$task', { waitingOn: 'part' }),
  'POST /tickets/:id/repair-time': about(crew, '$task', { repairAt: '2027-01-07T05:30:00Z' }),
  'POST /tickets/:id/costs': about(owner, '$repair', { labourCost: 100 }),
  'POST /tickets/:id/ungroup': about(owner, '$groupedTicket'),
  'POST /tickets/:id/me-too': about(tenant, '$commonFault'),
  'POST /tickets/:id/rating': about(tenant, '$repair', { rating: 5 }),
  'POST /tickets/:id/not-fixed': about(tenant, '$repair', { note: 'It still drips' }),

  'GET /staff': own(owner),
  'POST /staff': own(owner, { phone: '$phone', name: 'Mani' }),
  'PATCH /staff/:userId': about(owner, '$staff', { trades: ['plumbing'] }),
  'DELETE /staff/:userId': about(owner, '$staff'),
  'PUT /staff/rules/:category': { ...about(owner, 'plumbing', { assigneeId: '$staff' }), strangers: [400] },
  'GET /invitations': own(owner),
  'DELETE /invitations/:id': about(owner, '$invitation'),
  'GET /me/invitations': signedIn(),
  'POST /me/invitations/:id/accept': about(tenant, '$stayInvitation'),
  'POST /me/invitations/:id/decline': about(tenant, '$stayInvitation'),
  'GET /reports/maintenance': own(owner),
  'GET /reports/maintenance.csv': own(owner),
  'POST /residents': naming(owner, { ...resident, propertyId: '$home' }),
  'POST /residents/:id/end': about(owner, '$residence'),

  'GET /properties/:id/booking-options': own(tenant, undefined, ['$listing']),
  'GET /properties/:id/quote': own(tenant, stay, ['$listing']),
  'POST /bookings': own(tenant, { ...stay, startDate: '2027-12-01', propertyId: '$home' }),
  'GET /bookings': own(both),
  'GET /bookings/:id': about(both, '$hold'),
  'POST /bookings/:id/cancel': about(tenant, '$hold'),
  'POST /bookings/:id/pay': about(tenant, '$hold'),
  'POST /bookings/:id/pay/cancel': about(tenant, '$hold'),
  'GET /payments/:id/checkout': signed(404, ['$payment']),
  'POST /payments/:id/callback': signed(404, ['$payment']),
  'POST /webhooks/razorpay': signed(400),
  'GET /occupancy': own(owner),
  'GET /income': own(owner),
  'GET /income/:month': own(owner, undefined, ['2027-01']),

  'POST /conversations': own(both, { propertyId: '$home', tenantId: '$tenant' }),
  'GET /conversations': own(both),
  'GET /conversations/unread': own(both),
  'GET /conversations/:id': about(both, '$conversation'),
  'GET /conversations/:id/messages': about(both, '$conversation'),
  'SOCKET message:send': naming(both, { conversationId: '$conversation', clientId: '$uuid', body: 'Hi' }),
  'SOCKET message:read': naming(both, { conversationId: '$conversation' }),

  'GET /demo/accounts': open(),
  'POST /demo/payments/:providerOrderId': open(success, ['$order']),
  'POST /demo/razorpay/checkout/:providerOrderId': open(success, ['$order'])
}
