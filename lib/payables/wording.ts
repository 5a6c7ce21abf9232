import sumBy from 'lodash/sumBy'

import { formatRupees } from '@/contract/money'
import type { Payable, PayableJob, WorkPayment } from '@/contract/payables'
import { ticketName } from '@/contract/tickets/wording'
import { dayOf, formatDay, type Instant } from '@/contract/time'

const PAYMENTS_IN_STATEMENT = 5

export const dateOf = (instant: Instant): string => formatDay(dayOf(instant))

export function balanceLabel(due: number): string {
  if (!due) return 'Nothing due'
  return `${formatRupees(Math.abs(due))} ${due > 0 ? 'due' : 'paid ahead'}`
}

function jobLine(job: PayableJob): string {
  const part = job.due < job.earned ? ` left of ${formatRupees(job.earned)}` : ''
  return `${ticketName(job)}, ${job.propertyTitle}, ${dateOf(job.completedAt)}: ${formatRupees(job.due)}${part}`
}

const paymentLine = ({ paidAt, amount, reference }: WorkPayment): string =>
  `${dateOf(paidAt)}: ${formatRupees(amount)}${reference ? ` (${reference})` : ''}`

const listed = (heading: string, lines: string[]): string[] =>
  lines.length ? [heading, ...lines.map((line) => `• ${line}`)] : []

interface Statement {
  ownerName: string
  payable: Payable
  /** Latest first. Unpaid ones beyond these are summed in one line. */
  jobs: PayableJob[]
  payments: WorkPayment[]
  now: Instant
}

/** Plain text for a chat app. It names no resident and no room. */
export function statementOf({ ownerName, payable, jobs, payments, now }: Statement): string {
  const unpaid = jobs.filter(({ due }) => due > 0)
  const earlier = payable.due - sumBy(unpaid, 'due')
  const standing = payments.filter(({ undoneAt }) => !undoneAt)
  return [
    [`Statement for ${payable.name}`, `From ${ownerName}, ${dateOf(now)}`],
    listed('Jobs to pay', [
      ...unpaid.map(jobLine),
      ...(earlier > 0 ? [`Earlier jobs: ${formatRupees(earlier)}`] : [])
    ]),
    listed('Latest payments', standing.slice(0, PAYMENTS_IN_STATEMENT).map(paymentLine)),
    [
      `All work: ${formatRupees(payable.earned)}`,
      `Paid: ${formatRupees(payable.paid)}`,
      `Balance: ${balanceLabel(payable.due)}`
    ]
  ]
    .flatMap((lines) => (lines.length ? lines.join('\n') : []))
    .join('\n\n')
}
