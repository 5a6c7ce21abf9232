import { Command } from 'commander'
import { afterEach, expect, test, vi } from 'vitest'

import { DAY } from '@/contract/time'

import { addListing } from '../testing/listings'
import { useBookings } from '../testing/payments'
import { backOfficeCommands } from './back-office'

const { server, scene, book, pass, ledger, incomeOf } = useBookings()

vi.mock('./installation', () => ({
  withDatabase: (_flags, work) => server.ctx.database.transaction(work)
}))
vi.mock('../gateways/clock', () => ({ systemClock: { now: () => server.clock.now() } }))
afterEach(() => vi.restoreAllMocks())

async function run(...words) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {})
  const program = new Command()
  for (const command of backOfficeCommands) program.addCommand(command)
  await program.parseAsync(words, { from: 'user' })
  return log.mock.lastCall[0]
}

test('the back office lists a waiting listing, verifies it and takes the tick back', async () => {
  const owner = await server.person('owner')
  const { id } = await addListing(server, owner, { title: 'Two\nlines\u001b[2J' })
  await addListing(server, owner, { status: 'draft' })
  const isVerified = async () => (await owner.get(`/properties/${id}`)).verified

  expect((await run('unverified')).split('\n')).toEqual([
    `${id}  Two lines [2J`,
    '  12, 5th Cross, 6th Block, Bengaluru',
    expect.stringContaining(owner.phone)
  ])
  expect(await run('verify', id)).toBe('Verified: Two lines [2J')
  expect(await isVerified()).toBe(true)
  expect(await run('unverified')).toBe('No listing is waiting.')

  await run('unverify', ` ${id.toUpperCase()}`)
  expect(await isVerified()).toBe(false)
  await expect(run('verify', 'nonsense')).rejects.toThrow('No listing has the id nonsense')
})

test('it lists a refund that is too old for Razorpay, and records it as paid another way', async () => {
  server.ctx.log.level = 'silent'
  const { owner, listing, tenant } = await scene({ title: 'Garden flat' })
  const booking = await book(tenant, listing, { startDate: '2029-12-01' })
  const [{ id, providerPaymentId }] = (await booking.read()).payments
  const settle = (reference = 'NEFT N123') => run('settle-refund', id, reference)
  const told = async () => (await tenant.get('/notifications')).items.map(({ title }) => title)
  await expect(settle()).rejects.toThrow('No refund is owed')

  await pass(200 * DAY)
  await tenant.post(`/bookings/${booking.id}/cancel`)
  await expect(settle()).rejects.toThrow('would pay it twice')
  await pass(0)
  await pass(DAY)
  expect((await run('failed-refunds')).split('\n')).toEqual([
    `${id}  ₹45,000 to ${tenant.name}, ${tenant.phone}`,
    `  Garden flat, paid 2027-01-06 as ${providerPaymentId}`,
    '  The payment is more than 6 months old, and cannot be refunded.',
    '  Razorpay is asked again on 2027-07-27 at 10:00 IST'
  ])
  expect(await told()).toEqual(['Your refund of ₹45,000 is delayed', 'Booking confirmed'])
  await expect(tenant.delete('/me')).rejects.toThrow('arranging it another way')

  await expect(settle(' ')).rejects.toThrow('Enter the transfer’s reference')
  await expect(run('settle-refund', booking.id, 'N1')).rejects.toThrow('No payment has the id')
  expect(await settle()).toBe('Settled: ₹45,000, NEFT N123')
  await expect(settle()).rejects.toThrow('already been made')
  await pass(DAY)

  expect((await booking.read()).payments).toMatchObject([
    { status: 'refunded', refundStatus: 'processed', refundReference: 'NEFT N123' }
  ])
  expect((await told())[0]).toBe('₹45,000 refunded')
  expect((await ledger(booking)).refunded).toEqual([])
  expect(await incomeOf(owner)).toEqual({ '2027-01': 4_500_000, '2027-07': -4_500_000 })
  expect(await run('failed-refunds')).toBe('No refund has failed.')
  await tenant.delete('/me')
  expect((await owner.get(`/bookings/${booking.id}`)).payments[0].refundReference).toBe('removed')
  await owner.delete('/me')
})
