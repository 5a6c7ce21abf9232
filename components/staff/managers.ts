import { positionOf } from '@/contract/rights'
import type { StaffMember } from '@/contract/staff'
import { plural } from '@/utils/text'

type Rights = Pick<StaffMember, 'manages'>

export const isManager = ({ manages }: Rights): boolean =>
  positionOf({ role: 'staff', manages }) === 'manager'

export const describeManager = ({ manages }: Rights): string =>
  `Manager of ${manages === 'all' ? 'all properties' : plural(manages.length, 'property', 'properties')}`
