import { stayProblem, type ResidentChanges } from '@/contract/residents'
import { dayOf } from '@/contract/time'

import { isManagedBy, type Actor } from '../../actor'
import { inTransaction, type Context } from '../../context'
import type { BookingRow } from '../../db/schema/bookings'
import { ApiError, conflict, invalid } from '../../errors'
import { runHooks } from '../../hooks'
import { endResidentStay, lockBooking, setResidentDates, setRoom } from '../bookings'
import { dropStayInvitation, inviteToStays, reviseStayInvitation } from '../invitations'
import { notify } from '../notifications'
import { lockPeople } from '../people'
import { announceResidents } from './announcements'
import { ownNumber } from './entering'
import { residentCorrected, residentLeft } from './hooks'
import { findResident, isStaying, residentsOf, saveTyped, type ResidentRecord } from './queries'
import { datesOf, knownByPhone, livesThere, numberTaken, waitingOn } from './repeats'

const bookedInApp = (): ApiError =>
  conflict('booked_in_app', 'They booked and paid in the app, so only their room can be changed')

async function lockStaying(
  tx: Context,
  actor: Actor,
  id: string
): Promise<{ resident: ResidentRecord; booking: BookingRow }> {
  const { booking } = await lockBooking(tx, id, residentsOf(actor))
  const resident = await findResident(tx, id)
  if (isStaying(resident, dayOf(tx.clock.now()))) return { resident, booking }
  throw conflict(
    'stay_ended',
    'This stay has already ended. Add them again if they are staying on.'
  )
}

const tellOfLastDay = (tx: Context, resident: ResidentRecord): Promise<void> =>
  notify(tx, resident.tenantId, {
    kind: 'resident.ended',
    values: { isOver: !resident.hasBed, endDate: resident.endDate },
    subject: { type: 'booking', id: resident.id, propertyId: resident.propertyId }
  })

async function moveDates(tx: Context, resident: ResidentRecord): Promise<void> {
  if (resident.source === 'app') throw bookedInApp()
  const problem = stayProblem(resident, dayOf(tx.clock.now()))
  if (problem) throw invalid(problem.field, problem.message)

  const stay = { ...resident, ...datesOf(resident), phone: resident.phone ?? '' }
  const known = (await knownByPhone(tx, stay.ownerId, [stay.phone]))(stay.phone)
  if (
    livesThere(
      known.filter(({ id }) => id !== stay.id),
      stay
    )
  ) {
    throw conflict('already_resident', 'They have another stay there for part of these dates')
  }
  await setResidentDates(tx, await lockBooking(tx, stay.id), datesOf(resident))
}

/** The earlier number's holder is no longer asked, and the new one's is. */
async function correctPhone(
  tx: Context,
  actor: Actor,
  resident: ResidentRecord & { phone: string }
): Promise<void> {
  const { id, phone } = resident
  const [owner] = await lockPeople(tx, resident.ownerId)
  const fault = ownNumber(actor, owner, phone)
  if (fault) throw fault
  const known = (await knownByPhone(tx, owner.id, [phone]))(phone)
  const waiting = waitingOn(tx, known, phone)
  // A number is free once its holder has denied the other stay, which lets two be swapped.
  const isFreed = waiting?.declined && isManagedBy(actor, waiting)
  const taken =
    livesThere(known, { ...resident, ...datesOf(resident) }) ??
    (waiting && !isFreed ? numberTaken(actor, waiting) : null)
  if (taken) {
    throw new ApiError(409, 'number_in_use', taken.message, { fields: { phone: taken.message } })
  }
  if (waiting) await saveTyped(tx, waiting.id, { phone: null })
  await saveTyped(tx, id, { phone, declinedAt: null })
  await dropStayInvitation(tx, id)
  await inviteToStays(tx, owner, [resident])
}

/** The listing must be locked. A value that is given but unchanged is never refused. */
export async function applyChanges(
  tx: Context,
  actor: Actor,
  before: ResidentRecord,
  changes: ResidentChanges
): Promise<ResidentRecord> {
  const { id } = before
  const { name = before.name, room = before.room, phone = before.phone } = changes
  const { startDate = before.startDate, endDate = before.endDate } = changes
  const edited = { ...before, name, room, phone, startDate, endDate }
  const hasNewDates = startDate !== before.startDate || endDate !== before.endDate
  if (before.accepted && (name !== before.name || phone !== before.phone)) {
    throw conflict('already_joined', 'They have joined, so their name and number stay as they are')
  }

  if (hasNewDates || !before.hasBed) {
    await moveDates(tx, edited)
  }
  if (room !== before.room) await setRoom(tx, id, room)
  if (name !== before.name) await saveTyped(tx, id, { name })
  if (phone && phone !== before.phone) await correctPhone(tx, actor, { ...edited, phone })
  else await reviseStayInvitation(tx, edited)

  const resident = await findResident(tx, id)
  if (endDate !== before.endDate) await tellOfLastDay(tx, resident)
  await announceResidents(tx, resident)
  if (!resident.accepted) await runHooks(tx, residentCorrected, { resident })
  return resident
}

export const editOne = (
  ctx: Context,
  actor: Actor,
  id: string,
  changes: ResidentChanges
): Promise<ResidentRecord> =>
  inTransaction(ctx, async (tx) =>
    applyChanges(tx, actor, (await lockStaying(tx, actor, id)).resident, changes)
  )

/** Ends a locked stay after `lastDay`, or at once. */
async function endLocked(
  tx: Context,
  booking: BookingRow,
  lastDay?: string
): Promise<ResidentRecord> {
  const { id } = await endResidentStay(tx, booking, lastDay)
  const resident = await findResident(tx, id)
  await tellOfLastDay(tx, resident)
  await announceResidents(tx, resident)
  if (resident.hasBed) {
    await reviseStayInvitation(tx, resident)
  } else {
    await dropStayInvitation(tx, id)
    await runHooks(tx, residentLeft, { resident })
  }
  return resident
}

/** Ends a stay at once. The caller has checked access. */
export const closeStay = async (tx: Context, id: string): Promise<ResidentRecord> =>
  endLocked(tx, (await lockBooking(tx, id)).booking)

export function endOne(
  ctx: Context,
  actor: Actor,
  id: string,
  lastDay?: string
): Promise<ResidentRecord> {
  return inTransaction(ctx, async (tx) => {
    const { resident, booking } = await lockStaying(tx, actor, id)
    if (resident.source === 'app') throw bookedInApp()
    if (lastDay && lastDay > datesOf(resident).endDate) {
      throw invalid('lastDay', 'The stay ends before that day')
    }
    return endLocked(tx, booking, lastDay)
  })
}
