import { button } from '../support/tickets'

const mostOwed = async (owner) => `/payables/${(await owner.get('/payables')).items[0].assigneeId}`
const shared = async (owner) => `/tickets/${(await owner.get('/resident-shares')).items[0].id}`
const tap = (name) => (page) => button(page, name).click()
const openTab = (name) => (page) => page.getByRole('tab', { name }).click()

// prettier-ignore
export default [
  { name: 'to-pay', as: 'owner', path: '/payables', shows: 'You owe', docs: true },
  { name: 'to-pay-shares', as: 'owner', path: '/payables', steps: openTab(/^Residents/), shows: 'Plumbing #' },
  { name: 'pay-person', as: 'owner', path: mostOwed, shows: 'Unpaid', docs: true },
  { name: 'pay-record', as: 'owner', path: mostOwed, steps: tap('Record payment'), shows: 'Reference', docs: true },
  { name: 'pay-payments', as: 'owner', path: mostOwed, steps: openTab('Payments'), shows: 'Undo' },
  { name: 'my-pay', as: 'staff', path: ({ id }) => `/payables/${id}`, shows: 'Unpaid' },
  {
    name: 'resident-share',
    as: 'owner',
    path: shared,
    steps: (page) => button(page, 'Mark settled').scrollIntoViewIfNeeded(),
    docs: true
  },
  { name: 'resident-share-change', as: 'owner', path: shared, steps: tap('Change'), shows: 'never the full cost' },
  { name: 'ticket-costs-paid', as: 'owner', path: shared, steps: tap(/^Parts:/), shows: 'Paid directly' }
]
