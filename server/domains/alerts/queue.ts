import { eq, inArray, type SQL } from 'drizzle-orm'

import { after, DAY, MINUTE, SECOND } from '@/contract/time'

import type { Context } from '../../context'
import { alerts, type AlertRow } from '../../db/schema/alerts'
import { notifications } from '../../db/schema/notifications'
import type { AlertMessage } from '../../gateways/alert-sender'
import { runHooks } from '../../hooks'
import { alertsDue, messageSent, type DueAlert } from './hooks'

/** Well past the time that a send may take. A dead server's alerts are taken up after it. */
const CLAIM = MINUTE
const GIVEN_UP_AFTER = 2 * DAY
const FIRST_RETRY = 30 * SECOND

export type WaitingAlert = AlertRow & { readAt: Date | null }

/** Oldest first. A second server waits here, and then finds them claimed. */
export async function lockAlerts(tx: Context, matching: SQL | undefined): Promise<WaitingAlert[]> {
  const rows = await tx.db
    .select({ alert: alerts, readAt: notifications.readAt })
    .from(alerts)
    .leftJoin(notifications, eq(notifications.id, alerts.notificationId))
    .where(matching)
    .orderBy(alerts.sequence)
    .for('update', { of: alerts })
  return rows.map(({ alert, readAt }) => ({ ...alert, readAt }))
}

const isAmong = (rows: AlertRow[]): SQL =>
  inArray(
    alerts.id,
    rows.map(({ id }) => id)
  )

export async function removeAlerts(tx: Context, rows: AlertRow[]): Promise<void> {
  if (rows.length) await tx.db.delete(alerts).where(isAmong(rows))
}

export async function claimAlerts(tx: Context, rows: AlertRow[]): Promise<void> {
  await tx.db
    .update(alerts)
    .set({ claimedUntil: after(tx.clock.now(), CLAIM) })
    .where(isAmong(rows))
}

export async function putOff(
  tx: Context,
  rows: AlertRow[],
  dueAt: Date,
  failures?: number
): Promise<void> {
  await tx.db.update(alerts).set({ dueAt, failures, claimedUntil: null }).where(isAmong(rows))
}

/** After a failure. Each wait is twice the last, up to `longestWait`. Gives the next attempt's time. */
export async function backOff(tx: Context, rows: AlertRow[], longestWait: number): Promise<Date> {
  const failures = Math.max(...rows.map((row) => row.failures))
  const dueAt = after(tx.clock.now(), Math.min(FIRST_RETRY * 2 ** failures, longestWait))
  await putOff(tx, rows, dueAt, failures + 1)
  return dueAt
}

/** Leaves out those that are too old, or that their own domain says are no longer true. */
export async function stillTrue<Row extends AlertRow>(tx: Context, rows: Row[]): Promise<Row[]> {
  const oldest = after(tx.clock.now(), -GIVEN_UP_AFTER)
  const asked = new Map<DueAlert, Row>()
  for (const row of rows.filter(({ createdAt }) => createdAt > oldest)) {
    const kind = (row.notificationId ? row.kind : 'emergency') as DueAlert['kind']
    asked.set({ ...row, kind }, row)
  }
  const drop = (alert: DueAlert): void => void asked.delete(alert)
  function retime(alert: DueAlert, at: Date): void {
    const row = asked.get(alert)
    if (row) row.at = at
  }
  if (asked.size) await runHooks(tx, alertsDue, { alerts: [...asked.keys()], drop, retime })
  return [...asked.values()]
}

/** Hands the message to its gateway, outside any transaction. Gives the failure, if it fails. */
export async function trySending(ctx: Context, message: AlertMessage): Promise<Error | null> {
  try {
    await ctx.alertSender.send(message)
    return null
  } catch (error) {
    const { kind, channel } = message
    ctx.log.error({ err: error, kind, channel }, 'An alert could not be sent')
    return error as Error
  }
}

export async function recordSent(
  tx: Context,
  rows: AlertRow[],
  message: AlertMessage
): Promise<void> {
  // They are gone if their account was deleted meanwhile, and then nothing more may be stored.
  const [sent] = await tx.db.delete(alerts).where(isAmong(rows)).returning()
  if (sent)
    await runHooks(tx, messageSent, { message, userId: sent.userId, propertyId: sent.propertyId })
}

/** What follows a send must be stored, or the message would go again. */
export const PATIENTLY = { statementDeadline: 30 * SECOND, waitsForLocks: true }
