import { and, eq, inArray, isNotNull, isNull, lte, or, type SQL } from 'drizzle-orm'

import { EMERGENCY_TEXT_GAP, EMERGENCY_TEXTS_AFTER } from '@/contract/tickets/rules'
import { after } from '@/contract/time'

import { actorOf, type Actor } from '../../actor'
import type { Context } from '../../context'
import { emergencyTexts, tickets } from '../../db/schema/tickets'
import { job, schedule } from '../../jobs/job'
import { sendEmergency } from '../alerts'
import { readPerson } from '../people'
import { lockOwnerTickets, visibleTo } from './access'
import { loadTickets, ticketWithId, updateTickets, type LoadedTicket } from './queries'
import type { Person } from './steps'
import { announceTicket } from './timeline'

/*
 * Each emergency has a round of texts at once, after 10 minutes and after 30. A text counts all that
 * are unacknowledged at the property, so a person's texts about one property are kept 10 minutes
 * apart. No job is ever called off: each looks at how things stand when it runs.
 */

/** The unacknowledged emergencies that this person can acknowledge. A group counts once. */
export const unacknowledgedFor = (actor: Actor): SQL | undefined =>
  and(visibleTo(actor), isNotNull(tickets.unacknowledgedSince), isNull(tickets.parentId))

export const unacknowledgedAt = (
  tx: Context,
  actor: Actor,
  propertyId: string
): Promise<LoadedTicket[]> =>
  loadTickets(tx, and(unacknowledgedFor(actor), eq(tickets.propertyId, propertyId)))

interface Recipient {
  ownerId: string
  propertyId: string
  userId: string
}

const lastTextTo = ({ userId, propertyId }: Recipient): SQL | undefined =>
  and(eq(emergencyTexts.userId, userId), eq(emergencyTexts.propertyId, propertyId))

interface DueText extends Recipient {
  dueAt: string
  /** Not the first round. */
  isRepeat: boolean
  /** It had to wait for the gap after an earlier text. */
  wasHeld?: boolean
}

const latest = (...instants: Date[]): Date => new Date(Math.max(...instants.map(Number)))

/** Sends the text, or holds it until the gap has passed. Lock the owner's tickets first. */
async function textWhenAllowed(tx: Context, text: DueText): Promise<void> {
  const { userId, propertyId, isRepeat } = text
  const waiting = await unacknowledgedAt(tx, actorOf(await readPerson(tx, userId)), propertyId)
  const ticket = waiting.at(-1)
  if (!ticket) return

  const now = tx.clock.now()
  let dueAt = new Date(text.dueAt)
  const [last] = await tx.db.select().from(emergencyTexts).where(lastTextTo(text))
  const isFirstTry = !isRepeat && !text.wasHeld
  // A gas smell does not wait for the gap after a burst pipe that someone is already on.
  const isAnotherFault = isFirstTry && waiting.every(({ category }) => category !== last?.category)
  if (last && !isAnotherFault) {
    // By due times, so that a job that ran late does not swallow the next round.
    const nextDueAt = after(last.dueAt, EMERGENCY_TEXT_GAP)
    const wasCounted = !isFirstTry && dueAt < nextDueAt
    if (wasCounted) return
    dueAt = latest(dueAt, nextDueAt)
    const at = after(last.sentAt, EMERGENCY_TEXT_GAP)
    if (at > now) {
      return schedule(
        tx,
        sendHeldText,
        { ...text, dueAt: dueAt.toISOString(), wasHeld: true },
        { at }
      )
    }
  }

  const sent = { category: ticket.category, dueAt, sentAt: now }
  await tx.db
    .insert(emergencyTexts)
    .values({ userId, propertyId, ...sent })
    .onConflictDoUpdate({
      target: [emergencyTexts.userId, emergencyTexts.propertyId],
      set: sent
    })
  await sendEmergency(tx, [userId], {
    ticketId: ticket.id,
    ticket,
    count: waiting.reduce((total, { reportCount }) => total + Math.max(reportCount, 1), 0),
    propertyId,
    isRepeat
  })
}

