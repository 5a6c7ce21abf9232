import difference from 'lodash/difference'

import type { User } from '@/contract/accounts'
import type { ManagedProperties } from '@/contract/rights'

type Access = Pick<User, 'role' | 'ownerId' | 'manages'>

const covers = (wider: ManagedProperties, narrower: ManagedProperties): boolean =>
  wider === 'all' || (narrower !== 'all' && difference(narrower, wider).length === 0)

/** `lost` when anything that they could read before may now be closed to them. */
export function accessChange(before: Access, after: Access): 'lost' | 'gained' | null {
  if (!before.role) return null
  const hasMoved = before.role !== after.role || before.ownerId !== after.ownerId
  if (hasMoved || !covers(after.manages, before.manages)) return 'lost'
  return covers(before.manages, after.manages) ? null : 'gained'
}
