import { radio } from '../support/tickets'

const soonest = async (owner) => `/schedules/${(await owner.get('/schedules')).items[0].id}`

export default [
  { name: 'schedules', as: 'owner', path: '/schedules', shows: 'Next: ', docs: true },
  { name: 'schedule', as: 'owner', path: soonest, shows: 'Completed', docs: true },
  {
    name: 'schedule-edit',
    as: 'owner',
    path: async (owner) => `${await soonest(owner)}/edit`,
    shows: 'Next day'
  },
  {
    name: 'schedule-new',
    as: 'owner',
    path: '/schedules/new',
    steps: (page) => radio(page, 'Water tank').click(),
    docs: true
  },
  {
    name: 'schedule-custom',
    as: 'manager',
    path: '/schedules/new',
    steps: (page) => radio(page, 'Custom').click(),
    shows: 'weeks'
  }
]
