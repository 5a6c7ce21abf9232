import { act, LEAK, repair } from '../../tickets'
import { about, all, both, crew, idOf, manager, naming, own, team, tenant } from '../shorthand'

const report = async ({ tenant, get }) =>
  tenant.post('/tickets', { ...LEAK, propertyId: await get('home') })

const makeEmergency = ({ owner }, { opened }) =>
  act(owner, { id: opened.subjectId }, 'urgency', { urgency: 'emergency' })

export const makers = {
  ticket: (scene) => idOf(report(scene)),
  task: async (scene) =>
    idOf(act(scene.owner, await report(scene), 'assign', { assigneeId: scene.staff.id })),
  async emergency(scene) {
    const task = await act(scene.owner, await report(scene), 'assign', {
      assigneeId: scene.staff.id
    })
    return idOf(act(scene.owner, task, 'urgency', { urgency: 'emergency' }))
  },
  repair: async (scene) => idOf(repair(scene.owner, scene.staff, await report(scene))),
  commonFault: async ({ owner, get }) =>
    idOf(owner.post('/tickets', { ...LEAK, title: 'No water', propertyId: await get('home') })),
  groupedTicket: async ({ tenant, get }) =>
    idOf(tenant.post(`/tickets/${await get('commonFault')}/me-too`))
}

// prettier-ignore
export const calls = {
  'GET /tickets': own([...all, ...manager]),
  'GET /tickets/counts': own(team),
  'GET /tickets/emergencies': own([...crew, ...manager]),
  'GET /tickets/properties': own([...both, ...manager]),
  'GET /tickets/assignees': own(team),
  'GET /tickets/:id': about([...all, ...manager], '$task'),
  'GET /tickets/:id/timeline': about([...all, ...manager], '$task'),
  'POST /tickets': naming([...both, ...manager], { ...LEAK, propertyId: '$home' }, [404, 409]),
  'PATCH /tickets/:id': about(team, '$ticket', { category: 'appliance', room: 'Kitchen' }),
  'POST /tickets/group': naming(team, { ticketIds: ['$ticket'], title: 'No water' }),
  'POST /tickets/assign': naming(team, { ticketIds: ['$ticket'], assigneeId: '$staff' }),
  'POST /tickets/:id/assign': about(team, '$ticket', { assigneeId: '$staff' }),
  'POST /tickets/:id/acknowledge': { ...about([...crew, ...manager], '$emergency'), byLink: { before: makeEmergency } },
  'POST /tickets/:id/status': about([...crew, ...manager], '$task', { status: 'in_progress' }),
  'POST /tickets/:id/fixed-myself': about(team, '$ticket', { partsCost: 100 }),
  'POST /tickets/:id/notes': about([...all, ...manager], '$task', { note: 'On my way' }),
  'POST /tickets/:id/urgency': about(team, '$task', { urgency: 'emergency' }),
  'POST /tickets/:id/waiting': about([...crew, ...manager], '$task', { waitingOn: 'part' }),
  'POST /tickets/:id/repair-time': about([...crew, ...manager], '$task', { repairAt: '2027-01-07T05:30:00Z' }),
  'POST /tickets/:id/costs': about(team, '$repair', { labourCost: 100 }),
  'POST /tickets/:id/ungroup': about(team, '$groupedTicket'),
  'POST /tickets/:id/me-too': about(tenant, '$commonFault'),
  'POST /tickets/:id/rating': about(tenant, '$repair', { rating: 5 }),
  'POST /tickets/:id/not-fixed': about(tenant, '$repair', { note: 'It still drips' })
}
