import { addDays } from '@/contract/time'

const GUEST = '+919000070020'
const OWED_A_REFUND = '+919000070021'

const first = async (person, query) => (await person.get(`/bookings?${query}`)).items[0]
const detail = (query) => async (person) => `/bookings/${(await first(person, query)).id}`
const press = (scope, name) => scope.getByRole('button', { name }).click()

const listingId = async (person, query) => (await person.get(`/properties?${query}`)).items[0].id
const book = (query) => async (person) => `/properties/${await listingId(person, query)}/book`

/** Far ahead and with another owner, so that no other screen shows it. */
const pay = (daysAhead) => async (guest) => {
  const propertyId = await listingId(guest, 'q=Pune&type=flat')
  const { today } = await guest.get(`/properties/${propertyId}/booking-options`)
  const stay = { propertyId, startDate: addDays(today, daysAhead), unit: 'month', quantity: 3 }
  return `/bookings/${(await guest.post('/bookings', stay)).id}/pay`
}

export default [
  { name: 'book-now', as: 'tenant', path: book('q=Baner&type=flat'), shows: 'Total', docs: true },
  {
    name: 'book-unavailable',
    as: 'tenant',
    path: book('q=Powai&type=flat'),
    steps: async (page) => {
      await press(page, 'Previous month')
      await page
        .getByRole('radio', { name: /taken$/ })
        .last()
        .click()
    },
    shows: 'These dates are unavailable'
  },
  {
    name: 'book-mansion',
    as: 'tenant',
    path: book('q=Juhu&type=mansion'),
    steps: (page) => page.getByText('We hold these dates').scrollIntoViewIfNeeded(),
    shows: /UPI.* usually allow/
  },
  {
    name: 'payment-sheet',
    as: GUEST,
    path: pay(400),
    steps: (page) => page.getByText('No money moves').waitFor(),
    docs: true
  },
  {
    name: 'payment-failed',
    as: GUEST,
    path: pay(400),
    steps: (page) => press(page, 'Fail the payment'),
    shows: 'Payment failed'
  },
  {
    name: 'payment-confirmed',
    as: GUEST,
    path: pay(400),
    steps: (page) => press(page, 'Pay successfully'),
    shows: 'We have let'
  },
  {
    name: 'payment-lapsed',
    as: GUEST,
    path: async (guest) => `${await detail('status=failed')(guest)}/pay`,
    shows: 'You already have a booking here'
  },
  {
    name: 'payment-waiting',
    as: GUEST,
    path: pay(600),
    steps: (page) => press(page, 'Slow bank'),
    shows: 'Waiting for your bank'
  },
  {
    name: 'refund-delayed',
    as: OWED_A_REFUND,
    path: detail('status=cancelled'),
    shows: /Refund of .* delayed/
  },
  { name: 'bookings', as: 'tenant', path: '/bookings', shows: 'Rain Tree Villa' },
  { name: 'booking', as: 'tenant', path: detail('period=upcoming'), shows: 'Total', docs: true },
  {
    name: 'booking-cancel',
    as: 'tenant',
    path: detail('period=upcoming'),
    steps: (page) => press(page, 'Cancel booking'),
    shows: 'Cancel this booking?'
  },
  { name: 'dashboard', as: 'owner', path: '/dashboard', shows: 'PG beds', docs: true },
  {
    name: 'income-month',
    as: 'owner',
    path: async (owner) =>
      `/income/${(await owner.get('/income')).items.find((month) => month.refunded).month}`,
    shows: 'Refunded'
  },
  {
    name: 'owner-bookings',
    as: 'owner',
    path: '/requests/bookings?period=active',
    shows: 'Room',
    docs: true
  },
  {
    name: 'booking-release',
    as: 'owner',
    path: detail('status=pending_payment'),
    steps: (page) => press(page, 'Release hold'),
    shows: 'Release these dates?'
  },
  { name: 'booking-refunded', as: 'owner', path: detail('status=cancelled'), shows: 'Refund of' },
  {
    name: 'booking-resident',
    as: 'owner',
    path: async (owner) => {
      const { items } = await owner.get('/bookings?period=active&limit=100')
      return `/bookings/${items.find(({ source }) => source === 'resident').id}`
    },
    shows: 'End stay'
  }
]
