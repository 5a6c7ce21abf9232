import { z } from 'zod'

import { day, flag, id, instant, optionalText, paise, text, timeOfDay } from '../fields'
import { photoList } from '../media'
import { pageQuery } from '../paging'
import { ticketCategory } from '../ticket-categories'
import { MAX_TICKET_PHOTOS, MAX_TICKET_TEXT, MAX_TICKETS_AT_ONCE } from './rules'
import {
  directPayments,
  entryPermissions,
  waitingReasons,
  ticketStatuses,
  urgencies
} from './terms'

export const MAX_TITLE = 80
const MAX_ROOM = 40
const MAX_SEARCH = 100
export const NOBODY = 'none'

const note = optionalText(MAX_TICKET_TEXT)
const photos = photoList(MAX_TICKET_PHOTOS).default([])
const urgency = z.enum(urgencies, 'Choose emergency, normal or low')
const status = z.enum(ticketStatuses, `Choose one of ${ticketStatuses.join(', ')}`)
const ticketIds = z
  .array(id)
  .min(1, 'Choose a ticket')
  .max(MAX_TICKETS_AT_ONCE, `Choose at most ${MAX_TICKETS_AT_ONCE} tickets`)
  .transform((ids) => [...new Set(ids)])

export const ticketTitle = text('a title', { max: MAX_TITLE })

export const newTicket = z.object({
  propertyId: z.guid('Choose the property').toLowerCase(),
  category: ticketCategory,
  description: text('a description', { min: 10, max: MAX_TICKET_TEXT }),
  photos,
  /** From the team: the resident who reported it, whose ticket it then is. */
  residentId: id.nullish(),
  /** A resident's defaults to the room on their booking. */
  room: optionalText(MAX_ROOM),
  urgency: urgency.default('normal'),
  entryPermission: z.enum(entryPermissions, 'Choose how staff may enter').default('call_first'),
  entryHours: z
    .object({ from: timeOfDay, to: timeOfDay })
    .refine(({ from, to }) => from < to, 'The hours must end after they start')
    .nullish(),
  /** The team's title makes it a common-area ticket, which residents see by that title alone. */
  title: optionalText(MAX_TITLE)
})
export type NewTicket = z.output<typeof newTicket>
export type TypedTicket = z.input<typeof newTicket>

export const ticketEdit = newTicket.pick({ category: true, room: true }).partial()
export type TicketEdit = z.output<typeof ticketEdit>

export const ticketQuery = pageQuery.extend({
  status: z
    .enum([...ticketStatuses, 'open', 'closed'], 'Give a ticket status, or open or closed')
    .optional(),
  overdue: flag.optional(),
  /** Only what is assigned to you, on any property, in the order of My Tasks and without counts. */
  mine: flag.optional(),
  propertyId: id.optional(),
  /** This and `room` also find the reports in groups. */
  residentId: id.optional(),
  room: optionalText(MAX_ROOM),
  category: ticketCategory.optional(),
  assigneeId: z.union([z.literal(NOBODY), id], `Give an id, or ${NOBODY}`).optional(),
  q: optionalText(MAX_SEARCH)
})
export type TicketQuery = z.output<typeof ticketQuery>

export const assignment = z.object({ assigneeId: id })
export const bulkAssignment = assignment.extend({ ticketIds })

export const costs = z.object({
  partsCost: paise.optional(),
  labourCost: paise.optional(),
  paidDirectly: z.enum(directPayments, 'Choose nothing, parts or all').optional()
})
export type Costs = z.output<typeof costs>

export const completion = costs.extend({
  note,
  photos,
  beforePhotos: photos,
  /** Private, as the costs are. */
  billPhotos: photoList(MAX_TICKET_PHOTOS).optional()
})
export type Completion = z.output<typeof completion>

export const statusChange = completion.extend({ status })
export type StatusChange = z.output<typeof statusChange>

export const newNote = z
  .object({
    note,
    private: z.boolean('Give true or false').default(false),
    photos,
    /** A note sent again with the same id is written once. */
    clientId: id.optional()
  })
  .refine((sent) => sent.note || sent.photos.length, {
    path: ['note'],
    error: 'Write a note or add a photo'
  })
export type NewNote = z.output<typeof newNote>

export const triage = z.object({ urgency: urgency.optional(), dueAt: instant.optional() })
export type Triage = z.output<typeof triage>

export const NOBODY_CHOSEN = 'Choose who you are waiting for'

export const waiting = z.object({
  waitingOn: z.enum(waitingReasons, 'Choose part, tenant or owner').nullable(),
  waitingUntil: day.nullish(),
  /** On a group that waits for a tenant: the reports of the residents who are meant. */
  reportIds: ticketIds.optional(),
  note
})
export type WaitingChange = z.output<typeof waiting>

export const repairTime = z.object({
  repairAt: instant.nullable(),
  /** From the team: the tradesperson gave this time, and it is recorded for them. */
  forWorker: z.boolean('Give true or false').optional()
})

export const grouping = z
  .object({ ticketIds, parentId: id.optional(), title: ticketTitle.optional() })
  .refine(({ parentId, title }) => Boolean(parentId) !== Boolean(title), {
    path: ['title'],
    error: 'Give either a title or a ticket to group them under'
  })
export type Grouping = z.output<typeof grouping>

const STARS = 'Give 1 to 5 stars'
export const verdict = z.object({ rating: z.int(STARS).min(1, STARS).max(5, STARS), note })
export type Verdict = z.output<typeof verdict>

export const complaint = z.object({ note, photos })
export type Complaint = z.output<typeof complaint>