export const sendHeldText = job<DueText>('tickets.held-emergency-text', async (tx, text) => {
  await lockOwnerTickets(tx, text.ownerId)
  await textWhenAllowed(tx, text)
})

interface Round {
  id: string
  ownerId: string
  /** Tells this emergency from a later one on the same ticket. */
  since: string
  delay: number
  raisedById: string
}

function recipientsOf(ticket: LoadedTicket, round: Round): Set<string> {
  const { ownerId, managerIds: managers, assigneeId } = ticket
  // A tradesperson's number is unproven, so it is never texted.
  const assignee = assigneeId && !ticket.jobState ? [assigneeId] : []
  if (round.delay) return new Set([ownerId, ...managers, ...assignee])
  const isUnaware = (id: string): boolean => id !== round.raisedById
  const first = managers.some(isUnaware) ? managers : [ownerId]
  return new Set([...first, ...assignee].filter(isUnaware))
}

/** A report that was cancelled leaves its texts to its group, while others there still wait. */
async function stillWaiting(tx: Context, { id, since }: Round): Promise<LoadedTicket | null> {
  const ticket = await ticketWithId(tx, id)
  if (ticket.unacknowledgedSince?.toISOString() === since) return ticket
  const group = ticket.cancelledFromId ? await ticketWithId(tx, ticket.cancelledFromId) : null
  return group?.reportCount && group.unacknowledgedSince?.toISOString() === since ? group : null
}

export const textRound = job<Round>('tickets.emergency-round', async (tx, round) => {
  const { ownerId, since, delay } = round
  // After an outage, only the latest round that is due goes out.
  const isDue = (each: number): boolean => after(since, each) <= tx.clock.now()
  if (EMERGENCY_TEXTS_AFTER.some((each) => each > delay && isDue(each))) return

  await lockOwnerTickets(tx, ownerId)
  const ticket = await stillWaiting(tx, round)
  if (!ticket) return
  const { propertyId } = ticket
  const dueAt = after(since, delay).toISOString()
  for (const userId of recipientsOf(ticket, round)) {
    await textWhenAllowed(tx, { ownerId, propertyId, userId, dueAt, isRepeat: delay > 0 })
  }
})

/** Does nothing unless the ticket is an unacknowledged emergency. */
export async function scheduleEmergencyTexts(
  tx: Context,
  { id, ownerId, unacknowledgedSince: since }: LoadedTicket,
  raisedBy: Person
): Promise<void> {
  if (!since) return
  for (const delay of EMERGENCY_TEXTS_AFTER) {
    const round = { id, ownerId, since: since.toISOString(), delay, raisedById: raisedBy.id }
    await schedule(tx, textRound, round, { at: after(since, delay) })
  }
}

/** A gateway has taken the message. Only now may the residents read that someone was texted. */
export async function noteEmergencySent(
  tx: Context,
  { ticketId, userId, channel }: { ticketId: string; userId: string; channel: 'sms' | 'email' }
): Promise<void> {
  const { ownerId, propertyId } = await ticketWithId(tx, ticketId)
  await lockOwnerTickets(tx, ownerId)
  const now = tx.clock.now()
  const thisText = lastTextTo({ ownerId, propertyId, userId })
  const [queued] = await tx.db.select().from(emergencyTexts).where(thisText)
  await tx.db.update(emergencyTexts).set({ sentAt: now }).where(thisText)
  if (!queued || channel !== 'sms') return

  const counted = tx.db
    .select({ id: tickets.id })
    .from(tickets)
    .where(
      and(
        unacknowledgedFor(actorOf(await readPerson(tx, userId))),
        eq(tickets.propertyId, propertyId),
        lte(tickets.unacknowledgedSince, queued.sentAt)
      )
    )
  const ids = [ticketId, ...(await counted).map(({ id }) => id)]
  const texted = await updateTickets(
    tx,
    and(or(inArray(tickets.id, ids), inArray(tickets.parentId, ids)), isNull(tickets.textedAt)),
    { textedAt: now }
  )
  for (const each of texted) announceTicket(tx, each)
}

export async function forgetEmergencyTexts(tx: Context, userId: string): Promise<void> {
  await tx.db.delete(emergencyTexts).where(eq(emergencyTexts.userId, userId))
}
