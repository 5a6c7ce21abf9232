import { LEAK, repair } from '../../tickets'
import { about, crew, idOf, own, owner } from '../shorthand'

const share = { amount: 100, reason: 'The drain was blocked with cloth' }

export const makers = {
  async billedRepair({ owner, staff, tenant, get }) {
    const ticket = await tenant.post('/tickets', { ...LEAK, propertyId: await get('home') })
    return idOf(repair(owner, staff, ticket, { labourCost: 90_000_000 }))
  },
  async owedStaff({ staff, get }) {
    await get('billedRepair')
    return staff.id
  },
  workPayment: async ({ owner, get }) =>
    idOf(owner.post(`/payables/${await get('owedStaff')}/payments`, { amount: 100 })),
  sharedRepair: async ({ owner, get }) =>
    idOf(owner.put(`/tickets/${await get('billedRepair')}/resident-share`, share))
}

// prettier-ignore
export const calls = {
  'GET /payables': own(owner),
  'GET /payables/:assigneeId': about(crew, '$owedStaff'),
  'GET /payables/:assigneeId/jobs': about(crew, '$owedStaff'),
  'GET /payables/:assigneeId/payments': about(crew, '$owedStaff'),
  'POST /payables/:assigneeId/payments': about(owner, '$owedStaff', { amount: 100, reference: 'Cash' }),
  'DELETE /payables/:assigneeId/payments/:paymentId': about(owner, ['$owedStaff', '$workPayment']),
  'GET /resident-shares': own(owner),
  'PUT /tickets/:id/resident-share': about(owner, '$billedRepair', share),
  'DELETE /tickets/:id/resident-share': about(owner, '$sharedRepair'),
  'POST /tickets/:id/resident-share/settle': about(owner, '$sharedRepair', { settled: true })
}
