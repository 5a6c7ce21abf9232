import { eq } from 'drizzle-orm'

import { MINUTE } from '@/contract/time'

import { inTransaction, type Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { photos } from '../../db/schema/media'
import { properties } from '../../db/schema/properties'
import { conflict } from '../../errors'
import { runHooks } from '../../hooks'
import { forgetAnswersAbout } from '../../http/idempotency'
import { job, schedule } from '../../jobs/job'
import { endAllSessions } from '../auth'
import { liveBookingReason } from '../bookings'
import { deletePhotos } from '../media'
import { accountErased, DELETED_NAME, lockPeople, updatePerson } from '../people'

type Person = Pick<UserRow, 'id' | 'ownerId'>

/** Once these locks are held, no booking can begin for this person or in their properties. */
async function lockAccount(tx: Context, { id, ownerId }: Person): Promise<UserRow> {
  await tx.db
    .select({ id: properties.id })
    .from(properties)
    .where(eq(properties.ownerId, id))
    .orderBy(properties.id)
    .for('no key update')
  const [user] = await lockPeople(tx, id, ownerId ?? id)
  return user
}

/**
 * Answers kept for repeated requests can quote this person, whoever asked. Finding them reads a
 * week's worth, which the request should not hold its locks for.
 */
export const forgetAnswers = job<Pick<UserRow, 'id' | 'phone'>>(
  'erasure.forget-answers',
  forgetAnswersAbout
)

/** The row stays, with nothing personal in it, because bookings and payments point at it. */
export function deleteAccount(ctx: Context, person: Person): Promise<void> {
  return inTransaction(
    ctx,
    async (tx) => {
      const user = await lockAccount(tx, person)
      const reason = await liveBookingReason(tx, user.id)
      if (reason) throw conflict('account_in_use', reason)

      await runHooks(tx, accountErased, user)
      await deletePhotos(tx, eq(photos.uploaderId, user.id))
      await schedule(tx, forgetAnswers, { id: user.id, phone: user.phone })
      await endAllSessions(tx, user.id)
      await updatePerson(tx, user.id, {
        name: DELETED_NAME,
        phone: null,
        email: null,
        unprovenPhone: null,
        deletedAt: tx.clock.now()
      })
    },
    { statementDeadline: MINUTE }
  )
}
