import { and, eq, isNull, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm'

import type { VisitSide } from '@/contract/visits'

import { isManagedBy, managedBy, type Actor } from '../../actor'
import { properties } from '../../db/schema/properties'
import { visits, type StoredEvent, type VisitRow } from '../../db/schema/visits'
import type { Placeholders } from '../../db/tuned'

/** A value, or its placeholder in a prepared query. */
export type Bound<Value> = Value | Placeholder<string, Value>

/** The visits that someone may see: a visitor's own, or an owner's at all or some properties. */
export interface Scope {
  side: VisitSide
  /** The visitor's, or the owner's. */
  id: Bound<string>
  propertyIds: Bound<string[]> | null
}

export const scopeOf = ({ id, ownerId, manages }: Actor) =>
  (ownerId
    ? { side: 'owner', id: ownerId, propertyIds: manages === 'all' ? null : manages }
    : { side: 'tenant', id, propertyIds: null }) satisfies Scope

// A prepared query is built for a scope's shape, and run with its values.
export interface ScopeShape {
  side: VisitSide
  managesSome: boolean
}
export interface ScopeValues {
  scopeId: string
  managed: string[]
}

export function splitScope(actor: Actor): { shape: ScopeShape; values: ScopeValues } {
  const { side, id, propertyIds } = scopeOf(actor)
  return {
    shape: { side, managesSome: !!propertyIds },
    values: { scopeId: id, managed: propertyIds ?? [] }
  }
}

export const preparedScope = (
  { side, managesSome }: ScopeShape,
  { scopeId, managed }: Pick<Placeholders<ScopeValues>, keyof ScopeValues>
): Scope => ({ side, id: scopeId, propertyIds: managesSome ? managed : null })

type Columns = Record<'tenantId' | 'ownerId' | 'propertyId', Column>

/** The access filter. */
export function inScope({ side, id, propertyIds }: Scope, table: Columns = visits): SQL {
  const isTheirs = sql`${side === 'tenant' ? table.tenantId : table.ownerId} = ${id}`
  if (!propertyIds) return isTheirs
  return sql`(${isTheirs} and ${table.propertyId} = any(${sql.param(propertyIds)}::uuid[]))`
}

export const visibleTo = (actor: Actor): SQL => inScope(scopeOf(actor))

export const isManagedListing = (actor: Actor, id: string): SQL | undefined =>
  and(
    eq(properties.id, id),
    managedBy(actor, properties.ownerId, properties.id),
    isNull(properties.archivedAt)
  )

type Parties = Pick<VisitRow, 'ownerId' | 'propertyId'>

export const sideOf = (actor: Actor, visit: Parties): VisitSide =>
  isManagedBy(actor, visit) ? 'owner' : 'tenant'

export type Author = Pick<StoredEvent, 'managerId'> & { by: VisitSide }

/** How history records that this person did something to this visit. */
export function authorOf(actor: Actor, visit: Parties): Author {
  const by = sideOf(actor, visit)
  return by === 'owner' && actor.id !== visit.ownerId ? { by, managerId: actor.id } : { by }
}

/** The person behind an event, unless the clock or another visit caused it. */
export function actorIdOf(
  visit: Pick<VisitRow, 'tenantId' | 'ownerId'>,
  { by, managerId }: StoredEvent
): string | undefined {
  if (!by) return undefined
  return by === 'tenant' ? visit.tenantId : (managerId ?? visit.ownerId)
}
