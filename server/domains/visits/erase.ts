import { eq, inArray, sql } from 'drizzle-orm'

import { otherSide, visitPath, visitRoles, type VisitSide } from '@/contract/visits'

import type { Context } from '../../context'
import { preparedForId } from '../../db/database'
import { properties } from '../../db/schema/properties'
import { ownerAvailability, visits, visitSettings } from '../../db/schema/visits'
import { forgetNotifications } from '../notifications'
import { tell, withdrawn } from './notices'
import { withdraw } from './withdrawal'

/** For a tenant who takes another role. The caller holds their lock. */
export async function withdrawVisitsOf(tx: Context, tenantId: string): Promise<void> {
  const reason = 'The tenant is no longer looking for a home.'
  for (const visit of await withdraw(tx, ['tenantId', tenantId], reason)) {
    await tell(tx, visit, withdrawn(visit, 'owner', true))
  }
}

const blankingWordsOf = (side: VisitSide) =>
  preparedForId(`blank_visit_words_of_${side}`, (db, userId) =>
    db
      .update(visits)
      .set({
        note: side === 'tenant' ? null : undefined,
        reason: sql`case when not ${visits.history} @> jsonb_build_array(
        jsonb_build_object('by', ${side}::text, 'text', ${visits.reason})) then ${visits.reason} end`,
        history: sql`(
        select jsonb_agg(case event ->> 'by' when ${side} then event - 'text' else event end
          order by position)
        from jsonb_array_elements(${visits.history}) with ordinality as events(event, position))`
      })
      .where(eq(visits[`${side}Id`], userId))
      .returning({ id: visits.id, otherId: visits[`${otherSide(side)}Id`] })
  )
const blankWords = { tenant: blankingWordsOf('tenant'), owner: blankingWordsOf('owner') }

const dropSettings = preparedForId('drop_visit_settings', (db, id) => {
  const listings = db
    .select({ id: properties.id })
    .from(properties)
    .where(eq(properties.ownerId, id))
  const rules = db.delete(ownerAvailability).where(eq(ownerAvailability.ownerId, id))
  return db
    .with(db.$with('rules').as(rules))
    .delete(visitSettings)
    .where(inArray(visitSettings.propertyId, listings))
})

/** Blanks all that one side typed, and forgets the notifications that quoted it or named them. */
async function forgetWords(tx: Context, side: VisitSide, userId: string): Promise<void> {
  const theirs = await blankWords[side](tx, userId)
  await forgetNotifications(
    tx,
    theirs.map(({ otherId }) => otherId),
    theirs.map(({ id }) => visitPath(id))
  )
}

/** Both roles are erased, since a person may have held another before their present one. */
export async function eraseVisits(tx: Context, { id }: { id: string }): Promise<void> {
  for (const side of visitRoles) {
    const reason = `The ${side} has closed their account.`
    const cancelled = await withdraw(tx, [`${side}Id`, id], reason)
    await forgetWords(tx, side, id)
    for (const visit of cancelled) {
      await tell(tx, visit, withdrawn(visit, otherSide(side), side === 'tenant'))
    }
  }
  await dropSettings(tx, id)
}
