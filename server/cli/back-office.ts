import { Command, InvalidArgumentError } from 'commander'

import { chargeOf } from '@/contract/bookings/payments'
import { formatRupees } from '@/contract/money'
import { dayOf, timeOf } from '@/contract/time'

import type { Db } from '../db/database'
import { listFailedRefunds, settleRefund, type FailedRefund } from '../domains/payments'
import { listUnverified, setVerified, type Unverified } from '../domains/properties'
import { systemClock } from '../gateways/clock'
import { withDatabase, type Flags } from './installation'

const command = (name: string, description: string): Command =>
  new Command(name)
    .description(description)
    .option('--demo', 'work on the demo’s data')
    .option('--data-dir <dir>', 'the demo’s data folder')

/** An owner's text must not move the cursor or pass for a line of ours. */
const printable = (line: string): string => line.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ')

const listingLines = ({
  id,
  title,
  address,
  city,
  owner,
  phone,
  createdAt
}: Unverified): string[] => [
  `${id}  ${title}`,
  `  ${address}, ${city}`,
  `  ${owner}, ${phone}, added ${dayOf(createdAt)}`
]

const refundLines = ({ payment, title, tenant, phone, nextTry }: FailedRefund): string[] => [
  `${payment.id}  ${formatRupees(chargeOf(payment))} to ${tenant}, ${phone ?? 'no phone'}`,
  `  ${title}, paid ${dayOf(payment.paidAt as Date)} as ${payment.providerPaymentId}`,
  `  ${payment.refundFailure ?? 'Razorpay refused it.'}`,
  ...(nextTry ? [`  Razorpay is asked again on ${dayOf(nextTry)} at ${timeOf(nextTry)} IST`] : [])
]

function count(typed: string): number {
  if (!/^[1-9]\d{0,5}$/.test(typed)) throw new InvalidArgumentError('Give 1 to 999999.')
  return Number(typed)
}

interface Queue<Row> {
  read: (db: Db, limit: number) => Promise<Row[]>
  linesOf: (row: Row) => string[]
  empty: string
}

const lister = <Row>(
  name: string,
  description: string,
  { read, linesOf, empty }: Queue<Row>
): Command =>
  command(name, description)
    .option('--limit <n>', 'how many to list, oldest first', count, 50)
    .action(async ({ limit, ...flags }: Flags & { limit: number }) => {
      const waiting = await withDatabase(flags, (db) => read(db, limit + 1))
      console.log(waiting.slice(0, limit).flatMap(linesOf).map(printable).join('\n') || empty)
      if (waiting.length > limit) console.error('More are waiting. Raise --limit to see them.')
    })

const verifier = (name: string, description: string, verified: boolean): Command =>
  command(name, description)
    .argument('<id>', 'the listing’s id')
    .action(async (id: string, flags: Flags) => {
      const { title } = await withDatabase(flags, (db) => setVerified(db, id, verified))
      console.log(printable(`${verified ? 'Verified' : 'No longer verified'}: ${title}`))
    })

const settler = command('settle-refund', 'record that a failed refund was paid outside Razorpay')
  .argument('<id>', 'the id that failed-refunds gives')
  .argument('<reference>', 'the transfer’s reference, which the tenant and the owner see')
  .action(async (id: string, reference: string, flags: Flags) => {
    const settled = await withDatabase(flags, (db) =>
      settleRefund(db, id, reference, systemClock.now())
    )
    console.log(
      printable(`Settled: ${formatRupees(chargeOf(settled))}, ${settled.refundReference}`)
    )
  })

export const backOfficeCommands: Command[] = [
  lister('unverified', 'list the published listings that wait for a check', {
    read: listUnverified,
    linesOf: listingLines,
    empty: 'No listing is waiting.'
  }),
  verifier('verify', 'give a listing the verified tick', true),
  verifier('unverify', 'take the verified tick from a listing', false),
  lister('failed-refunds', 'list the refunds that Razorpay could not make', {
    read: listFailedRefunds,
    linesOf: refundLines,
    empty: 'No refund has failed.'
  }),
  settler
]
