import { withoutNotice, type Cancellation, type Refusal } from '@/contract/visits'

import { inTransaction, type Context } from '../../context'
import { conflict, forbidden, invalid } from '../../errors'
import { saveVisits, type NamedVisit } from './change-queries'
import { readDiary } from './diary-queries'
import { distinctTimes, lockFor, requireFree, type Party } from './guards'
import * as notices from './notices'
import { readVisit, type VisitDetail } from './reading-service'
import { liveRelativesOf, takeSlot } from './settlement'
import { cameWithBackups, confirmed, ended, isSameTime } from './states'

export const confirm = (
  ctx: Context,
  owner: Party,
  id: string,
  named: Date | undefined
): Promise<VisitDetail> =>
  inTransaction(ctx, async (tx) => {
    const request = await lockFor(tx, 'confirm', owner, id)
    if (!named && cameWithBackups(request)) throw invalid('slotStart', 'Say which time to confirm')
    const start = named ?? request.slotStart
    const diary = await readDiary(tx, request.propertyId, request.tenantId)
    const { now: at } = diary
    if (start <= at || !request.choices.some((choice) => isSameTime(choice, start))) {
      throw conflict('not_on_offer', 'That time is no longer on offer.')
    }
    requireFree(withoutNotice(diary), 'owner', 'slotStart', [start])

    const answered = { ...request, answeredAt: at }
    const visit = confirmed(answered, start, { kind: 'confirmed', by: 'owner', at })
    await takeSlot(tx, visit, diary)
    await saveVisits(tx, visit)
    await notices.tell(tx, visit, notices.confirmation(visit))
    return readVisit(tx, owner, id)
  })

/** The tenant's own visits are left out of the check, since they are none of the owner's business. */
async function offerable(tx: Context, visit: NamedVisit, times: Date[]): Promise<Date[]> {
  if (!times.length) return []
  const diary = await readDiary(tx, visit.propertyId, null)
  if (!diary.takesVisits) throw conflict('unavailable', 'This property is not taking visits now.')
  requireFree(withoutNotice(diary), 'owner', 'otherTimes', times)
  return distinctTimes(times).sort((a, b) => +a - +b)
}

export const decline = (
  ctx: Context,
  owner: Party,
  id: string,
  { reason: text, otherTimes }: Refusal
): Promise<VisitDetail> =>
  inTransaction(ctx, async (tx) => {
    const request = await lockFor(tx, 'decline', owner, id)
    const times = await offerable(tx, request, otherTimes)
    const at = tx.clock.now()
    const answered = { ...request, answeredAt: at }
    const visit = ended(answered, { kind: 'declined', by: 'owner', at, text, times })
    await saveVisits(tx, visit)
    await notices.tell(tx, visit, ...notices.fellThrough(visit))
    return readVisit(tx, owner, id)
  })

export const cancel = (
  ctx: Context,
  user: Party,
  id: string,
  input: Cancellation
): Promise<VisitDetail> =>
  inTransaction(ctx, async (tx) => {
    const { reason: text, otherTimes = [] } = input ?? {}
    const was = await lockFor(tx, 'cancel', user, id)
    if (user.role === 'owner' && !text) throw invalid('reason', 'Enter a reason')
    if (user.role === 'tenant' && otherTimes.length) throw forbidden('Only an owner offers times')

    const closing = { kind: `${user.role}_cancelled`, by: user.role, at: tx.clock.now() } as const
    const visit = ended(was, { ...closing, text, times: await offerable(tx, was, otherTimes) })
    const heldSlot = was.status === 'confirmed'
    // A request to move a visit goes with it, and leaves asking for a new time to the visit itself.
    const moves = (heldSlot ? await liveRelativesOf(tx, was) : []).map((move) => ({
      ...ended(move, { ...closing, text }),
      listedUntil: closing.at
    }))
    await saveVisits(tx, visit, ...moves)
    await notices.tell(tx, visit, ...notices.fellThrough(visit))
    if (heldSlot) notices.announceSlots(tx, visit.ownerId)
    return readVisit(tx, user, id)
  })
