import { and, eq, isNotNull } from 'drizzle-orm'

import { MAX_TEXTS_A_DAY, UNREAD_FOR } from '@/contract/alerts'
import { addDays, after, DAY, dayOf, instantAt, MINUTE } from '@/contract/time'

import { inTransaction, type Context } from '../../context'
import { alerts, type AlertRow } from '../../db/schema/alerts'
import type { AlertMessage } from '../../gateways/alert-sender'
import { SmsRefused } from '../../gateways/sms/send'
import { job, schedule } from '../../jobs/job'
import { shortLink } from '../../notices/links'
import { countUses } from '../../rate-limits'
import { returnText, takeText } from '../auth'
import type { RaisedAlert } from '../notifications'
import { reachOf, type Contact } from './channels'
import {
  backOff,
  claimAlerts,
  lockAlerts,
  PATIENTLY,
  putOff,
  recordSent,
  removeAlerts,
  stillTrue,
  trySending
} from './queue'
import { earliest, latest, outsideQuietHours } from './quiet-hours'

const LONGEST_RETRY = 30 * MINUTE

const dailyCap = { name: 'alert-texts', max: MAX_TEXTS_A_DAY, window: DAY, message: '' }

/** Gives how many texts the person has had today. */
async function countTexts(
  tx: Context,
  userId: string,
  day: string,
  count: number
): Promise<number> {
  const [total] = await countUses(tx, [{ limit: dailyCap, subject: `${userId} ${day}`, count }])
  return total?.count ?? 0
}

/** Counts a text against the person's day and the budget. If either is spent, gives when to ask again. */
async function reserveText(
  tx: Context,
  userId: string,
  phone: string,
  now: Date
): Promise<Date | null> {
  const today = dayOf(now)
  if ((await countTexts(tx, userId, today, 0)) >= MAX_TEXTS_A_DAY)
    return instantAt(addDays(today, 1))
  if (!(await takeText(tx, phone, 'news'))) return after(now, LONGEST_RETRY)
  await countTexts(tx, userId, today, 1)
  return null
}

/** Parts the rows that pass, each with all the earlier news of its record, from the rest. */
function split<Row extends AlertRow>(rows: Row[], passes: (row: Row) => boolean): [Row[], Row[]] {
  const last = new Map(rows.filter(passes).map((row) => [row.subjectId, row.sequence]))
  const isCovered = (row: Row): boolean => row.sequence <= (last.get(row.subjectId) ?? 0)
  return [rows.filter(isCovered), rows.filter((row) => !isCovered(row))]
}

const isReminder = ({ kind }: Pick<AlertRow, 'kind'>): boolean => kind === 'visit_reminder'

/** A task is still someone's after the time that was set for it. */
const isOver = ({ kind, at }: AlertRow, now: Date): boolean =>
  at !== null && at <= now && kind !== 'ticket_assigned'

/** Each record counts once, by its latest news. */
function messageFor(ctx: Context, rows: AlertRow[], contact: Contact): AlertMessage {
  const last = rows.at(-1) as AlertRow
  const count = new Set(rows.map(({ subjectId }) => subjectId)).size
  if (count > 1)
    return { ...contact, id: last.id, kind: 'several', count, link: shortLink(ctx.origin) }
  const link = shortLink(ctx.origin, { type: last.subjectType, id: last.subjectId })
  return { ...last, ...contact, link }
}

const lookAgain = (tx: Context, userId: string, at: Date): Promise<void> =>
  schedule(tx, sendNews, { userId }, { at, key: `${userId} ${at.getTime()}` })

interface Batch {
  rows: AlertRow[]
  message: AlertMessage
  day: string
}

/** Drops what need not go, and claims what goes now. Whatever it leaves has a job. */
async function claimBatch(tx: Context, userId: string): Promise<Batch | null> {
  const all = await lockAlerts(tx, and(eq(alerts.userId, userId), isNotNull(alerts.notificationId)))
  if (!all.length) return null
  const now = tx.clock.now()
  const claims = all.flatMap(({ claimedUntil }) =>
    claimedUntil && claimedUntil > now ? claimedUntil : []
  )
  if (claims.length) return lookAgain(tx, userId, latest(...claims)).then(() => null)

  const { preferred: contact, contacts } = await reachOf(tx, userId)
  const [, unread] = split(all, ({ readAt }) => readAt !== null)
  const waiting = contact ? (await stillTrue(tx, unread)).filter((row) => !isOver(row, now)) : []
  const kept = new Set(waiting)
  const dropped = all.filter((row) => !kept.has(row))
  await removeAlerts(tx, dropped)
  if (!contact || !waiting.length) return null

  const turnOf = (row: AlertRow): Date => outsideQuietHours(latest(row.dueAt, now), row.at)
  const due = waiting.filter((row) => turnOf(row) <= now)
  // Younger news goes along with what is due. A reminder goes alone, so that it gives its time.
  const goesNow = due.some(isReminder)
    ? isReminder
    : ({ at }: AlertRow) => due.length > 0 && outsideQuietHours(now, at) <= now
  const [rows, left] = split(waiting, goesNow)
  if (left.length) await lookAgain(tx, userId, earliest(...left.map(turnOf)))
  if (!rows.length) return null

  const heldUntil = contact.channel === 'sms' && (await reserveText(tx, userId, contact.to, now))
  const email = contacts.find(({ channel }) => channel === 'email')
  if (heldUntil && !email) {
    await putOff(tx, rows, heldUntil)
    await lookAgain(tx, userId, heldUntil)
    return null
  }
  await claimAlerts(tx, rows)
  return { rows, message: messageFor(tx, rows, (heldUntil && email) || contact), day: dayOf(now) }
}

async function deliver(ctx: Context, { userId }: { userId: string }): Promise<void> {
  const batch = await inTransaction(ctx, (tx) => claimBatch(tx, userId))
  if (!batch) return
  const { rows, message, day } = batch
  const failure = await trySending(ctx, message)
  await inTransaction(
    ctx,
    async (tx) => {
      if (!failure) return recordSent(tx, rows, message)
      await lookAgain(tx, userId, await backOff(tx, rows, LONGEST_RETRY))
      // After any other failure the text may have arrived, so it stays counted.
      if (!(failure instanceof SmsRefused)) return
      await countTexts(tx, userId, day, -1)
      await returnText(tx, message.to)
    },
    PATIENTLY
  )
}

export const sendNews = job('alerts.send-news', deliver, { callsOut: 'alerts' })

export async function queueNews(
  tx: Context,
  { notificationId, userId, subject, alert }: RaisedAlert
): Promise<void> {
  const now = tx.clock.now()
  // A reminder is timed already, and an emergency that nobody has taken has waited long enough.
  const isPressing = alert.kind === 'ticket_unanswered' && !!alert.at
  const dueAt = isReminder(alert) || isPressing ? now : after(now, UNREAD_FOR)
  const ticket = 'ticket' in alert ? alert.ticket : undefined
  await tx.db.insert(alerts).values({
    userId,
    notificationId,
    kind: alert.kind,
    subjectType: subject.type,
    subjectId: subject.id,
    at: 'at' in alert ? alert.at : null,
    ticketCategory: ticket?.category,
    ticketNumber: ticket?.number,
    createdAt: now,
    dueAt
  })
  await schedule(tx, sendNews, { userId }, { at: dueAt })
}
