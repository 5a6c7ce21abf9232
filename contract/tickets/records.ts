import { z } from 'zod'

import { postedNotice } from '../building-notices'
import type { Received } from '../endpoint'
import { photo } from '../media'
import { pageOf } from '../paging'
import { ticketCategories } from '../ticket-categories'
import { quoteStatuses } from './quote-rules'
import {
  directPayments,
  entryPermissions,
  eventKinds,
  jobStates,
  waitingReasons,
  ticketSides,
  ticketStatuses,
  urgencies
} from './terms'

const status = z.enum(ticketStatuses)
const maybeText = z.string().nullable()

/** A ticket as lists show it. */
export const ticketSummary = z.object({
  id: z.string(),
  /** Counts up from 1 for each owner. */
  number: z.number(),
  ownerId: z.string(),
  propertyId: z.string(),
  propertyTitle: z.string(),
  /** The resident, as `GET /residents` names them. Null on the team's own ticket. */
  bookingId: maybeText,
  /** Null too while the resident for whom it was logged has not joined. */
  tenantId: maybeText,
  tenantName: maybeText,
  side: z.enum(ticketSides),
  category: z.enum(ticketCategories),
  description: z.string(),
  /** What residents see of a common-area ticket. */
  title: maybeText,
  room: maybeText,
  urgency: z.enum(urgencies),
  status,
  assigneeId: maybeText,
  assigneeName: maybeText,
  /** Only where an outside tradesperson holds it, and never for a tenant. */
  jobState: z.enum(jobStates).optional(),
  waitingOn: z.enum(waitingReasons).nullable(),
  repairAt: z.date().nullable(),
  rating: z.number().nullable(),
  parentId: maybeText,
  /** How many residents' reports follow this ticket. */
  reportCount: z.number(),
  /** A group whose every report has been cancelled or taken out. */
  hasLostReports: z.boolean(),
  /** The ticket that "Not fixed" opened from this one, and the other way round. */
  followUpId: maybeText,
  followUpOfId: maybeText,
  /** The group whose repair did not hold, when this follows up one of its reports. */
  followUpOfGroup: z.object({ id: z.string(), number: z.number(), title: maybeText }).nullable(),
  /** Always false for a tenant, since it speaks of other people's tickets. */
  isRepeat: z.boolean(),
  cover: photo.pick({ id: true, thumbUrl: true }).nullable(),
  /** Set while this is an open emergency that nobody has acknowledged. */
  unacknowledgedSince: z.date().nullable(),
  acknowledgedAt: z.date().nullable(),
  acknowledgedByName: maybeText,
  /** A group is as old as its first report. */
  createdAt: z.date(),
  dueAt: z.date(),
  completedAt: z.date().nullable()
})
export type TicketSummary = Received<typeof ticketSummary>

export const eventDetails = z
  .object({
    urgency: z.enum(urgencies),
    dueAt: z.string(),
    waitingOn: z.enum(waitingReasons).nullable(),
    waitingUntil: maybeText,
    /** The reports whose residents a group waits for. */
    reportIds: z.array(z.string()),
    repairAt: maybeText,
    category: z.enum(ticketCategories),
    room: maybeText,
    /** The repair time was one that the resident had offered. */
    isAgreed: z.boolean(),
    /** The time that the resident accepted, or those that they offered. */
    times: z.array(z.string()),
    /** Of a quote. */
    amount: z.number(),
    /** The quote that this answers. */
    quoteId: z.string(),
    /** By how much these costs passed the approved amount. */
    aboveQuote: z.number(),
    partsCost: z.number(),
    labourCost: z.number(),
    paidDirectly: z.enum(directPayments),
    rating: z.number(),
    /** The event's actor logged the ticket for its resident. */
    logged: z.boolean(),
    /** The event's actor entered it for the tradesperson who held the ticket. */
    recorded: z.boolean(),
    sharesResidentNumber: z.boolean(),
    /** A group is in progress because someone else had started one of its reports. */
    startedByAnother: z.boolean(),
    /** How many of a completion's photos were taken before the work. */
    beforeCount: z.number()
  })
  .partial()
export type EventDetails = z.output<typeof eventDetails>

export const ticketEvent = z.object({
  id: z.string(),
  ticketId: z.string(),
  kind: z.enum(eventKinds),
  /** Null when a rule acted, as in an automatic assignment. */
  actorId: maybeText,
  actorName: maybeText,
  fromStatus: status.nullable(),
  toStatus: status,
  assigneeId: maybeText,
  assigneeName: maybeText,
  note: maybeText,
  private: z.boolean(),
  /** The tenant sees the event, but not its note. Always false for a tenant. */
  privateNote: z.boolean(),
  details: eventDetails,
  at: z.date()
})
export type TicketEvent = Received<typeof ticketEvent>

export const ticketPhoto = photo.extend({
  eventId: z.string(),
  stage: z.enum(['fault', 'progress', 'before', 'after', 'bill'])
})
export type TicketPhoto = Received<typeof ticketPhoto>

const linkedEvent = ticketEvent.extend({
  ticketNumber: z.number(),
  room: maybeText,
  /** How many of the ticket's `events` came before it. */
  position: z.number()
})
export type LinkedEvent = Received<typeof linkedEvent>

/** What happened on other tickets that bear on this one, oldest first. */
export const linkedHistory = z.object({
  events: z.array(linkedEvent),
  photos: z.array(ticketPhoto)
})

/** Only where a long timeline was cut short: the cursor to the rest. */
const earlierCursor = z.string().optional()

/** `ticketNumber` and `room` mark one that happened on another ticket. */
const timelineEntry = linkedEvent
  .omit({ position: true })
  .partial({ ticketNumber: true, room: true })
export type TimelineEntry = Received<typeof timelineEntry>

