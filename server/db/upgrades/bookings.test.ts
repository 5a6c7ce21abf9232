import { randomUUID } from 'node:crypto'

import { expect, onTestFinished, test } from 'vitest'

import { attemptPayment } from '../../demo/razorpay/ledger'
import { addEntity } from '../../demo/razorpay/store'
import { syncOrder } from '../../domains/payments/reconcile'
import { findPayment } from '../../domains/payments/queries'
import { databaseBefore } from '../../testing/database'
import { startTestServer } from '../../testing/server'
import { migrate } from '../migrate'

const [ownerId, tenantId, propertyId, bookingId] = Array.from({ length: 4 }, () => randomUUID())

/** A held booking as 0.2.0 left it after two attempts, with an order for each. */
const storedBy020 = (lastStatus) => `
  insert into users (id, role, name, phone, created_at) values
    ('${ownerId}', 'owner', 'Omkar Owner', '+919845000001', '2027-01-01'),
    ('${tenantId}', 'tenant', 'Asha Tenant', '+919845000002', '2027-01-01');
  insert into properties (id, owner_id, title, type, description, address, area, city, city_key,
    postal_code, lat, lng, rent_monthly, deposit, amenities, amenity_keys, bedrooms, status,
    slot_start, slot_end, created_at)
  values ('${propertyId}', '${ownerId}', 'Garden flat', 'flat', '', '4, Lake Road', 'Hebbal',
    'Bengaluru', 'bengaluru', '560024', 13.03, 77.59, 1500000, 3000000, '{}', '{}', 2, 'available',
    '09:00', '20:00', '2027-01-01');
  insert into bookings (id, property_id, owner_id, tenant_id, start_date, end_date, unit, quantity,
    rent, deposit, total, status, bed, holds_bed, hold_expires_at, created_at)
  values ('${bookingId}', '${propertyId}', '${ownerId}', '${tenantId}', '2027-02-01', '2027-02-28',
    'month', 1, 1500000, 3000000, 4500000, '${lastStatus === 'failed' ? 'failed' : 'pending_payment'}',
    1, true, '2027-01-06T04:40Z', '2027-01-06T04:25Z');
  insert into payments (booking_id, owner_id, amount, deposit, currency, provider_order_id, status,
    created_at)
  select '${bookingId}', '${ownerId}', 4500000, 3000000, 'INR', name, status, '2027-01-06T04:26Z'
  from (values ('order_1', 'failed'), ('order_2', '${lastStatus}')) as orders (name, status)`

test.each(['failed', 'created'])(
  'a booking that 0.2.0 gave two orders, the last %s, keeps its place and is paid once',
  async (lastStatus) => {
    const database = await databaseBefore('0011')
    await database.transaction((_db, runScript) => runScript(storedBy020(lastStatus)))
    await migrate(database)
    const server = await startTestServer({ database, now: '2027-01-06T04:30:00Z' })
    onTestFinished(server.close)
    const { ctx } = server
    const tenant = server.as({ id: tenantId })
    const read = () => tenant.get(`/bookings/${bookingId}`)
    const pay = () => tenant.try.post(`/bookings/${bookingId}/pay`)

    const orders = []
    for (const name of ['order_1', 'order_2']) {
      const { id } = await addEntity(ctx, {
        entity: 'order',
        amount: 4_500_000,
        currency: 'INR',
        status: 'created'
      })
      await ctx.db.execute(
        `update payments set provider_order_id = '${id}' where provider_order_id = '${name}'`
      )
      orders.push(id)
    }
    const [first, last] = orders
    expect(await read()).toMatchObject({
      property: {
        title: 'Garden flat',
        address: '4, Lake Road',
        area: 'Hebbal',
        city: 'Bengaluru'
      },
      payments: [{ status: 'failed', convenienceFee: 0, awaitsBank: false }, { status: lastStatus }]
    })

    await attemptPayment(ctx, first, 'declined')
    expect((await pay()).body.providerOrderId).toBe(last)
    expect((await read()).status).toBe('pending_payment')
    await attemptPayment(ctx, first, 'atBank')
    expect((await pay()).body.error.code).toBe('payment_in_progress')

    await tenant.post(`/demo/payments/${last}`, { outcome: 'success' })
    await attemptPayment(ctx, first, 'captured')
    await syncOrder(ctx, await findPayment(ctx, 'providerOrderId', first))
    await server.runJobs()
    expect(await read()).toMatchObject({
      status: 'confirmed',
      payments: [
        { status: 'refunded', refundReason: 'duplicate' },
        { status: 'paid', isIncome: true }
      ]
    })
  }
)
