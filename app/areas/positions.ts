import type { Position } from '@/contract/rights'

/** Those who run a property. */
export const team: readonly Position[] = ['owner', 'manager']

export const everyone: readonly Position[] = ['tenant', ...team, 'staff']
