import { z } from 'zod'

import { personName, user } from './accounts'
import { endpoint, type Received } from './endpoint'
import { done, id, idParams, optionalText } from './fields'
import { tokenParams } from './links'
import { pageOf, pageQuery } from './paging'
import { propertySummary } from './properties'

export const MAX_REQUESTS_A_BUILDING = 200
export const MAX_REQUESTS_A_DAY = 5
/** A request, or the news that it was declined, is forgotten after this many days. */
export const REQUEST_DAYS = 30

export const joinLinkPath = (propertyId: string): string => `/properties/${propertyId}/join`
export const JOIN_REQUESTS_PATH = '/join-requests'

const room = optionalText(40)

const joinLink = z.object({
  propertyTitle: z.string(),
  url: z.string().nullable(),
  /** A draft's link does not open. */
  isDraft: z.boolean()
})
export type JoinLink = Received<typeof joinLink>

const teamsLink = {
  path: '/properties/:id/join-link',
  access: ['manageResidents'],
  params: idParams
} as const

export const getJoinLink = endpoint({
  ...teamsLink,
  method: 'GET',
  summary: 'Get a building’s joining link again; `url` is null while it has none',
  response: joinLink
})

export const makeJoinLink = endpoint({
  ...teamsLink,
  method: 'POST',
  summary: 'Make a building’s joining link, or get the one that it has',
  repeatable: true,
  response: z.object({ url: z.string() })
})

export const endJoinLink = endpoint({
  ...teamsLink,
  method: 'DELETE',
  summary: 'End a building’s joining link; its residents and waiting requests stay',
  response: done
})

const building = propertySummary.pick({
  title: true,
  type: true,
  area: true,
  city: true,
  cover: true
})
export type Building = Received<typeof building>

export const getBuilding = endpoint({
  method: 'GET',
  path: '/join/:token',
  summary: 'See which building a joining link is for',
  access: 'public',
  params: tokenParams,
  response: building
})

const ownRequest = z.object({
  id: z.string(),
  propertyTitle: z.string(),
  name: z.string(),
  room: z.string().nullable(),
  declined: z.boolean(),
  createdAt: z.date()
})
export type OwnJoinRequest = Received<typeof ownRequest>

const stay = { room: z.string().nullable(), startDate: z.string() }

/** What the link can do for its reader. */
const standing = z.discriminatedUnion('standing', [
  z.object({ standing: z.literal('resident'), ...stay }),
  /** `id` is also the invitation's, for declining it. */
  z.object({ standing: z.literal('listed'), id: z.string(), name: z.string(), ...stay }),
  z.object({ standing: z.literal('asked'), request: ownRequest }),
  z.object({ standing: z.literal('unlisted') }),
  z.object({ standing: z.literal('team'), propertyId: z.string() }),
  z.object({ standing: z.literal('refused'), reason: z.string() })
])
export type Standing = Received<typeof standing>

export const getStanding = endpoint({
  method: 'GET',
  path: '/join/:token/me',
  summary: 'See whether your own phone is on the building’s list, or what became of your request',
  access: 'signed-in',
  params: tokenParams,
  response: standing
})

export const joinBuilding = endpoint({
  method: 'POST',
  path: '/join/:token/accept',
  summary: 'Take up the stay that waits for your phone; an account with no role becomes a tenant’s',
  access: 'signed-in',
  params: tokenParams,
  response: user
})

export const askToJoin = endpoint({
  method: 'POST',
  path: '/join/:token/requests',
  summary: 'Ask to join; the team sees your name, room and phone, and approval makes you a tenant',
  access: 'signed-in',
  creates: true,
  params: tokenParams,
  body: z.object({ name: personName, room }),
  response: ownRequest
})

export const listOwnJoinRequests = endpoint({
  method: 'GET',
  path: '/me/join-requests',
  summary: 'List your waiting and declined requests to join, oldest first',
  access: 'signed-in',
  query: pageQuery,
  response: pageOf(ownRequest)
})

export const withdrawJoinRequest = endpoint({
  method: 'DELETE',
  path: '/me/join-requests/:id',
  summary: 'Withdraw your request to join, or clear a declined one',
  access: 'signed-in',
  params: idParams,
  response: done
})

export const joinRequest = ownRequest
  .omit({ declined: true })
  .extend({ propertyId: z.string(), phone: z.string() })
export type JoinRequest = Received<typeof joinRequest>

export const listJoinRequests = endpoint({
  method: 'GET',
  path: '/join-requests',
  summary: 'List the waiting requests to join your buildings, oldest first',
  access: ['manageResidents'],
  query: pageQuery.extend({ propertyId: id.optional() }),
  response: pageOf(joinRequest)
})

export const approveJoinRequest = endpoint({
  method: 'POST',
  path: '/join-requests/:id/approve',
  summary: 'Let someone in: on a free bed, or as `residentId`, who is listed and has not joined',
  access: ['manageResidents'],
  params: idParams,
  body: z.object({ room, residentId: id.optional() }),
  response: z.object({ residentId: z.string() })
})

export const declineJoinRequest = endpoint({
  method: 'POST',
  path: '/join-requests/:id/decline',
  summary: 'Decline a request to join',
  access: ['manageResidents'],
  params: idParams,
  response: done
})
