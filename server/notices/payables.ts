import { z } from 'zod'

import { formatRupees } from '@/contract/money'
import { payableLink } from '@/contract/payables'
import { ticketLink, ticketName } from '@/contract/tickets/wording'

import { noticeKind } from './notice'
import { ticket } from './tickets'

const shareChange = z.enum(['charged', 'changed', 'settled', 'removed'])
export type ShareChange = z.output<typeof shareChange>

const SHARE_HEADLINES: Record<ShareChange, (amount: string) => string> = {
  charged: (amount) => `Your share is ${amount}`,
  changed: (amount) => `Your share is now ${amount}`,
  settled: (amount) => `Your share of ${amount} is settled`,
  removed: () => 'You have nothing to pay'
}

export const payableNotices = {
  'payable.paid': noticeKind({
    category: 'tickets',
    values: z.object({
      assigneeId: z.string(),
      ownerName: z.string(),
      amount: z.number(),
      isUndone: z.boolean()
    }),
    inApp: ({ assigneeId, ownerName, amount, isUndone }) => ({
      title: isUndone ? 'A payment was undone' : `${formatRupees(amount)} paid to you`,
      body: isUndone
        ? `${ownerName} had recorded ${formatRupees(amount)} by mistake. It is owed to you again.`
        : `${ownerName} recorded this payment for your work.`,
      link: payableLink(assigneeId)
    })
  }),

  'payable.raised': noticeKind({
    category: 'tickets',
    values: z.object({ ticket, actorName: z.string(), before: z.number(), now: z.number() }),
    inApp: ({ ticket, actorName, before, now }, id) => ({
      title: `${ticketName(ticket)}: ${formatRupees(now - before)} more to pay`,
      body: `${actorName} changed what you owe for it from ${formatRupees(before)} to ${formatRupees(now)}.`,
      link: ticketLink(id)
    })
  }),

  'ticket.share': noticeKind({
    category: 'tickets',
    values: z.object({
      ticket,
      amount: z.number(),
      reason: z.string(),
      change: shareChange
    }),
    inApp: ({ ticket, amount, reason, change }, id) => ({
      title: `${ticketName(ticket)}: ${SHARE_HEADLINES[change](formatRupees(amount))}`,
      body: change === 'removed' ? 'The owner took back your share of this repair.' : reason,
      link: ticketLink(id)
    })
  })
}
