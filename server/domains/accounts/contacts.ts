import { isNull, sql } from 'drizzle-orm'

import { isEmail } from '@/contract/contacts'

import type { SignedIn } from '../../actor'
import { announce } from '../../announce'
import { inTransaction, type Context } from '../../context'
import { brokenConstraint } from '../../db/database'
import { users, type UserRow } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { conversationMembers } from '../../db/schema/chat'
import { properties } from '../../db/schema/properties'
import { invitations } from '../../db/schema/staff'
import { visits } from '../../db/schema/visits'
import { conflict, type ApiError } from '../../errors'
import { moveSession } from '../auth'
import { deleteAccount } from '../erasure'
import { contactKind, holderOf, lockPeople, updatePerson, updatePersonIf } from '../people'

const contactTaken = (): ApiError =>
  conflict('contact_taken', 'That belongs to another account. Sign in with it instead.')

/** A ticket or a payment needs one of these first. */
const FIRST_RECORDS = [
  properties.ownerId,
  bookings.tenantId,
  visits.tenantId,
  conversationMembers.userId,
  invitations.ownerId,
  users.ownerId
]

/**
 * Onboarding never ended, and erasing the account would lose nothing. Removed staff have no role
 * either, but they have a name. Through the API, an account can act before it proves a phone.
 */
async function isUnfinished(tx: Context, { id, role, name, phone }: UserRow): Promise<boolean> {
  if (phone && (role || name)) return false
  const records = FIRST_RECORDS.map(
    (column) => sql`select 1 from ${column.table} where ${column} = ${id}`
  )
  const { rows } = await tx.db.execute(sql`${sql.join(records, sql` union all `)} limit 1`)
  return rows.length === 0
}

async function saveContacts(
  tx: Context,
  user: UserRow,
  changes: Partial<UserRow>
): Promise<UserRow> {
  const unprovenPhone = changes.phone ? null : user.unprovenPhone
  const saved = await updatePerson(tx, user.id, { ...changes, unprovenPhone })
  announce(tx, [user.id], { topic: 'invitation' })
  return saved
}

/** Contacts go first, since erasing an account also drops the invitations that wait for its phone. */
async function takeContacts(tx: Context, from: UserRow, taken: Partial<UserRow>): Promise<void> {
  const left = await updatePerson(tx, from.id, taken)
  if (!left.phone && !left.email) await deleteAccount(tx, left)
}

/** The sign-in passes to the finished account, with any kind of contact that it lacks. */
async function joinAccount(
  tx: Context,
  { sessionId }: SignedIn,
  halfMade: UserRow,
  finished: UserRow
): Promise<UserRow> {
  await moveSession(tx, sessionId, finished.id)
  await takeContacts(tx, halfMade, { phone: null, email: null })
  return saveContacts(tx, finished, {
    phone: finished.phone ?? halfMade.phone,
    email: finished.email ?? halfMade.email
  })
}

/** For a phone or e-mail whose code was just entered. Gives the account that the caller is now in. */
export function setContact(ctx: Context, actor: SignedIn, identifier: string): Promise<UserRow> {
  const kind = contactKind(identifier)
  return inTransaction(ctx, async (tx) => {
    const holderId = (await holderOf(tx, identifier))?.id ?? actor.id
    const [user, holder] = await lockPeople(tx, actor.id, holderId)
    if (holder !== user && holder[kind] === identifier) {
      if (await isUnfinished(tx, holder)) await takeContacts(tx, holder, { [kind]: null })
      else if (await isUnfinished(tx, user)) return joinAccount(tx, actor, user, holder)
      else throw contactTaken()
    }
    return saveContacts(tx, user, { [kind]: identifier })
  }).catch((error) => {
    throw brokenConstraint(error) === `users_${kind}_unique` ? contactTaken() : error
  })
}

/** Someone who corrects the number that they gave at onboarding is offered the new one next time. */
export async function noteUnprovenPhone(
  ctx: Context,
  actor: SignedIn,
  identifier: string
): Promise<void> {
  if (actor.phone || isEmail(identifier)) return
  await updatePersonIf(ctx, actor.id, isNull(users.phone), { unprovenPhone: identifier })
}

export function removeEmail(ctx: Context, actor: SignedIn): Promise<UserRow> {
  return inTransaction(ctx, async (tx) => {
    const [user] = await lockPeople(tx, actor.id)
    if (!user.phone) {
      throw conflict(
        'only_contact',
        'Confirm a phone number first, or you could not sign in again.'
      )
    }
    return saveContacts(tx, user, { email: null })
  })
}
