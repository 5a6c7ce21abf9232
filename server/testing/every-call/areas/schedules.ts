import { about, idOf, naming, own, team } from '../shorthand'

const work = {
  category: 'cleaning',
  title: 'Clean the tank',
  firstDay: '2027-03-01',
  every: { count: 3, unit: 'month' }
}

export const makers = {
  schedule: async ({ owner, get }) =>
    idOf(owner.post('/schedules', { ...work, propertyId: await get('home') }))
}

export const calls = {
  'GET /schedules': own(team),
  'POST /schedules': naming(team, { ...work, propertyId: '$home', assigneeId: '$staff' }),
  'GET /schedules/:id': about(team, '$schedule'),
  'GET /schedules/:id/turns': about(team, '$schedule'),
  'PATCH /schedules/:id': about(team, '$schedule', { ...work, paused: true }),
  'POST /schedules/:id/skip': about(team, '$schedule', { day: work.firstDay }),
  'DELETE /schedules/:id': about(team, '$schedule')
}
