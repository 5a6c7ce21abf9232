import { and, eq, isNull } from 'drizzle-orm'

import type { Context } from '../../context'
import { tickets } from '../../db/schema/tickets'
import { lockBook } from './access'
import { personWithId } from './groups'
import { assignStep } from './steps'
import { record } from './timeline'

/** For a staff member who is leaving. Lock their user row first, so that nothing new reaches them. */
export async function passTicketsToOwner(
  tx: Context,
  ownerId: string,
  staffId: string
): Promise<void> {
  await lockBook(tx, ownerId)
  const owner = await personWithId(tx, ownerId)
  const held = await tx.db
    .select()
    .from(tickets)
    .where(
      and(
        eq(tickets.assigneeId, staffId),
        eq(tickets.ownerId, ownerId),
        isNull(tickets.closedAt),
        isNull(tickets.parentId)
      )
    )
  for (const ticket of held)
    await record(tx, null, ticket, assignStep(ticket, owner, tx.clock.now()))
}
