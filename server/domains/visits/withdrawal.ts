import { isLive } from '@/contract/visits'

import type { Context } from '../../context'
import { lockUpcoming, saveVisits, type Among, type NamedVisit } from './change-queries'
import { announceSlots } from './notices'
import { closed, ended } from './states'

/** Cancels the live visits among these, and gives those of which the other side should hear. */
export async function withdraw(tx: Context, among: Among, reason: string): Promise<NamedVisit[]> {
  const upcoming = await lockUpcoming(tx, among)
  const at = tx.clock.now()
  const live = upcoming.filter(({ status }) => isLive(status))
  const held = live.filter(({ status }) => status === 'confirmed')
  const cancel = (visit: NamedVisit): NamedVisit =>
    ended(visit, { kind: 'withdrawn', by: null, at, text: reason })

  await saveVisits(
    tx,
    ...upcoming.map((visit) => (isLive(visit.status) ? cancel(visit) : closed(visit, at)))
  )
  for (const ownerId of new Set(held.map((visit) => visit.ownerId))) announceSlots(tx, ownerId)

  const isMoveOfHeld = ({ replacesId }: NamedVisit): boolean =>
    held.some(({ id }) => id === replacesId)
  return live.filter((visit) => !isMoveOfHeld(visit)).map(cancel)
}
