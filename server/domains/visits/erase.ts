import { eq, inArray, sql, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { properties } from '../../db/schema/properties'
import { visits, visitSettings, type StoredEvent } from '../../db/schema/visits'
import { eraseGuests } from '../people'
import { dropRules } from './availability-service'
import { rememberPlans } from './plans-service'
import { visitorIdsOf } from './visitor-queries'
import { withdraw } from './withdrawal'

/** For a tenant who takes another role. The caller holds their lock. */
export const withdrawVisitsOf = (tx: Context, { id }: { id: string }): Promise<void> =>
  withdraw(tx, eq(visits.tenantId, id), 'tenant_left')

const asJson = (value: object): SQL => sql`${JSON.stringify(value)}::text::jsonb`

/** Blanks what was typed with the events that match `author`, and a reason that repeats it. */
async function blankWords(tx: Context, among: SQL, author: Partial<StoredEvent>): Promise<void> {
  await tx.db
    .update(visits)
    .set({
      note: author.by === 'tenant' ? null : undefined,
      plans: author.by === 'tenant' ? null : undefined,
      reason: sql`case when not ${visits.history} @> jsonb_build_array(
        ${asJson(author)} || jsonb_build_object('text', ${visits.reason})) then ${visits.reason} end`,
      history: sql`(
        select jsonb_agg(case when event @> ${asJson(author)} then event - 'text' else event end
          order by position)
        from jsonb_array_elements(${visits.history}) with ordinality as events(event, position))`
    })
    .where(among)
}

// The first condition is the index's own.
const hasEventsBy = (managerId: string): SQL =>
  sql`${visits.history} @? '$[*].managerId' and ${visits.history} @> ${asJson([{ managerId }])}`

const isAnyOf = (tenantIds: string[]): SQL =>
  sql`${visits.tenantId} = any(${sql.param(tenantIds)}::uuid[])`

/** Every part is erased, since a person may have held another role before their present one. */
export async function eraseVisits(tx: Context, { id }: { id: string }): Promise<void> {
  const asTenant = eq(visits.tenantId, id)
  const asOwner = eq(visits.ownerId, id)
  await withdraw(tx, asTenant, 'tenant_deleted')
  await withdraw(tx, asOwner, 'owner_deleted')
  await blankWords(tx, asTenant, { by: 'tenant' })
  await blankWords(tx, asOwner, { by: 'owner' })
  await blankWords(tx, hasEventsBy(id), { managerId: id })

  const visitorIds = await visitorIdsOf(tx, id)
  if (visitorIds.length) await blankWords(tx, isAnyOf(visitorIds), { by: 'tenant' })
  await eraseGuests(tx, visitorIds)

  const listings = tx.db
    .select({ id: properties.id })
    .from(properties)
    .where(eq(properties.ownerId, id))
  await tx.db.delete(visitSettings).where(inArray(visitSettings.propertyId, listings))
  await dropRules(tx, id)
  await rememberPlans(tx, id, null)
}
