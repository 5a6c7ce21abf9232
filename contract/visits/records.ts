import { z } from 'zod'

import type { Received } from '../endpoint'
import { property } from '../properties'
import { plans } from './plans'
import { endingNames, signals, visitRoles, visitStatuses } from './rules'
import { visitSources } from './visitors'

export const visitEventKinds = [
  'requested',
  'move_requested',
  'confirmed',
  'auto_confirmed',
  'offer_taken',
  'time_proposed',
  'time_kept',
  'added',
  'time_changed',
  'still_coming',
  'came',
  'time_lost',
  'host_changed',
  'done',
  'no_show',
  'interested',
  'not_interested',
  ...signals,
  ...endingNames
] as const

export const visitEvent = z.object({
  kind: z.enum(visitEventKinds),
  /** Null when the clock or another visit caused it. */
  by: z.enum(visitRoles).nullable(),
  /** The person, whenever `by` is not null. */
  actorId: z.string().optional(),
  actorName: z.string().optional(),
  /** The new host, after `host_changed`. */
  hostName: z.string().optional(),
  at: z.string(),
  times: z.array(z.string()).optional(),
  text: z.string().optional()
})
export type VisitEvent = z.output<typeof visitEvent>

export const host = z.object({ id: z.string(), name: z.string() })
export type Host = Received<typeof host>

const hosting = {
  /** Who shows the place: the owner, or a manager of the listing. */
  hostId: z.string(),
  hostName: z.string(),
  /** Whether that is the reader. */
  isHost: z.boolean()
}

export const visitedProperty = property
  .pick({
    id: true,
    title: true,
    address: true,
    area: true,
    city: true,
    lat: true,
    lng: true,
    slotStart: true,
    slotEnd: true,
    cover: true
  })
  .extend({
    /** The listing takes no new visits: it is unavailable, a draft or deleted. */
    isPaused: z.boolean()
  })
export type VisitedProperty = Received<typeof visitedProperty>

const relatedVisit = z.object({
  id: z.string(),
  status: z.enum(visitStatuses),
  slotStart: z.date(),
  /** A request's most preferred time that is still open, and otherwise `slotStart`. */
  firstChoice: z.date()
})

export const visitSummary = z.object({
  id: z.string(),
  propertyId: z.string(),
  tenantId: z.string(),
  ownerId: z.string(),
  /** The reader's side. A manager is on the owner's. */
  side: z.enum(visitRoles),
  ...hosting,
  /** While pending, the earliest choice that is still open. */
  slotStart: z.date(),
  note: z.string().nullable(),
  plans: plans.optional(),
  status: z.enum(visitStatuses),
  reason: z.string().nullable(),
  ending: z.enum(endingNames).nullable(),
  /** Who declined, cancelled or replaced it, when a person did. */
  endedBy: host.optional(),
  /** A request's open times, in the tenant's order of preference. Only the team sees `rivals`. */
  choices: z.array(z.object({ start: z.date(), rivals: z.number().optional() })),
  /** A video call, for which the host rings the visitor. */
  isVideo: z.literal(true).optional(),
  /** The times that the team offered instead, or proposed for a confirmed visit, while they lie ahead. */
  otherTimes: z.array(z.date()),
  /** It fell through lately, and the tenant has not asked again. */
  needsNewTime: z.boolean(),
  replacesId: z.string().nullable(),
  /** The tenant's other live visit to this listing: the one being moved, or its successor. */
  related: relatedVisit.nullable(),
  property: visitedProperty,
  /** The visitor, or for the visitor the host. Their phone shows only once the visit is confirmed. */
  counterpart: z.object({ name: z.string(), phone: z.string().nullable() }),
  /** For the team: how often this tenant failed to come to their other visits in a year. */
  earlierNoShows: z.number().optional(),
  /** The team added the visitor, who has no account and hears nothing from the server. */
  isGuest: z.literal(true).optional(),
  /** The visitor has answered "Still coming?" with Yes. */
  saidComing: z.literal(true).optional(),
  /** The team has recorded that the visitor came. */
  came: z.literal(true).optional(),
  /** The latest word from each side on the day. */
  signals: z.object({ tenant: z.enum(signals).nullable(), owner: z.enum(signals).nullable() }),
  /** Who was recorded as not having come. */
  noShows: z.array(z.enum(visitRoles)),
  feedback: z.object({ interested: z.boolean(), reason: z.string().nullable() }).nullable(),
  createdAt: z.date()
})
export type VisitSummary = Received<typeof visitSummary>

