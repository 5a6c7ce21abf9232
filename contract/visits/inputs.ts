import { z } from 'zod'

import { day, flag, id, instant, optionalText, text } from '../fields'
import { pageQuery } from '../paging'
import { plansInput } from './plans'
import { MAX_BACKUPS, MAX_OTHER_TIMES, MAX_VISIT_TEXT, signals, visitStatuses } from './rules'
import { MAX_VISITORS_PER_SLOT, PICKER_DAYS, SLOT_TIMES } from './slots'
import { visitor, visitSources } from './visitors'

const times = (max: number) =>
  z.array(instant, 'Give a list of times').max(max, `Offer at most ${max} other times`).default([])

export const timeRequest = z.object({
  /** The first choice. */
  slotStart: instant,
  backups: times(MAX_BACKUPS),
  /** When it is left out of a reschedule, the visit stays as it was. */
  isVideo: z.boolean('Give true or false').optional(),
  note: optionalText(MAX_VISIT_TEXT),
  /** Left out, a move or asking again keeps the request's. Null clears them. */
  plans: plansInput
})
export type TimeRequest = z.output<typeof timeRequest>

export const slotQuery = z.object({ isVideo: flag.optional() })

/** For the requests that lose their last time to a confirmation. */
export const turningAway = z.object({
  /** With more of them, nothing is confirmed and the answer is a 409, `turns_others_away`. */
  turnAwayAtMost: z.int('Give a whole number').min(0, 'Give 0 or more').optional(),
  /** Each is offered those of these that are free at their listing. */
  otherTimes: times(MAX_OTHER_TIMES).unwrap().optional()
})
export type TurningAway = z.output<typeof turningAway>

export const visitRequest = timeRequest.extend({
  propertyId: id,
  /** Only the team gives it, and with it what to do about those who lose the time. */
  visitor: visitor.optional(),
  ...turningAway.shape,
  source: z.enum(visitSources, `Pick one of ${visitSources.join(', ')}`).optional()
})

export const visitMove = turningAway.extend({ slotStart: instant })
export type VisitMove = z.output<typeof visitMove>

export const confirmation = turningAway.extend({ slotStart: instant.optional() }).nullish()
export type Confirmation = z.output<typeof confirmation>

export const groupConfirmation = turningAway.extend({
  slotStart: instant,
  visitIds: z
    .array(id, 'Give a list of requests')
    .min(1, 'Give at least one request')
    .max(MAX_VISITORS_PER_SLOT, `Give at most ${MAX_VISITORS_PER_SLOT} requests`)
})
export type GroupConfirmation = z.output<typeof groupConfirmation>

export const proposal = z.object({
  otherTimes: times(MAX_OTHER_TIMES).unwrap().min(1, 'Pick a time to propose'),
  reason: optionalText(MAX_VISIT_TEXT)
})
export type Proposal = z.output<typeof proposal>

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

export const hostChange = turningAway.extend({ hostId: id })
export type HostChange = z.output<typeof hostChange>

const MOST_CONFIRMED_VISITS = PICKER_DAYS * SLOT_TIMES.length * MAX_VISITORS_PER_SLOT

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
