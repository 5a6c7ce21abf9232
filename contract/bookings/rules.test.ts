import fc from 'fast-check'
import { expect, it } from 'vitest'

import { addDays } from '../time'
import { isRefundableByRazorpay, refundTermsOf } from './rules'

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
