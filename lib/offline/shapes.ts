import memoize from 'lodash/memoize'

import type { Endpoint } from '@/contract/endpoint'

/**
 * A fingerprint of what a call answers, taken from its schema. Adding, dropping or retyping a field
 * changes it, so nobody has to remember to raise a version.
 */
export const shapeOf = memoize(({ response }: Endpoint): number => {
  const schema = JSON.stringify(response.toJSONSchema({ unrepresentable: 'any' }))
  let hash = 0
  for (let at = 0; at < schema.length; at++)
    hash = (Math.imul(hash, 31) + schema.charCodeAt(at)) | 0
  return hash
})
