import { positionOf, type Position } from '@/contract/rights'

import { useMe } from './useMe'

/** For screens behind onboarding, where everyone has a role. */
export const usePosition = (): Position => positionOf(useMe()) as Position
