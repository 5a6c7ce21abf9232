import { sql } from 'drizzle-orm'
import { bigint, boolean, date, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { ticketCategories } from '@/contract/ticket-categories'
import type { EventDetails } from '@/contract/tickets/records'
import {
  directPayments,
  entryPermissions,
  eventKinds,
  jobStates,
  waitingReasons,
  ticketStatuses,
  urgencies,
  type WaitingOn
} from '@/contract/tickets/terms'

import { instant, paise, primaryId, sequence } from './columns'

/** In both sort keys, open emergencies are below the first, and closed tickets from the second on. */
export const FIRST_ROUTINE = 10_000_000_000
export const FIRST_CLOSED = 30_000_000_000

/** The migration holds the expression. */
const generated = () =>
  bigint({ mode: 'number' })
    .notNull()
    .generatedAlwaysAs(sql``)

/** Each owner's last ticket number. Its row is also the lock on all of their tickets. */
export const ticketCounters = pgTable('ticket_counters', {
  ownerId: uuid().primaryKey(),
  lastNumber: integer().notNull().default(0)
})

export const tickets = pgTable('tickets', {
  id: primaryId(),
  ownerId: uuid().notNull(),
  number: integer().notNull(),
  propertyId: uuid().notNull(),
  bookingId: uuid(),
  tenantId: uuid(),
  /** The team logged it for the resident, and `tenantId` follows their booking's. */
  isLogged: boolean().notNull().default(false),
  category: text({ enum: ticketCategories }).notNull(),
  description: text().notNull(),
  title: text(),
  room: text(),
  urgency: text({ enum: urgencies }).notNull().default('normal'),
  entryPermission: text({ enum: entryPermissions }),
  entryFrom: text(),
  entryTo: text(),
  status: text({ enum: ticketStatuses }).notNull(),
  assigneeId: uuid(),
  /** Set while a tradesperson holds it, except on a report in a group. */
  jobState: text({ enum: jobStates }),
  sharesResidentNumber: boolean().notNull().default(false),
  waitingOn: text({ enum: waitingReasons }),
  waitingUntil: date(),
  repairAt: instant(),
  isRepairAgreed: boolean().notNull().default(false),
  /** The resident's, in place of `repairAt`. */
  offeredTimes: jsonb().$type<string[]>(),
  quoteCount: integer().notNull().default(0),
  /** An entry of the timeline. */
  waitingQuoteId: uuid(),
  /** Null until the assignee quotes, and then 0 until a quote of theirs is approved. */
  approvedAmount: paise(),
  /** What it waited for before the quote, and goes back to after it. */
  waitBehindQuote: jsonb().$type<{ waitingOn: WaitingOn; waitingUntil: string | null }>(),
  partsCost: paise().notNull().default(0),
  labourCost: paise().notNull().default(0),
  paidDirectly: text({ enum: directPayments }).notNull().default('nothing'),
  /** What the completed job adds to its assignee's balance. */
  earned: generated(),
  /** The planned work that opened it. */
  scheduleId: uuid(),
  rating: integer(),
  parentId: uuid(),
  reportCount: integer().notNull().default(0),
  hasLostReports: boolean().notNull().default(false),
  /** The group that a report was in when it was cancelled. */
  cancelledFromId: uuid(),
  /** What the team gave a ticket of its own, apart from what it takes from its reports. */
  chosenCategory: text({ enum: ticketCategories }),
  chosenUrgency: text({ enum: urgencies }),
  chosenDueAt: instant(),
  followUpId: uuid(),
  followUpOfId: uuid(),
  isRepeat: boolean().notNull().default(false),
  coverPhotoId: uuid(),
  createdAt: instant().notNull(),
  dueAt: instant().notNull(),
  /** The first assignment. */
  assignedAt: instant(),
  completedAt: instant(),
  /** When it was completed or cancelled. */
  closedAt: instant(),
  /** Set while it is an emergency that nobody has acknowledged. */
  unacknowledgedSince: instant(),
  acknowledgedAt: instant(),
  acknowledgedById: uuid(),
  /** When the SMS gateway first took a text about this emergency. */
  textedAt: instant(),
  inboxOrder: generated(),
  taskOrder: generated()
})
export type TicketRow = typeof tickets.$inferSelect
export type NewTicketRow = typeof tickets.$inferInsert

/** Not declared with the others, so that reading a ticket does not fetch its words twice. */
export const ticketSearchText = sql`${tickets}.search_text`

export const ticketEvents = pgTable('ticket_events', {
  id: primaryId(),
  sequence: sequence(),
  ticketId: uuid().notNull(),
  actorId: uuid(),
  kind: text({ enum: eventKinds }).notNull(),
  fromStatus: text({ enum: ticketStatuses }),
  toStatus: text({ enum: ticketStatuses }).notNull(),
  /** Who held the ticket once this had happened. */
  assigneeId: uuid(),
  note: text(),
  private: boolean().notNull().default(false),
  /** The tenant sees the event without its note. */
  privateNote: boolean().notNull().default(false),
  photoIds: uuid().array().notNull().default([]),
  details: jsonb().$type<EventDetails>().notNull().default({}),
  at: instant().notNull()
})
export type TicketEventRow = typeof ticketEvents.$inferSelect

/** Due times that passed on an open ticket and were then moved. */
export const missedDueTimes = pgTable('missed_due_times', {
  ticketId: uuid().notNull(),
  ownerId: uuid().notNull(),
  dueAt: instant().notNull()
})

/** Kept by triggers. A group counts once. */
export const ticketTallies = pgTable('ticket_tallies', {
  /** The id of an owner or of a property. */
  scopeId: uuid().notNull(),
  status: text({ enum: ticketStatuses }).notNull(),
  count: integer().notNull()
})

/** The latest text to each person about the emergencies at one property. */
export const emergencyTexts = pgTable('emergency_texts', {
  userId: uuid().notNull(),
  propertyId: uuid().notNull(),
  category: text({ enum: ticketCategories }).notNull(),
  dueAt: instant().notNull(),
  /** When the gateway took it, or until then when it was queued. */
  sentAt: instant().notNull()
})
