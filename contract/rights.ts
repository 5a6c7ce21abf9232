import { z } from 'zod'

import type { Role } from './endpoint'

/** What an owner can share with a manager. All else of theirs asks for the owner's role. */
export const rights = ['manageTickets', 'manageVisits', 'manageResidents'] as const
export type Right = (typeof rights)[number]

/** The properties where someone's rights hold. `all` covers those added later too. */
export const managedProperties = z.union([z.literal('all'), z.array(z.string())])
export type ManagedProperties = z.output<typeof managedProperties>

/** A role, with managers told apart from plain staff. */
export type Position = Role | 'manager'

interface Member<R extends Role | null = Role | null> {
  role: R
  manages: ManagedProperties
}

export function positionOf<R extends Role | null>({ role, manages }: Member<R>): R | 'manager' {
  return role === 'staff' && (manages === 'all' || manages.length > 0) ? 'manager' : role
}

export function rightsOf(member: Member): readonly Right[] {
  const position = positionOf(member)
  return position === 'owner' || position === 'manager' ? rights : []
}

/** For one of their own owner's properties. */
export const managesProperty = ({ role, manages }: Member, propertyId: string): boolean =>
  role === 'owner' || manages === 'all' || manages.includes(propertyId)
