import type { ManagedProperties } from '@/contract/rights'

import { hook } from '../../hooks'

interface Employment {
  ownerId: string
  userId: string
}

/** Runs once a staff member or a tradesperson has left, with both accounts locked. */
export const staffLeft = hook<Employment>('staff left')

/** Runs once the rights have changed, with both accounts locked. A manager who leaves goes to none first. */
export const managerChanged = hook<
  Employment & { before: ManagedProperties; after: ManagedProperties }
>('manager changed')

export const tradespersonRenumbered = hook<Employment>('tradesperson renumbered')
