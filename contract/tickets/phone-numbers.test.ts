import fc from 'fast-check'
import { expect, it } from 'vitest'

import { withoutPhones } from './phone-numbers'

it('removes a phone number however it is spaced', () => {
  const gaps = fc.array(fc.constantFrom('', '', ' ', '-', '.', ' - ', '/', '_', '–'), {
    minLength: 10,
    maxLength: 10
  })
  fc.assert(
    fc.property(fc.constantFrom('', '0', '+91', '+91 ', '91-'), gaps, (prefix, spacing) => {
      const typed = prefix + [...'9845012345'].map((digit, at) => spacing[at] + digit).join('')
      expect(withoutPhones(`Tap 2 drips. Call ${typed} first.`)).toMatch(
        /^Tap 2 drips\. Call [ ./_–-]*\[number removed\] first\.$/
      )
    })
  )
})

it('removes one in another script, and leaves other numbers as they were written', () => {
  expect(withoutPhones('Same. Call ९८४५० १२३४५')).toBe('Same. Call [number removed]')
  expect(withoutPhones('कमरा २०४, since 12-01-2027')).toBe('कमरा २०४, since 12-01-2027')
})
