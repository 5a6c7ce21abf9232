import { about, both, idOf, open, own, owner, signed, tenant } from '../shorthand'

const stay = { startDate: '2027-09-01', unit: 'month', quantity: 1 }
const success = { outcome: 'success' }

export const makers = {
  async hold({ tenant, get }) {
    const stay = { startDate: '2027-06-01', unit: 'month', quantity: 1 }
    return idOf(tenant.post('/bookings', { ...stay, propertyId: await get('listing') }))
  },
  checkout: async ({ tenant, get }) => tenant.post(`/bookings/${await get('hold')}/pay`),
  order: async ({ get }) => (await get('checkout')).providerOrderId,
  payment: async ({ get }) => new URL((await get('checkout')).checkoutUrl).pathname.split('/')[2],
  async paidBooking({ server, get }) {
    await server.anonymous.post(`/demo/payments/${await get('order')}`, { outcome: 'success' })
    return get('hold')
  }
}

// prettier-ignore
export const calls = {
  'GET /properties/:id/booking-options': own(tenant, undefined, ['$listing']),
  'GET /properties/:id/quote': own(tenant, stay, ['$listing']),
  'POST /bookings': own(tenant, { ...stay, startDate: '2027-12-01', propertyId: '$home' }),
  'GET /bookings': own(both),
  'GET /bookings/:id': about(both, '$hold'),
  'POST /bookings/:id/cancel': about(tenant, '$hold'),
  'POST /bookings/:id/release': about(owner, '$hold'),
  'POST /bookings/:id/pay': about(tenant, '$hold'),
  'POST /bookings/:id/pay/cancel': about(tenant, '$hold'),
  'GET /payments/:id/checkout': signed(404, ['$payment']),
  'POST /payments/:id/callback': signed(404, ['$payment']),
  'POST /webhooks/razorpay': signed(400),
  'GET /occupancy': own(owner),
  'GET /income': own(owner),
  'GET /income/:month': own(owner, undefined, ['2027-01']),
  'POST /demo/payments/:providerOrderId': open(success, ['$order']),
  'POST /demo/razorpay/checkout/:providerOrderId': open(success, ['$order'])
}
