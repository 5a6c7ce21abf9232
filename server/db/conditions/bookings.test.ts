import { eq } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { bookingStatuses, isHeld, statusAt } from '@/contract/bookings/rules'
import { addDays, after, instantAt } from '@/contract/time'

import { addBooking } from '../../testing/bookings'
import { addListing } from '../../testing/listings'
import { useServer } from '../../testing/use-server'
import { bookings } from '../schema/bookings'
import { bookingStatusAt, isActiveBooking, isLiveBooking } from './bookings'

const server = useServer()

const DAY = '2027-03-10'
/** Midnight in India on one of a few days, or a millisecond to either side. */
const anyMoment = fc
  .tuple(fc.nat(3), fc.integer({ min: -1, max: 1 }))
  .map(([days, offset]) => after(instantAt(addDays(DAY, days)), offset))

const anyBooking = fc
  .tuple(fc.constantFrom(...bookingStatuses), fc.nat(2), fc.nat(1), fc.option(anyMoment))
  .map(([status, start, length, holdEnd]) => {
    const holdExpiresAt = ['pending_payment', 'failed'].includes(status) ? holdEnd : null
    return {
      status,
      startDate: addDays(DAY, start),
      endDate: addDays(DAY, start + length),
      holdExpiresAt,
      holdsBed: !!holdExpiresAt || ['confirmed', 'active'].includes(status)
    }
  })

test('SQL and the contract agree on a booking’s status, at every moment', async () => {
  const listing = await addListing(server, await server.person('owner'))
  const { id } = await addBooking(server, listing, await server.person('tenant'))
  await fc.assert(
    fc.asyncProperty(anyBooking, anyMoment, async (booking, now) => {
      const [inSql] = await server.ctx.db
        .update(bookings)
        .set(booking)
        .where(eq(bookings.id, id))
        .returning({
          status: bookingStatusAt(now),
          isLive: isLiveBooking(now),
          isActive: isActiveBooking(now)
        })
      const status = statusAt(booking, now)
      const holdsDates = isHeld(booking, now) && now < instantAt(addDays(booking.endDate, 1))
      expect(inSql).toEqual({
        status,
        isLive: holdsDates || ['confirmed', 'active'].includes(status),
        isActive: status === 'active'
      })
    }),
    { numRuns: 400 }
  )
})
