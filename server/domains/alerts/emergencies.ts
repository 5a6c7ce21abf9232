import { and, eq, isNull } from 'drizzle-orm'

import { after, MINUTE } from '@/contract/time'

import { inTransaction, type Context } from '../../context'
import { onlyRow } from '../../db/database'
import { alerts, type AlertRow } from '../../db/schema/alerts'
import { properties } from '../../db/schema/properties'
import type { AlertMessage } from '../../gateways/alert-sender'
import { SmsRefused } from '../../gateways/sms/send'
import { runHooks } from '../../hooks'
import { job, schedule } from '../../jobs/job'
import type { TicketName } from '../../notices/alerts'
import { shortLink } from '../../notices/links'
import { returnText, takeText } from '../auth'
import { distinctIds, type MaybeId } from '../notifications'
import { reachOf } from './channels'
import { emergencySent, type SentEmergency } from './hooks'
import {
  backOff,
  claimAlerts,
  lockAlerts,
  PATIENTLY,
  recordSent,
  removeAlerts,
  stillTrue,
  trySending
} from './queue'

const LONGEST_RETRY = 2 * MINUTE
/** Few, since each of these texts may reach its person and be charged for. */
const WAITS_AFTER_NO_ANSWER = [1, 3, 10, 30, 120].map((minutes) => minutes * MINUTE)

async function queue(tx: Context, alert: Omit<typeof alerts.$inferInsert, 'dueAt'>): Promise<void> {
  const values = { ...alert, dueAt: tx.clock.now() }
  const queued = onlyRow(await tx.db.insert(alerts).values(values).returning({ id: alerts.id }))
  await schedule(tx, sendEmergencyMessage, queued)
}

/** The text is tried again, and meanwhile it goes by e-mail, once. */
async function retryLater(tx: Context, row: AlertRow, mayHaveArrived = false): Promise<void> {
  const { id, sequence: _, ...same } = row
  if (!row.failures && !row.onlyChannel) {
    await queue(tx, { ...same, onlyChannel: 'email', claimedUntil: null })
  }
  let at = await backOff(tx, [row], LONGEST_RETRY)
  if (mayHaveArrived) {
    const wait = WAITS_AFTER_NO_ANSWER[row.unanswered]
    if (!wait) return removeAlerts(tx, [row])
    at = after(tx.clock.now(), wait)
    await tx.db
      .update(alerts)
      .set({ dueAt: at, unanswered: row.unanswered + 1 })
      .where(eq(alerts.id, id))
  }
  await schedule(tx, sendEmergencyMessage, { id }, { at })
}

async function claim(
  tx: Context,
  id: string
): Promise<{ row: AlertRow; message: AlertMessage } | null> {
  const [locked] = await lockAlerts(tx, eq(alerts.id, id))
  if (!locked) return null
  const { readAt: _, ...row } = locked
  const notBefore = row.claimedUntil ?? row.dueAt
  if (notBefore > tx.clock.now()) {
    return schedule(tx, sendEmergencyMessage, { id }, { at: notBefore }).then(() => null)
  }

  const { contacts } = await reachOf(tx, row.userId)
  const contact = contacts.find(({ channel }) => channel === (row.onlyChannel ?? channel))
  if (!contact || !(await stillTrue(tx, [row])).length)
    return removeAlerts(tx, [row]).then(() => null)
  if (contact.channel === 'sms' && !(await takeText(tx, contact.to, 'emergency'))) {
    return retryLater(tx, row).then(() => null)
  }

  await claimAlerts(tx, [row])
  const [property] = await tx.db
    .select({ title: properties.title })
    .from(properties)
    .where(eq(properties.id, row.propertyId as string))
  const link = shortLink(tx.origin, { type: 'ticket', id: row.subjectId })
  return { row, message: { ...row, ...contact, link, propertyTitle: property?.title } }
}

async function deliver(ctx: Context, { id }: { id: string }): Promise<void> {
  const claimed = await inTransaction(ctx, (tx) => claim(tx, id))
  if (!claimed) return
  const { row, message } = claimed
  const { channel } = message
  const failure = await trySending(ctx, message)
  await inTransaction(
    ctx,
    async (tx) => {
      if (failure) {
        if (channel === 'email') return retryLater(tx, { ...row, onlyChannel: channel })
        if (!(failure instanceof SmsRefused)) return retryLater(tx, row, true)
        await retryLater(tx, row)
        return returnText(tx, message.to)
      }
      await recordSent(tx, [row], message)
      await schedule(tx, announceEmergencySent, {
        ticketId: row.subjectId,
        userId: row.userId,
        channel
      })
    },
    PATIENTLY
  )
}

/** It has workers of its own, so that no line of ordinary alerts stands before it. */
export const sendEmergencyMessage = job('alerts.send-emergency', deliver, {
  callsOut: 'emergencies'
})

/** A job, so that a failure in another domain's handler cannot make the message go twice. */
export const announceEmergencySent = job<SentEmergency>('alerts.emergency-sent', (tx, sent) =>
  runHooks(tx, emergencySent, sent)
)

interface Emergency {
  ticketId: string
  propertyId: string
  ticket: TicketName
  /** How many reports it stands for. */
  count: number
  /** No one has answered an earlier message. */
  isRepeat: boolean
}

/**
 * Texts each person at once, at any hour, whatever they chose in Profile, or e-mails one who cannot
 * be texted. It takes the place of an earlier message about that property that has yet to go.
 */
export async function sendEmergency(
  tx: Context,
  to: MaybeId[],
  { ticketId, propertyId, ticket, count, isRepeat }: Emergency
): Promise<void> {
  const firstKind = count > 1 ? 'emergency_reports' : 'emergency'
  for (const userId of distinctIds(to)) {
    await tx.db
      .delete(alerts)
      .where(
        and(
          eq(alerts.userId, userId),
          eq(alerts.propertyId, propertyId),
          isNull(alerts.notificationId)
        )
      )
    await queue(tx, {
      userId,
      kind: isRepeat ? 'emergency_unanswered' : firstKind,
      subjectType: 'ticket',
      subjectId: ticketId,
      propertyId,
      ticketCategory: ticket.category,
      ticketNumber: ticket.number,
      count,
      createdAt: tx.clock.now()
    })
  }
}
