import { z } from 'zod'

import type { Received } from '../endpoint'
import { day, id, optionalText, timeOfDay } from '../fields'
import { appointment, host } from './records'
import { MAX_VISIT_TEXT } from './rules'
import { FULL_DAY, MAX_VISITORS_PER_SLOT, SLOT_TIMES, type Hours } from './slots'

export const MAX_BLOCKS = 200
export const MAX_NOTICE_MINUTES = 7 * 24 * 60
export const MAX_TRAVEL_MINUTES = 180

const edge = timeOfDay.refine(
  (time) => SLOT_TIMES.includes(time) || time === FULL_DAY.to,
  'Pick an hour or half hour from 09:00 to 20:00'
)

const runsForwards = ({ from, to }: Hours): boolean => from < to
const BACKWARDS = { path: ['to'], error: 'The hours must end after they start' }

export const hoursInput = z.object({ from: edge, to: edge }).refine(runsForwards, BACKWARDS)

const dayHoursInput = hoursInput
  .safeExtend({ break: hoursInput.optional() })
  .refine(({ from, to, break: pause }) => !pause || (from < pause.from && pause.to < to), {
    path: ['break'],
    error: 'A break must start after the hours do, and end before them'
  })

export const blockInput = z
  .object({
    date: day,
    lastDate: day.optional(),
    from: edge.default(FULL_DAY.from),
    to: edge.default(FULL_DAY.to)
  })
  .refine(runsForwards, BACKWARDS)
  .refine(({ date, lastDate = date }) => date <= lastDate, {
    path: ['lastDate'],
    error: 'The last day cannot be before the first'
  })
  .transform(({ lastDate, ...block }) => ({ ...block, lastDate: lastDate ?? block.date }))

const minutes = (max: number) =>
  z.int('Give whole minutes').min(0, 'Give 0 or more').max(max, `Give at most ${max} minutes`)

export const availabilityChanges = z
  .object({
    weekly: z.array(dayHoursInput.nullable()).length(7, 'Give seven days, Sunday first'),
    blocks: z.array(blockInput).max(MAX_BLOCKS, `Keep at most ${MAX_BLOCKS} blocks`),
    noticeMinutes: minutes(MAX_NOTICE_MINUTES),
    travelMinutes: minutes(MAX_TRAVEL_MINUTES)
  })
  .partial()
export type AvailabilityChanges = z.output<typeof availabilityChanges>

/** A confirmed visit that the present rules would refuse. It stands until someone cancels it. */
export const collision = appointment
  .pick({ visitId: true, start: true, propertyId: true, title: true, name: true })
  .extend({ cause: z.enum(['outside_hours', 'blocked', 'travel', 'overlap']) })
export type Collision = Received<typeof collision>

const hours = z.object({ from: z.string(), to: z.string() })

export const hostAvailability = z.object({
  weekly: z.array(hours.extend({ break: hours.optional() }).nullable()),
  blocks: z.array(hours.extend({ date: z.string(), lastDate: z.string() })),
  noticeMinutes: z.number(),
  travelMinutes: z.number(),
  collisions: z.array(collision)
})
export type HostAvailability = Received<typeof hostAvailability>

export const visitSettingsChanges = z
  .object({
    hours: hoursInput,
    /** The owner, or a manager of the listing. Null is the owner. */
    hostId: id.nullable(),
    autoConfirm: z.boolean('Give true or false'),
    visitorsPerSlot: z
      .int('Give a whole number')
      .min(1, 'Allow at least 1 visitor')
      .max(MAX_VISITORS_PER_SLOT, `Allow at most ${MAX_VISITORS_PER_SLOT} visitors`),
    offersVideoCall: z.boolean('Give true or false'),
    meetingInstructions: optionalText(MAX_VISIT_TEXT)
  })
  .partial()
export type VisitSettingsChanges = z.output<typeof visitSettingsChanges>

export const visitSettings = z.object({
  title: z.string(),
  /** The listing's `slotStart` and `slotEnd`. */
  hours,
  hostId: z.string(),
  /** All who could be its host: the owner, then its managers. */
  hosts: z.array(host),
  autoConfirm: z.boolean(),
  visitorsPerSlot: z.number(),
  offersVideoCall: z.boolean(),
  meetingInstructions: z.string().nullable(),
  collisions: z.array(collision)
})
export type VisitSettings = Received<typeof visitSettings>
