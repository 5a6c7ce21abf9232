import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { notify } from '../notifications'
import { ticketWithId, type LoadedTicket } from './queries'

/** A manager can correct any cost, their own job's too, so the owner hears when that adds to a debt. */
export async function tellOwnerIfOwingMore(
  tx: Context,
  actor: Actor,
  before: LoadedTicket
): Promise<void> {
  const { id, ownerId, propertyId } = before
  if (actor.id === ownerId) return
  const ticket = await ticketWithId(tx, id)
  if (ticket.earned <= before.earned) return
  await notify(tx, ownerId, {
    kind: 'payable.raised',
    values: { ticket, actorName: actor.name, before: before.earned, now: ticket.earned },
    subject: { type: 'ticket', id, propertyId, names: [actor.id] }
  })
}