export const visit = visitSummary.extend({
  wasConfirmed: z.boolean(),
  /** For the team: where the request came from. */
  source: z.enum(visitSources).optional(),
  /** Whether the reader can open a chat about it. */
  canChat: z.boolean().optional(),
  /** What the reader's side wrote for itself. */
  privateNote: z.string().optional(),
  /** For the team, once the visitor has come. `reason` goes with `not_going_ahead`. */
  followUp: z
    .object({
      outcome: z.enum(['open', 'booked', 'not_going_ahead']),
      reason: z.string().nullable()
    })
    .optional(),
  /** Shown once the visit is confirmed. */
  meetingInstructions: z.string().nullable(),
  /** The owner has said that it is let, of this visit or a later one. */
  homeIsLet: z.boolean(),
  /** For the team: the latest of the visits that `earlierNoShows` counts. */
  lastNoShowId: z.string().nullish(),
  /** For the team: those to whom a live visit can be handed. */
  otherHosts: z.array(host),
  /** Oldest first, including that of the visits which this one replaced. */
  history: z.array(visitEvent),
  /** For the tenant of a visit that fell through, and both sides of a proposal: what is free now. */
  alternatives: z.object({ offered: z.array(z.date()), nearest: z.array(z.date()) }).nullable()
})
export type Visit = Received<typeof visit>

export const appointment = z.object({
  visitId: z.string(),
  status: z.enum(['pending', 'confirmed']),
  start: z.date(),
  propertyId: z.string(),
  title: z.string(),
  /** The neighbourhood, or else the city. */
  area: z.string(),
  lat: z.number(),
  lng: z.number(),
  isVideo: z.literal(true).optional(),
  /** The visitor's name, or for the visitor the host's. */
  name: z.string(),
  ...hosting,
  /** For the tenant: they need not be asked "Still coming?". */
  hasAnswered: z.literal(true).optional(),
  /** The tenant's own note, for the tenant. */
  note: z.string().nullish()
})
export type Appointment = Received<typeof appointment>

export const agenda = z.object({
  /**
   * Coming confirmed visits, soonest first. An owner's has every host's, a manager's those that they
   * show, and a tenant's also each time that they asked for.
   */
  appointments: z.array(appointment),
  /** What waits for you: the team's unanswered requests, or a tenant's visits that fell through. */
  waitingCount: z.number()
})
export type Agenda = Received<typeof agenda>

export const slotDays = z.object({
  property: visitedProperty,
  takesVisits: z.boolean(),
  autoConfirm: z.boolean(),
  offersVideoCall: z.literal(true).optional(),
  /** Only when it is more than one. */
  visitorsPerSlot: z.number().optional(),
  days: z.array(
    z.object({
      date: z.string(),
      /** Each free slot's start as HH:mm in India. */
      times: z.array(z.string()),
      /** With `visitorsPerSlot`, for each of `times`. */
      placesLeft: z.array(z.number()).optional()
    })
  )
})
export type SlotDays = Received<typeof slotDays>

/** Requests whose first choice is one slot that has room for several. */
export const requestGroup = z.object({
  propertyId: z.string(),
  title: z.string(),
  slotStart: z.date(),
  placesLeft: z.number(),
  /** Those who asked first come first. */
  requests: z.array(z.object({ id: z.string(), name: z.string() }))
})
export type RequestGroup = Received<typeof requestGroup>

export const visitReview = z.object({
  title: z.string(),
  isPaused: z.boolean(),
  /** Soonest first. `guests` is a stay by the night that covers the visit's day. */
  visits: z.array(visitSummary.extend({ cause: z.enum(['paused', 'booked', 'guests']) }))
})
export type VisitReview = Received<typeof visitReview>

export const FUNNEL_DAYS = 365
export const MOST_REASONS = 6

export const visitFunnel = z.object({
  requests: z.number(),
  confirmed: z.number(),
  attended: z.number(),
  booked: z.number(),
  medianAnswerMinutes: z.number().nullable(),
  /** The commonest first. */
  sources: z.array(
    z.object({ source: z.enum(visitSources), requests: z.number(), booked: z.number() })
  ),
  /** Those who came and did not book, and were not interested or are not going ahead. */
  saidNo: z.number(),
  /** The commonest of their reasons. */
  reasons: z.array(z.object({ reason: z.string(), count: z.number() }))
})
export type VisitFunnel = Received<typeof visitFunnel>
