import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import {
  endingNames,
  visitStatuses,
  type HostRules,
  type Plans,
  type VisitEvent
} from '@/contract/visits'

import { instant, primaryId, sequence } from './columns'

/** The tenant and the owner are known from the visit, so an event names only a manager. */
export interface StoredEvent extends Pick<VisitEvent, 'kind' | 'by' | 'at' | 'times' | 'text'> {
  managerId?: string
  /** The new host, after `host_changed`. */
  hostId?: string
}

export const visits = pgTable('visits', {
  id: primaryId(),
  sequence: sequence(),
  propertyId: uuid().notNull(),
  ownerId: uuid().notNull(),
  tenantId: uuid().notNull(),
  /** Who shows it: the owner, or a manager of the listing. */
  hostId: uuid().notNull(),
  /** How often it was handed over, which the calendar file counts. */
  hostChanges: integer().notNull().default(0),
  /** Its host left, and it came to an owner who was busy then. The overlap constraint lets it be. */
  doubleBooked: boolean().notNull().default(false),
  slotStart: instant().notNull(),
  /** Which of its slot's places it holds, from 1. No two confirmed visits hold the same. */
  seat: integer().notNull().default(1),
  isVideo: boolean().notNull().default(false),
  note: text(),
  plans: jsonb().$type<Plans>(),
  status: text({ enum: visitStatuses }).notNull(),
  reason: text(),
  ending: text({ enum: endingNames }),
  /** A pending request's open times, in the tenant's order of preference. */
  choices: instant().array().notNull().default([]),
  otherTimes: instant().array().notNull().default([]),
  /** A request's last choice, a confirmed visit's end, or the moment that it fell through. */
  liveUntil: instant().notNull(),
  /** When it moves from the tenant's upcoming visits to their past ones. */
  listedUntil: instant().notNull(),
  replacesId: uuid(),
  /** Shared by a visit and all that replace it. */
  calendarUid: uuid().notNull(),
  /** The first visit of the request. Moves, offers and asking again after a loss all keep it. */
  requestId: uuid().notNull(),
  nudged: boolean().notNull().default(false),
  tenantAbsent: boolean().notNull().default(false),
  ownerAbsent: boolean().notNull().default(false),
  history: jsonb().$type<StoredEvent[]>().notNull(),
  createdAt: instant().notNull(),
  /** When someone on the team confirmed or declined it. */
  answeredAt: instant(),
  confirmedAt: instant(),
  autoConfirmed: boolean().notNull().default(false)
})
/** Only a change reads the seat. */
export type VisitRow = Omit<typeof visits.$inferSelect, 'sequence' | 'seat'> & { seat?: number }

/** Confirmed visits that their owner has yet to keep or cancel, after a pause or a booking. */
export const visitReviews = pgTable('visit_reviews', {
  visitId: uuid().primaryKey(),
  /** Null after a pause. */
  bookingId: uuid()
})

export const hostAvailability = pgTable('host_availability', {
  hostId: uuid().primaryKey(),
  rules: jsonb().$type<HostRules>().notNull()
})

export const visitSettings = pgTable('visit_settings', {
  propertyId: uuid().primaryKey(),
  /** Null is the owner. */
  hostId: uuid(),
  autoConfirm: boolean().notNull().default(false),
  visitorsPerSlot: integer().notNull().default(1),
  offersVideoCall: boolean().notNull().default(false),
  meetingInstructions: text()
})
