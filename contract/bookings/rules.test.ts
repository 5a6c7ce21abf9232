import fc from 'fast-check'
import { expect, it } from 'vitest'

import { addDays } from '../time'
import { can, isRefundableByRazorpay, refundTermsOf, whyNot } from './rules'

it('promises a plain refund only when Razorpay can make it on every day of cancelling', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(250), (sinceEpoch, ahead) => {
      const today = addDays('2027-01-01', sinceEpoch)
      const refundable = Array.from({ length: ahead }, (_, days) =>
        isRefundableByRazorpay(today, addDays(today, days))
      )
      const expected = refundable.every(Boolean) ? 'full' : 'full_maybe_manual'
      expect(refundTermsOf(addDays(today, ahead), today)).toBe(ahead ? expected : 'none')
    })
  )
})

const NOW = '2027-01-06T04:30:00Z'
const held = { holdExpiresAt: '2027-01-06T04:30:01Z' }

it.each([
  [{ status: 'pending_payment', ...held }, null, null, null],
  [{ status: 'failed', ...held }, null, null, null],
  [
    { status: 'pending_payment', holdExpiresAt: NOW },
    'hold_expired',
    'cannot_cancel',
    'hold_expired'
  ],
  [{ status: 'confirmed' }, 'already_paid', null, 'not_a_hold'],
  [{ status: 'confirmed', startDate: '2027-01-06' }, 'already_paid', 'cannot_cancel', 'not_a_hold'],
  [{ status: 'confirmed', source: 'resident' }, 'already_paid', 'cannot_cancel', 'not_a_hold'],
  [{ status: 'cancelled' }, 'cancelled', 'cannot_cancel', 'hold_expired']
])('answers pay, cancel and release on %j with %s, %s and %s', (fields, ...codes) => {
  const stay = { startDate: '2027-01-07', endDate: '2027-02-06' }
  const booking = { ...stay, source: 'app', holdExpiresAt: null, ...fields }
  const actions = ['pay', 'cancel', 'release']
  expect(actions.map((action) => whyNot(action, booking, NOW)?.code ?? null)).toEqual(codes)
  expect(actions.map((action) => can(action, booking, NOW))).toEqual(codes.map((code) => !code))
})
