import { z } from 'zod'

import { day, id, instant, optionalText, text } from '../fields'
import { pageQuery } from '../paging'
import { MAX_BACKUPS, MAX_OTHER_TIMES, MAX_VISIT_TEXT, signals, visitStatuses } from './rules'
import { PICKER_DAYS, SLOT_TIMES } from './slots'

const times = (max: number) =>
  z.array(instant, 'Give a list of times').max(max, `Offer at most ${max} other times`).default([])

export const timeRequest = z.object({
  /** The first choice. */
  slotStart: instant,
  backups: times(MAX_BACKUPS),
  note: optionalText(MAX_VISIT_TEXT)
})
export type TimeRequest = z.output<typeof timeRequest>

export const visitRequest = timeRequest.extend({ propertyId: id })

export const confirmation = z.object({ slotStart: instant.optional() }).nullish()

export const refusal = z.object({
  reason: text('a reason', { max: MAX_VISIT_TEXT }),
  otherTimes: times(MAX_OTHER_TIMES)
})
export type Refusal = z.output<typeof refusal>

export const cancellation = refusal.extend({ reason: optionalText(MAX_VISIT_TEXT) }).nullish()
export type Cancellation = z.output<typeof cancellation>

export const acceptance = z.object({ slotStart: instant })

/** Without a time, it withdraws all that were offered. */
export const offerWithdrawal = z.object({ slotStart: instant.optional() }).nullish()

export const hostChange = z.object({ hostId: id })

const MOST_CONFIRMED_VISITS = PICKER_DAYS * SLOT_TIMES.length

export const keptVisits = z.object({
  visitIds: z
    .array(id, 'Give a list of visits')
    .max(MOST_CONFIRMED_VISITS, `Give at most ${MOST_CONFIRMED_VISITS} visits`)
})

export const signalInput = z.object({ signal: z.enum(signals, 'Pick on_my_way or running_late') })

export const feedbackInput = z.object({
  interested: z.boolean('Say whether you are interested'),
  /** When it is left out, an unchanged verdict keeps its reason. */
  reason: optionalText(MAX_VISIT_TEXT)
})
export type FeedbackInput = z.output<typeof feedbackInput>

export const visitQuery = pageQuery
  .extend({
    status: z.enum(visitStatuses, `Pick one of ${visitStatuses.join(', ')}`).optional(),
    view: z.enum(['upcoming', 'past'], 'Pick upcoming or past').optional(),
    /** That day's confirmed and done visits, in order. A manager gets those that they show. */
    date: day.optional(),
    propertyId: id.optional()
  })
  .refine(({ status, view, date }) => [status, view, date].filter(Boolean).length <= 1, {
    path: ['view'],
    error: 'Give only one of status, view and date'
  })
export type VisitQuery = z.output<typeof visitQuery>
