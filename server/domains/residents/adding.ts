import { isSameName } from '@/contract/invitations'

import { isManagedBy, type Actor } from '../../actor'
import { inTransaction, type Context } from '../../context'
import { onlyRow } from '../../db/database'
import { dropStayInvitation, inviteToStays, type Invitation } from '../invitations'
import { applyChanges, closeStay } from './editing'
import {
  bedFinder,
  faultOf,
  lockPremises,
  newcomerOf,
  storeResidents,
  type Premises,
  type ResidentEntry
} from './entering'
import { linkResident } from './linking'
import { findResident, saveTyped, type ResidentRecord } from './queries'
import { knownByPhone, livesThere, numberTaken, waitingOn, type Known } from './repeats'

type Entry = ResidentEntry & { replace?: boolean }

async function waitingFor(tx: Context, actor: Actor, phone: string): Promise<Known | undefined> {
  const known = await knownByPhone(tx, actor.ownerId ?? actor.id, [phone])
  return waitingOn(tx, known(phone), phone)
}

/** Entering the same name and number at the same property again only corrects their record. */
async function enterOne(
  tx: Context,
  actor: Actor,
  entry: Entry
): Promise<{ id: string; premises: Premises }> {
  const before = entry.replace ? await waitingFor(tx, actor, entry.phone) : undefined
  const leaving = before && isManagedBy(actor, before) ? [before.propertyId] : []
  const premises = await lockPremises(tx, actor, [entry.propertyId, ...leaving])
  const newcomer = newcomerOf(tx, entry)
  const known = (await knownByPhone(tx, premises.owner.id, [entry.phone]))(entry.phone)
  const fault = faultOf(tx, actor, premises, newcomer) ?? livesThere(known, newcomer)
  if (fault) throw fault

  const waiting = waitingOn(tx, known, entry.phone)
  if (waiting?.propertyId === entry.propertyId && isSameName(waiting, entry)) {
    const { name, room } = newcomer
    const dates = { startDate: entry.startDate ?? undefined, endDate: entry.endDate ?? null }
    await applyChanges(tx, actor, waiting, { name, room, ...dates })
    await saveTyped(tx, waiting.id, { declinedAt: null })
    await dropStayInvitation(tx, waiting.id)
    return { id: waiting.id, premises }
  }
  if (waiting) {
    if (!entry.replace || !isManagedBy(actor, waiting)) throw numberTaken(actor, waiting)
    await closeStay(tx, waiting.id)
  }
  const placed = (await bedFinder(tx, premises))(newcomer)
  if (placed instanceof Error) throw placed
  await storeResidents(tx, premises, [placed])
  return { id: placed.id, premises }
}

export function inviteOne(
  ctx: Context,
  actor: Actor,
  entry: Entry
): Promise<Invitation & ResidentRecord> {
  return inTransaction(ctx, async (tx) => {
    const { id, premises } = await enterOne(tx, actor, entry)
    const resident = { ...(await findResident(tx, id)), phone: entry.phone }
    return { ...onlyRow(await inviteToStays(tx, premises.owner, [resident])), ...resident }
  })
}

/** With `accountId`, for someone who has asked to join: they are linked at once, and not invited. */
export function addResident(
  ctx: Context,
  actor: Actor,
  entry: Entry,
  accountId?: string
): Promise<ResidentRecord> {
  if (!accountId) return inviteOne(ctx, actor, entry)
  return inTransaction(ctx, async (tx) => {
    const { id } = await enterOne(tx, actor, entry)
    await linkResident(tx, id, accountId)
    return findResident(tx, id)
  })
}
