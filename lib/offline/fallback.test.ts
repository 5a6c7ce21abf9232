import { getBooking, listBookings } from '@/contract/bookings'
import { addDays, dayOf } from '@/contract/time'

import { noteChange } from './changes'
import { eraseCopies, keepCopy, openCopies, readForCopy } from './copies'
import { copyWhenOffline } from './fallback'

const read = async (endpoint, args, answer) =>
  keepCopy(endpoint, args, await readForCopy(endpoint, args, async () => answer))
const offline = (endpoint, args) => copyWhenOffline(endpoint, args, ['booking'])

beforeEach(() => openCopies('asha'))
afterEach(eraseCopies)

it('opens a booking from its row or its own copy, whichever was read later', async () => {
  await read(getBooking, { id: 'a' }, { id: 'a', status: 'pending_payment' })
  noteChange({ topic: 'booking' })
  await read(listBookings, {}, { items: [{ id: 'a', status: 'confirmed' }] })
  expect(offline(getBooking, { id: 'a' }).status).toBe('confirmed')
  noteChange({ topic: 'booking' })
  await read(getBooking, { id: 'a' }, { id: 'a', status: 'cancelled' })
  expect(offline(getBooking, { id: 'a' }).status).toBe('cancelled')
})

it.each([
  [2, { items: [] }],
  [0, undefined]
])(
  'with a stay that starts in %i days, the empty active list reads as %j',
  async (days, active) => {
    const stay = { status: 'confirmed', startDate: addDays(dayOf(Date.now()), days) }
    await read(listBookings, { period: 'upcoming' }, { items: [stay] })
    await read(listBookings, { period: 'active' }, { items: [] })
    expect(offline(listBookings, { period: 'active' })).toEqual(active)
  }
)
