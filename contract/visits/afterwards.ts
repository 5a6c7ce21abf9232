import { z } from 'zod'

import { endpoint, type Received } from '../endpoint'
import { id, idParams, optionalText, text } from '../fields'
import { pageOf, pageQuery } from '../paging'
import { property } from '../properties'
import { visit, visitedProperty } from './records'
import { MAX_VISIT_TEXT, visitAccess } from './rules'

export const MAX_PRIVATE_NOTE = 2000

/** How long after a visit its visitor is followed up, and its home is compared. */
export const DECIDING_DAYS = 90

/** One person's latest visit to one listing that took place. */
const attendedVisit = visit.pick({
  id: true,
  propertyId: true,
  slotStart: true,
  isVideo: true,
  feedback: true,
  privateNote: true
})

export const followUp = attendedVisit.extend({
  propertyTitle: z.string(),
  tenantId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  isGuest: visit.shape.isGuest,
  plans: visit.shape.plans,
  /** When they come to that listing again, if that is confirmed. */
  comingAt: z.date().nullable()
})
export type FollowUp = Received<typeof followUp>

export const visitedHome = attendedVisit.extend({
  property: visitedProperty.pick({
    title: true,
    area: true,
    city: true,
    cover: true,
    isPaused: true
  }),
  /** As the listing has them today. Null once it is a draft or deleted. */
  terms: property.pick({ type: true, bedrooms: true, rentMonthly: true, deposit: true }).nullable()
})
export type VisitedHome = Received<typeof visitedHome>

export const privateNoteInput = z.object({
  text: text('the note', { min: 0, max: MAX_PRIVATE_NOTE })
})

export const savePrivateNote = endpoint({
  method: 'PUT',
  path: '/visits/:id/private-note',
  summary: 'Write the note that only your side of a visit sees. An empty one removes it',
  access: visitAccess,
  params: idParams,
  body: privateNoteInput,
  response: visit
})

export const listVisitedHomes = endpoint({
  method: 'GET',
  path: '/me/visited-homes',
  summary: `List the homes that you saw in the last ${DECIDING_DAYS} days, those that you liked first`,
  access: ['tenant'],
  query: pageQuery,
  response: pageOf(visitedHome)
})

export const listFollowUps = endpoint({
  method: 'GET',
  path: '/visit-follow-ups',
  summary: `List those who came in the last ${DECIDING_DAYS} days and have not booked, the interested first`,
  access: ['manageVisits'],
  query: pageQuery.extend({ propertyId: id.optional() }),
  response: pageOf(followUp)
})

export const closeFollowUp = endpoint({
  method: 'POST',
  path: '/visits/:id/not-going-ahead',
  summary: 'Record that a visitor is not going ahead, which takes them off the follow-up list',
  access: ['manageVisits'],
  params: idParams,
  body: z.object({ reason: optionalText(MAX_VISIT_TEXT) }).nullish(),
  response: visit
})

export const reopenFollowUp = endpoint({
  method: 'DELETE',
  path: '/visits/:id/not-going-ahead',
  summary: 'Put that visitor back on the follow-up list',
  access: ['manageVisits'],
  params: idParams,
  response: visit
})
