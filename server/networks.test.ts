import fc from 'fast-check'
import { expect, it } from 'vitest'

import { networkOf } from './networks'

const groups = fc.array(fc.integer({ min: 1, max: 0xffff }), { minLength: 4, maxLength: 4 })
const written = (...parts) =>
  parts
    .flat()
    .map((part) => part.toString(16))
    .join(':')

it('counts two IPv6 addresses as one exactly when they share a /64', () => {
  fc.assert(
    fc.property(groups, groups, groups, fc.nat(3), (prefix, host, otherHost, changed) => {
      const network = networkOf(written(prefix, host))
      expect(networkOf(written(prefix, otherHost).toUpperCase())).toBe(network)
      expect(networkOf(written(prefix.with(changed, prefix[changed] ^ 1), host))).not.toBe(network)
    })
  )
})

it.each([
  ['2001:db8::1', '2001:db8:0:0::/64'],
  ['2001:0db8:0000:0000:ffff::', '2001:db8:0:0::/64'],
  ['[2001:db8::1]:51234', '2001:db8:0:0::/64'],
  ['203.0.113.7', '203.0.113.7'],
  ['203.0.113.7:51234', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['unknown', 'unknown']
])('counts %s as %s', (address, network) => {
  expect(networkOf(address)).toBe(network)
})
