import fc from 'fast-check'
import { expect, it } from 'vitest'

import { identifier, phone } from './contacts'

it('reads an Indian number whatever its prefix and spacing', () => {
  const gaps = fc.array(fc.constantFrom('', '', ' ', '-', '\u00A0'), {
    minLength: 10,
    maxLength: 10
  })
  fc.assert(
    fc.property(fc.constantFrom('', '0', '+91', '91', '0091', '\u202A+91'), gaps, (prefix, gap) => {
      const typed = [...'9160912345'].map((digit, index) => gap[index] + digit).join('')
      expect(phone.parse(prefix + typed)).toBe('+919160912345')
    })
  )
})

it('keeps a foreign number, and ignores the case and padding of an e-mail address', () => {
  expect(identifier.parse('+1 212 555 0123')).toBe('+12125550123')
  expect(identifier.parse('  Asha.Rao@Example.COM ')).toBe('asha.rao@example.com')
})

it.each(['', '12345', 'call 9160912345', 'a@b', 'a@b.com\r\nBcc: c@d.com'])(
  'refuses %j',
  (typed) => {
    expect(identifier.safeParse(typed).error?.issues[0].message).toMatch(/Enter a valid/)
  }
)
