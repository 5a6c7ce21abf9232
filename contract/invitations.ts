import { z } from 'zod'

import { personName, user } from './accounts'
import { phone } from './contacts'
import { endpoint, type Received } from './endpoint'
import { done, id, idParams } from './fields'
import { pageOf, pageQuery } from './paging'
import { trades } from './staff'
import { ticketCategory } from './ticket-categories'
import { readTyped } from './typed'

export const INVITATION_DAYS = 30

export const invitationKinds = ['staff', 'resident'] as const
export type InvitationKind = (typeof invitationKinds)[number]

/** The owner's view, which is the same whether or not the number has an account. */
export const sentInvitation = z.object({
  id: z.string(),
  kind: z.enum(invitationKinds),
  ownerId: z.string(),
  /** What the owner calls the person invited. */
  name: z.string(),
  phone: z.string(),
  trades: z.array(ticketCategory),
  /** Null for staff. */
  stay: z
    .object({
      propertyId: z.string(),
      propertyTitle: z.string(),
      room: z.string().nullable(),
      startDate: z.string(),
      /** Null for a stay with no last day. */
      endDate: z.string().nullable()
    })
    .nullable(),
  createdAt: z.date(),
  /** A resident’s waits until their stay ends. */
  expiresAt: z.date()
})
export type SentInvitation = Received<typeof sentInvitation>

export const receivedInvitation = sentInvitation.extend({
  ownerName: z.string(),
  ownerPhone: z.string().nullable(),
  /** Why this account cannot accept it now. */
  obstacle: z.string().nullable()
})
export type ReceivedInvitation = Received<typeof receivedInvitation>

/** Without it, inviting a number that waits under another name or property is a 409. */
export const replacesInvitation = z.boolean('Give true or false').optional()
export const ALREADY_INVITED = 'already_invited'

export const isSameName = (one: { name: string }, other: { name: string }): boolean =>
  readTyped(one.name).toLowerCase() === readTyped(other.name).toLowerCase()

export const inviteStaff = endpoint({
  method: 'POST',
  path: '/staff',
  summary: 'Invite a phone number to join your staff',
  access: ['owner'],
  creates: true,
  body: z.object({
    phone,
    name: personName,
    trades: trades.default([]),
    replace: replacesInvitation
  }),
  response: sentInvitation
})

export const listSentInvitations = endpoint({
  method: 'GET',
  path: '/invitations',
  summary: 'List the invitations you sent that wait for an answer, newest first',
  access: ['owner'],
  query: pageQuery.extend({
    kind: z.enum(invitationKinds, 'Choose staff or resident').optional(),
    propertyId: id.optional()
  }),
  response: pageOf(sentInvitation)
})

export const withdrawInvitation = endpoint({
  method: 'DELETE',
  path: '/invitations/:id',
  summary: 'Withdraw an invitation that you sent, which frees a resident’s bed',
  access: ['owner'],
  params: idParams,
  response: done
})

export const listMyInvitations = endpoint({
  method: 'GET',
  path: '/me/invitations',
  summary: 'List the invitations that wait for your proven phone number, newest first',
  access: 'signed-in',
  query: pageQuery,
  response: pageOf(receivedInvitation)
})

export const acceptInvitation = endpoint({
  method: 'POST',
  path: '/me/invitations/:id/accept',
  summary: 'Accept an invitation, which answers with your account and a resident’s booking id',
  access: 'signed-in',
  params: idParams,
  response: user.extend({ bookingId: z.string().nullable() })
})

export const declineInvitation = endpoint({
  method: 'POST',
  path: '/me/invitations/:id/decline',
  summary: 'Decline an invitation',
  access: 'signed-in',
  params: idParams,
  response: done
})
