import { z } from 'zod'

import { formatRupees } from '@/contract/money'
import { formatDayAndTime, formatTime } from '@/contract/time'

import { noticeKind, storedTime } from './notice'
import { briefing, briefingWords } from './tickets'

export const quoteNotices = {
  /** To those who can answer it. */
  'ticket.quoted': noticeKind({
    category: 'tickets',
    values: briefing.extend({ amount: z.number(), workerName: z.string() }),
    inApp: (values, id) =>
      briefingWords(`${values.workerName} quotes ${formatRupees(values.amount)}`, values, id),
    alert: ({ ticket }) => ({ kind: 'ticket_quote', ticket })
  }),

  'ticket.bill_above_quote': noticeKind({
    category: 'tickets',
    values: briefing.extend({ bill: z.number(), above: z.number() }),
    inApp({ bill, above, ...values }, id) {
      const fault = above < bill ? `${formatRupees(above)} above the quote` : 'not approved'
      return briefingWords(`Bill of ${formatRupees(bill)} is ${fault}`, values, id)
    }
  })
}

export const repairTimeNotices = {
  'ticket.repair_reminder': noticeKind({
    category: 'tickets',
    values: briefing.extend({
      repairAt: storedTime,
      isSoon: z.boolean(),
      /** To the team, of a tradesperson. */
      workerToCall: z.string().nullable()
    }),
    inApp({ repairAt, isSoon, workerToCall, ...values }, id) {
      const when = isSoon ? `at ${formatTime(repairAt)}` : `on ${formatDayAndTime(repairAt)}`
      const lead = workerToCall ? `Remind ${workerToCall} of the repair` : 'Repair'
      return briefingWords(`${lead} ${when}`, values, id)
    },
    alert: ({ ticket, repairAt, isSoon, workerToCall }) =>
      isSoon && !workerToCall ? { kind: 'repair_time', ticket, at: repairAt } : null
  })
}
