import { randomUUID } from 'node:crypto'

import { DAY } from '@/contract/time'

import { push } from '../../gateways/push'
import { addBooking } from '../bookings'
import { addListing } from '../listings'
import { act, LEAK, repair } from '../tickets'

const idOf = async (record) => (await record).id

/** Each gives the id, or other text, that `$name` stands for in a call. */
const makers = {
  tenant: ({ tenant }) => tenant.id,
  staff: ({ staff }) => staff.id,
  uuid: () => randomUUID(),
  phone: ({ server }) => server.newPhone(),
  async codeSentTo({ server, get }) {
    const identifier = await get('phone')
    await server.anonymous.post('/auth/otp/request', { identifier })
    return identifier
  },
  async tenantsNewContact({ tenant, get }) {
    const sent = await tenant.post('/me/contacts/request', { identifier: await get('phone') })
    return sent.identifier
  },
  async refreshToken({ server, get }) {
    const body = { identifier: await get('codeSentTo'), code: '000000' }
    return (await server.anonymous.post('/auth/otp/verify', body)).refreshToken
  },
  ownersUpload: async ({ owner }) => (await owner.upload()).url,
  tenantsPhoto: ({ tenant }) => idOf(tenant.upload()),
  async notification({ server, tenant }) {
    const notice = { category: 'account', kind: 'test', title: 'Hello', body: '', link: '/' }
    await push(server.ctx).notify(tenant.id, notice)
    return (await tenant.get('/notifications')).items[0].id
  },

  listing: ({ server, owner }) => idOf(addListing(server, owner)),
  draft: ({ server, owner }) => idOf(addListing(server, owner, { status: 'draft' })),
  async home({ server, owner, tenant }) {
    const listing = await addListing(server, owner, { type: 'pg', bedrooms: 20 })
    await addBooking(server, listing, tenant)
    return listing.id
  },
  async conversation({ tenant, get }) {
    const { id } = await tenant.post('/conversations', { propertyId: await get('listing') })
    const socket = await tenant.connect()
    await socket.emitWithAck('message:send', { conversationId: id, clientId: id, body: 'Hello' })
    socket.close()
    return id
  },

  async hold({ tenant, get }) {
    const stay = { startDate: '2027-06-01', unit: 'month', quantity: 1 }
    return idOf(tenant.post('/bookings', { ...stay, propertyId: await get('listing') }))
  },
  checkout: async ({ tenant, get }) => tenant.post(`/bookings/${await get('hold')}/pay`),
  order: async ({ get }) => (await get('checkout')).providerOrderId,
  payment: async ({ get }) => new URL((await get('checkout')).checkoutUrl).pathname.split('/')[2],
  async paidBooking({ server, get }) {
    await server.anonymous.post(`/demo/payments/${await get('order')}`, { outcome: 'success' })
    return get('hold')
  },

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
  noShow: async ({ owner, get }) => idOf(owner.post(`/visits/${await get('pastVisit')}/no-show`)),

  ticket: (scene) => idOf(report(scene)),
  task: async (scene) =>
    idOf(act(scene.owner, await report(scene), 'assign', { assigneeId: scene.staff.id })),
  repair: async (scene) => idOf(repair(scene.owner, scene.staff, await report(scene))),
  commonFault: async ({ owner, get }) =>
    idOf(owner.post('/tickets', { ...LEAK, title: 'No water', propertyId: await get('home') })),
  groupedTicket: async ({ tenant, get }) =>
    idOf(tenant.post(`/tickets/${await get('commonFault')}/me-too`)),

  invitation: async ({ server, owner }) =>
    idOf(owner.post('/staff', { phone: server.newPhone(), name: 'Mani' })),
  async stayInvitation({ server, owner, tenant }) {
    const stay = { name: 'Asha', startDate: '2026-06-01', endDate: '2027-05-31' }
    const propertyId = await idOf(addListing(server, owner))
    return idOf(owner.post('/residents', { ...stay, propertyId, phone: tenant.phone }))
  },
  residence: async ({ tenant, get }) =>
    (await tenant.post(`/me/invitations/${await get('stayInvitation')}/accept`)).bookingId
}

async function askForVisit({ server, owner, tenant }, slotStart) {
  const propertyId = await idOf(addListing(server, owner))
  return idOf(tenant.post('/visits', { propertyId, slotStart }))
}

const bookVisit = async (scene, slotStart) =>
  idOf(scene.owner.post(`/visits/${await askForVisit(scene, slotStart)}/confirm`))

const report = async ({ tenant, get }) =>
  tenant.post('/tickets', { ...LEAK, propertyId: await get('home') })

/** What no stranger's answer may hold. */
const PRIVATE_RECORDS = [
  ...[
    'tenant',
    'staff',
    'notification',
    'draft',
    'conversation',
    'paidBooking',
    'visitRequest',
    'visit'
  ],
  ...['ticket', 'task', 'repair', 'commonFault', 'invitation', 'stayInvitation']
]

export async function addPeople(server) {
  const owner = await server.person('owner')
  const staff = await server.person('staff', { ownerId: owner.id })
  return { owner, staff, tenant: await server.person('tenant') }
}

/** A tenant, their owner and that owner's staff. Each record between them is made when first named. */
export async function addScene(server) {
  const made = new Map()
  const scene = {
    server,
    ...(await addPeople(server)),
    get: (name) => made.get(name) ?? made.set(name, makers[name](scene)).get(name),

    /** Replaces each `$name` in a value. */
    async fill(value) {
      let json = JSON.stringify(value ?? null)
      for (const [mark, name] of json.matchAll(/\$(\w+)/g)) {
        json = json.replace(mark, await scene.get(name))
      }
      return JSON.parse(json) ?? undefined
    },

    secrets: async () => [
      ...['tenant', 'owner', 'staff'].map((role) => scene[role].phone),
      ...(await scene.fill(PRIVATE_RECORDS.map((name) => `$${name}`)))
    ]
  }
  return scene
}
