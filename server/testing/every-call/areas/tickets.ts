import { act, LEAK, repair } from '../../tickets'
import { about, all, both, crew, idOf, naming, own, owner, tenant } from '../shorthand'

const report = async ({ tenant, get }) =>
  tenant.post('/tickets', { ...LEAK, propertyId: await get('home') })

export const makers = {
  ticket: (scene) => idOf(report(scene)),
  task: async (scene) =>
    idOf(act(scene.owner, await report(scene), 'assign', { assigneeId: scene.staff.id })),
  repair: async (scene) => idOf(repair(scene.owner, scene.staff, await report(scene))),
  commonFault: async ({ owner, get }) =>
    idOf(owner.post('/tickets', { ...LEAK, title: 'No water', propertyId: await get('home') })),
  groupedTicket: async ({ tenant, get }) =>
    idOf(tenant.post(`/tickets/${await get('commonFault')}/me-too`))
}

// prettier-ignore
export const calls = {
  'GET /tickets': own(all),
  'GET /tickets/counts': own(owner),
  'GET /tickets/properties': own(both),
  'GET /tickets/assignees': own(owner),
  'GET /tickets/:id': about(all, '$task'),
  'GET /tickets/:id/timeline': about(all, '$task'),
  'POST /tickets': naming(both, { ...LEAK, propertyId: '$home' }, [404, 409]),
  'PATCH /tickets/:id': about(owner, '$ticket', { category: 'appliance', room: 'Kitchen' }),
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
  'POST /tickets/:id/not-fixed': about(tenant, '$repair', { note: 'It still drips' })
}
