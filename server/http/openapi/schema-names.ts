import { z } from 'zod'

import { user } from '@/contract/accounts'
import { booking } from '@/contract/bookings'
import { payment } from '@/contract/bookings/payments'
import { conversation, message } from '@/contract/chat'
import { errorBody } from '@/contract/errors'
import { done } from '@/contract/fields'
import { sentInvitation } from '@/contract/invitations'
import { photo } from '@/contract/media'
import { notification } from '@/contract/notifications'
import { availability, property, propertySummary } from '@/contract/properties'
import { staffMember } from '@/contract/staff'
import {
  ticket,
  ticketCounts,
  ticketEvent,
  ticketPhoto,
  ticketSummary
} from '@/contract/tickets/records'
import * as visits from '@/contract/visits'

const named = {
  Booking: booking,
  Conversation: conversation,
  Done: done,
  Error: errorBody,
  Invitation: sentInvitation,
  Message: message,
  Notification: notification,
  OwnerAvailability: visits.hostAvailability,
  Payment: payment,
  Photo: photo,
  Property: property,
  PropertyAvailability: availability,
  PropertySummary: propertySummary,
  StaffMember: staffMember,
  Ticket: ticket,
  TicketCounts: ticketCounts,
  TicketEvent: ticketEvent,
  TicketPhoto: ticketPhoto,
  TicketSummary: ticketSummary,
  User: user,
  Visit: visits.visit,
  VisitCollision: visits.collision,
  VisitEvent: visits.visitEvent,
  VisitReview: visits.visitReview,
  VisitSettings: visits.visitSettings,
  VisitSummary: visits.visitSummary,
  VisitedProperty: visits.visitedProperty
}

/** The records that several calls answer with. Generated clients name their types after these. */
export const schemaNames = z.registry<{ id: string }>()
for (const [id, schema] of Object.entries(named)) schemaNames.add(schema, { id })