export const timelinePage = pageOf(timelineEntry).extend({ photos: z.array(ticketPhoto) })

const contact = z.object({ id: z.string(), name: z.string(), phone: maybeText })
export type TicketContact = Received<typeof contact>

/** The property's managers, then its owner. */
const emergencyContacts = z.array(
  z.object({ name: z.string(), phone: z.string(), isOwner: z.boolean() })
)
export type EmergencyContact = Received<typeof emergencyContacts>[number]

const report = ticketSummary
  .pick({
    id: true,
    number: true,
    tenantId: true,
    room: true,
    description: true,
    waitingOn: true,
    rating: true,
    followUpId: true
  })
  .extend({ tenantName: z.string() })
export type GroupedReport = Received<typeof report>

export const quote = ticketEvent
  .pick({ id: true, assigneeId: true, assigneeName: true, note: true, at: true })
  .extend({
    amount: z.number(),
    status: z.enum(quoteStatuses),
    photos: z.array(photo),
    /** It has no actor where the owner's limit approved it. */
    answer: ticketEvent.pick({ actorId: true, actorName: true, note: true, at: true }).nullable(),
    /** Whether the reader can approve or decline it. */
    canAnswer: z.boolean()
  })
export type Quote = Received<typeof quote>

/** The part of a repair's cost that the owner has put on its resident. */
export const residentShare = z.object({
  amount: z.number(),
  reason: z.string(),
  chargedAt: z.date(),
  settledAt: z.date().nullable()
})

/** Costs, quotes, `people` and other tickets' history never reach a tenant. */
export const ticket = ticketSummary.extend({
  place: z.object({ address: z.string(), lat: z.number(), lng: z.number() }),
  entryPermission: z.enum(entryPermissions).nullable(),
  entryHours: z.object({ from: z.string(), to: z.string() }).nullable(),
  waitingUntil: maybeText,
  /** The resident accepted `repairAt`, or offered it. */
  isRepairAgreed: z.boolean(),
  /** What the resident asks for in place of `repairAt`, earliest first. */
  offeredTimes: z.array(z.string()),
  /** Whom the tenant can call, while someone holds the open job. */
  worker: contact.optional(),
  parentTitle: maybeText,
  /** The work was started by someone else, and its new holder has yet to do anything. */
  isHandedOver: z.boolean(),
  /** While the worker has lately said "On my way", and has not started since. */
  onMyWayAt: z.date().optional(),
  /** With `jobState`: whether the job's link shows the resident's number. */
  sharesResidentNumber: z.boolean().optional(),
  /** With `jobState`: whether a link has been made, and has not ended. */
  hasJobLink: z.boolean().optional(),
  acknowledgedById: maybeText,
  /** When the SMS gateway first took a text about this emergency. */
  textedAt: z.date().nullable(),
  /** Whom the tenant of an open emergency can call. Empty for anyone else. */
  emergencyContacts,
  events: z.array(ticketEvent),
  photos: z.array(ticketPhoto),
  earlierCursor,
  /** With `earlierCursor`: the first event and the latest move, where `events` lacks them. */
  keyEvents: z.array(ticketEvent).optional(),
  /** For the team and the tenant, and never the assignee. */
  residentShare: residentShare.optional(),
  /** For the team: the planned work that opened it. */
  scheduleId: z.string().optional(),
  paidDirectly: z.enum(directPayments).optional(),
  /** What the completed job adds to its assignee's balance. */
  earned: z.number().optional(),
  partsCost: z.number().optional(),
  labourCost: z.number().optional(),
  /** Oldest first. An assignee gets only their own. */
  quotes: z.array(quote).optional(),
  waitingQuoteId: maybeText.optional(),
  /** Null until the assignee quotes, and then 0 until a quote of theirs is approved. */
  approvedAmount: z.number().nullable().optional(),
  people: z
    .object({
      owner: contact,
      managers: z.array(contact),
      /** Until they join, their `id` is the ticket's `bookingId`. */
      tenant: contact.nullable(),
      assignee: contact.nullable()
    })
    .optional(),
  reports: z.array(report).optional(),
  /** What was said and shown on a group's reports, cancelled ones included. */
  fromReports: linkedHistory.optional(),
  /** What was tried before "Not fixed" opened this ticket. It leaves out costs. */
  earlierAttempts: linkedHistory.extend({ earlierCursor }).optional()
})
export type Ticket = Received<typeof ticket>

export const MAX_OVERDUE_COUNT = 100

export const ticketCounts = z.object({
  submitted: z.number(),
  assigned: z.number(),
  in_progress: z.number(),
  completed: z.number(),
  cancelled: z.number(),
  open: z.number(),
  /** Stops at `MAX_OVERDUE_COUNT`. */
  overdue: z.number()
})
export type TicketCounts = Received<typeof ticketCounts>

export const candidate = z.object({
  id: z.string(),
  name: z.string(),
  isOwner: z.boolean(),
  /** Outside the staff: they get each job by a link. */
  isTradesperson: z.boolean(),
  trades: z.array(z.enum(ticketCategories)),
  /** Whether one of their trades is the category asked for. */
  fits: z.boolean(),
  openCount: z.number(),
  /** The mean of their latest `RECENT_RATINGS`, or null before the first. */
  rating: z.number().nullable()
})
export type Candidate = Received<typeof candidate>

/** A property on which the caller may raise a ticket. */
export const site = z.object({
  id: z.string(),
  title: z.string(),
  /** The room on the tenant's booking. */
  room: maybeText,
  /** Empty for the team. */
  emergencyContacts,
  /** The running notices, latest first. Empty for the team. */
  notices: z.array(postedNotice),
  commonFaults: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      repairAt: z.date().nullable(),
      myTicketId: maybeText
    })
  )
})
export type Site = Received<typeof site>
