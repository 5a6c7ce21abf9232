import fc from 'fast-check'
import { expect, test } from 'vitest'

import { previewOf } from './chat'

test('a preview is one line of at most 120 whole characters', () => {
  const letters = fc.array(fc.constantFrom('a', 'क', '🙏', '$'), { minLength: 115, maxLength: 125 })
  const property = fc.property(letters, (all) => {
    const kept = all.length > 120 ? [...all.slice(0, 119), '…'] : all
    expect(previewOf(all.join(''), false)).toBe(kept.join(''))
  })
  fc.assert(property, { seed: 7 })
  expect(previewOf('One\n\n two', true)).toBe('One two')
})
