import { and, eq, or, sql } from 'drizzle-orm'

import { formatRupees } from '@/contract/money'
import type { NewWorkPayment } from '@/contract/payables'

import type { Actor } from '../../actor'
import { announce } from '../../announce'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { workBalances, workPayments, type WorkPaymentRow } from '../../db/schema/payables'
import { found, invalid } from '../../errors'
import { teamSubject } from '../../notices/people'
import { notify } from '../notifications'
import { holdStaffMember } from '../staff'
import { lockOwnerTickets } from '../tickets'
import { isBalanceOf, isPaymentTo, readPayable } from './queries'

type Owner = Actor<'owner'>

/** The tickets' lock guards balances too, since costs change them. Says whether they are on the staff. */
async function lockBalance(tx: Context, owner: Owner, assigneeId: string): Promise<boolean> {
  const member = await holdStaffMember(tx, owner.id, assigneeId)
  await lockOwnerTickets(tx, owner.id)
  return !!member
}

async function applyToBalance(
  tx: Context,
  owner: Owner,
  { assigneeId, amount, undoneAt }: WorkPaymentRow,
  isOnStaff: boolean
): Promise<void> {
  await tx.db
    .update(workBalances)
    .set({ paid: sql`${workBalances.paid} + ${undoneAt ? -amount : amount}` })
    .where(isBalanceOf(owner.id, assigneeId))
  const staffId = isOnStaff ? assigneeId : null
  await notify(tx, staffId, {
    kind: 'payable.paid',
    values: { assigneeId, ownerName: owner.name, amount, isUndone: !!undoneAt },
    subject: teamSubject(owner.id, owner.id)
  })
  announce(tx, [owner.id, staffId], { topic: 'payable' })
}

export async function recordPayment(
  tx: Context,
  owner: Owner,
  assigneeId: string,
  sent: NewWorkPayment
): Promise<WorkPaymentRow> {
  const isOnStaff = await lockBalance(tx, owner, assigneeId)
  const { name, due } = await readPayable(tx, owner, assigneeId)
  if (sent.amount > due) {
    const owed = due > 0 ? `only ${formatRupees(due)}` : 'nothing'
    throw invalid('amount', `${name} is owed ${owed}`, 'more_than_owed')
  }
  const values = { ...sent, ownerId: owner.id, assigneeId, paidAt: tx.clock.now() }
  const payment = onlyRow(await tx.db.insert(workPayments).values(values).returning())
  await applyToBalance(tx, owner, payment, isOnStaff)
  return payment
}

/** Undoing it again changes nothing. */
export async function undoPayment(
  tx: Context,
  owner: Owner,
  { assigneeId, paymentId }: { assigneeId: string; paymentId: string }
): Promise<WorkPaymentRow> {
  const isOnStaff = await lockBalance(tx, owner, assigneeId)
  const isIt = and(eq(workPayments.id, paymentId), isPaymentTo(owner.id, assigneeId))
  const payment = found(await tx.db.select().from(workPayments).where(isIt))
  if (payment.undoneAt) return payment
  const undone = onlyRow(
    await tx.db.update(workPayments).set({ undoneAt: tx.clock.now() }).where(isIt).returning()
  )
  await applyToBalance(tx, owner, undone, isOnStaff)
  return undone
}

/** The amounts stay for the other side. A reference may name a bank account or a UPI id. */
export async function eraseReferences(tx: Context, { id }: { id: string }): Promise<void> {
  await tx.db
    .update(workPayments)
    .set({ reference: null })
    .where(or(eq(workPayments.ownerId, id), eq(workPayments.assigneeId, id)))
}
