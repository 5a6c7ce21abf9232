import { about, idOf, naming, own, team, tenant } from '../shorthand'

const notice = { text: 'No water on Tuesday, 10 to 2', until: '2027-01-20' }

export const makers = {
  buildingNotice: async ({ owner, get }) =>
    idOf(owner.post('/notices', { ...notice, propertyIds: [await get('home')] }))
}

export const calls = {
  'GET /notices': own([...team, ...tenant]),
  'POST /notices': naming(team, { ...notice, propertyIds: ['$home'] }),
  'GET /notices/:id': about(team, '$buildingNotice'),
  'PATCH /notices/:id': about(team, '$buildingNotice', { ...notice, propertyIds: ['$home'] }),
  'DELETE /notices/:id': about(team, '$buildingNotice')
}
