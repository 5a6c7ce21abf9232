import { and, eq, inArray, sql, type Column, type SQL } from 'drizzle-orm'

import type { RecordLinkKind, Role } from '@/contract/endpoint'
import { managesProperty, rightsOf, type ManagedProperties, type Right } from '@/contract/rights'

import type { UserRow } from './db/schema/accounts'

export interface LinkAccess {
  kind: RecordLinkKind
  /** The one record that it opens. */
  subjectId: string
  isReadOnly: boolean
}

/** Who acts, for which owner, on which properties and with which rights. Read afresh for each request. */
export interface Actor<R extends Role | null = Role | null> {
  /** The person, whom history names. */
  id: string
  name: string
  phone: string | null
  role: R
  /** An owner's own id, or a staff member's employer. */
  ownerId: R extends 'owner' | 'staff' ? string : null
  /** An owner manages `all`. */
  manages: ManagedProperties
  rights: readonly Right[]
  /** Set when they came by a link. */
  link?: LinkAccess
}

/** An actor who made a request. A link's hash stands for its session. */
export type SignedIn<R extends Role | null = Role | null> = Actor<R> & { sessionId: string }

type Person = Pick<UserRow, 'id' | 'name' | 'phone' | 'role' | 'ownerId' | 'manages'>

export function actorOf<P extends Person>(person: P): Actor<P['role']> {
  const { id, name, phone, role } = person
  const scope =
    role === 'owner'
      ? { ownerId: id, manages: 'all' }
      : { ownerId: person.ownerId, manages: person.manages }
  return { id, name, phone, role, ...scope, rights: rightsOf(person) } as Actor<P['role']>
}

/** The access filter for records of the properties that the actor owns or manages. */
export function managedBy({ ownerId, manages }: Actor, owner: Column, property: Column): SQL {
  if (!ownerId) return sql`false`
  return sql`${and(eq(owner, ownerId), manages === 'all' ? undefined : inArray(property, manages))}`
}

/** The same, for a record in hand. */
export const isManagedBy = (
  actor: Actor,
  record: { ownerId: string; propertyId: string }
): boolean => actor.ownerId === record.ownerId && managesProperty(actor, record.propertyId)
