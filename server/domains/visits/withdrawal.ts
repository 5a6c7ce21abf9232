import type { SQL } from 'drizzle-orm'

import { isLive, withdrawalReasons, type WithdrawalCause } from '@/contract/visits'

import type { Context } from '../../context'
import { lockUpcoming, type NamedVisit } from './change-queries'
import * as notices from './notices'
import { saveVisits } from './save-queries'
import { closed, ended } from './states'

/** Cancels the live visits among these, and tells the other side once for each request. */
export async function withdraw(tx: Context, among: SQL, cause: WithdrawalCause): Promise<void> {
  const upcoming = await lockUpcoming(tx, among)
  const at = tx.clock.now()
  const live = upcoming.filter(({ status }) => isLive(status))
  const held = live.filter(({ status }) => status === 'confirmed')
  const cancel = (visit: NamedVisit): NamedVisit =>
    ended(visit, { kind: 'withdrawn', by: null, at, text: withdrawalReasons[cause] })

  await saveVisits(
    tx,
    ...upcoming.map((visit) => (isLive(visit.status) ? cancel(visit) : closed(visit, at)))
  )

  const isMoveOfHeld = ({ replacesId }: NamedVisit): boolean =>
    held.some(({ id }) => id === replacesId)
  for (const visit of live.filter((each) => !isMoveOfHeld(each)).map(cancel)) {
    await notices.tell(tx, visit, ...notices.withdrawn(visit, cause))
  }
}
