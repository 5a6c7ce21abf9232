import { act } from '../../tickets'
import { about, all, idOf, manager, own, owner, staff, team, tenant } from '../shorthand'

const TIME = '2027-01-08T05:30:00Z'

const setTime = (_scene, holder) =>
  act(holder, { id: holder.opened.subjectId }, 'repair-time', { repairAt: TIME })

export const makers = {
  async quote({ owner, staff, get }) {
    await owner.patch('/tickets/quote-limits', { managerLimit: 200_000 })
    const { quotes } = await act(staff, { id: await get('task') }, 'quotes', { amount: 120_000 })
    return quotes.at(-1).id
  },
  timedTask: async ({ staff, get }) =>
    idOf(act(staff, { id: await get('task') }, 'repair-time', { repairAt: TIME }))
}

// prettier-ignore
export const calls = {
  'POST /tickets/:id/quotes': about(staff, '$task', { amount: 120_000, note: 'New mixer' }),
  'POST /tickets/:id/quotes/:quoteId/approve': about(team, ['$task', '$quote'], { note: 'Go ahead' }),
  'POST /tickets/:id/quotes/:quoteId/decline': about(team, ['$task', '$quote'], { note: 'Too high' }),
  'GET /tickets/quote-limits': own(owner),
  'PATCH /tickets/quote-limits': own(owner, { automaticLimit: 50_000, managerLimit: 200_000 }),
  'POST /tickets/:id/repair-time/accept': about(tenant, '$timedTask', { repairAt: TIME }),
  'POST /tickets/:id/repair-time/offer': about(tenant, '$timedTask', { times: ['2027-01-09T05:30:00Z'] }),
  'GET /tickets/:id/calendar.ics': { ...about([...all, ...manager], '$timedTask'), byLink: { before: setTime } }
}
