import { z } from 'zod'

import { endpoint } from '../endpoint'
import { day, id, idParams } from '../fields'
import { pageOf } from '../paging'
import {
  availabilityChanges,
  hostAvailability,
  visitSettings,
  visitSettingsChanges
} from './availability'
import {
  acceptance,
  cancellation,
  confirmation,
  feedbackInput,
  groupConfirmation,
  hostChange,
  keptVisits,
  offerWithdrawal,
  proposal,
  refusal,
  signalInput,
  slotQuery,
  timeRequest,
  visitQuery,
  visitRequest
} from './inputs'
import {
  agenda,
  requestGroup,
  slotDays,
  visit,
  visitFunnel,
  visitReview,
  visitSummary
} from './records'
import { visitAccess } from './rules'

/** App to server. The socket then hears when that listing's slots change, until it watches another. */
export const WATCH_SLOTS = 'slots:watch'
export const slotWatch = z.object({ propertyId: id })

export const listSlots = endpoint({
  method: 'GET',
  path: '/properties/:id/slots',
  summary: 'List all of one day’s free visit slots',
  access: visitAccess,
  links: ['listing'],
  params: idParams,
  query: slotQuery.extend({ date: day }),
  response: pageOf(z.object({ start: z.date(), placesLeft: z.number().optional() }))
})

export const getSlotDays = endpoint({
  method: 'GET',
  path: '/properties/:id/slot-days',
  summary: 'Read the free visit slots of all 14 days',
  access: visitAccess,
  links: ['listing'],
  params: idParams,
  /** The team may ask for another host's times than the listing's. */
  query: slotQuery.extend({ hostId: id.optional() }),
  response: slotDays
})

export const requestVisit = endpoint({
  method: 'POST',
  path: '/visits',
  summary: 'Ask for a visit, with up to two backup times. The team adds one for a `visitor`',
  access: visitAccess,
  creates: true,
  body: visitRequest,
  response: visit
})

export const listVisits = endpoint({
  method: 'GET',
  path: '/visits',
  summary: 'List your visits: pending and then confirmed, soonest first, and then the rest',
  access: visitAccess,
  query: visitQuery,
  response: pageOf(visitSummary)
})

export const getAgenda = endpoint({
  method: 'GET',
  path: '/me/agenda',
  summary: 'Read your coming visits in brief, and how many wait for you',
  access: visitAccess,
  response: agenda
})

const onVisit = { method: 'POST', params: idParams, response: visit } as const

export const getVisit = endpoint({
  ...onVisit,
  method: 'GET',
  path: '/visits/:id',
  summary: 'Read a visit with its history',
  access: visitAccess,
  links: ['visit']
})

export const confirmVisit = endpoint({
  ...onVisit,
  path: '/visits/:id/confirm',
  summary: 'Confirm a request, naming the time if it came with backups',
  access: ['manageVisits'],
  body: confirmation
})

export const listRequestGroups = endpoint({
  method: 'GET',
  path: '/me/visit-groups',
  summary: 'List the slots with room for several whose requests can be confirmed together',
  access: ['manageVisits'],
  response: pageOf(requestGroup)
})

export const confirmVisits = endpoint({
  method: 'POST',
  path: '/visits/confirm',
  summary: 'Confirm several requests for one slot, all or none',
  access: ['manageVisits'],
  body: groupConfirmation,
  response: pageOf(visitSummary)
})

export const proposeVisitTime = endpoint({
  ...onVisit,
  path: '/visits/:id/propose',
  summary: 'Propose up to three new times. The confirmed one stands until the tenant accepts',
  access: ['manageVisits'],
  body: proposal
})

export const keepVisitTime = endpoint({
  ...onVisit,
  path: '/visits/:id/keep-time',
  summary: 'Turn down the proposed times, and keep the confirmed one',
  access: ['tenant']
})

export const declineVisit = endpoint({
  ...onVisit,
  path: '/visits/:id/decline',
  summary: 'Decline a request with a reason, and offer up to three other times',
  access: ['manageVisits'],
  body: refusal
})

export const cancelVisit = endpoint({
  ...onVisit,
  path: '/visits/:id/cancel',
  summary: 'Cancel a visit. The team gives a reason, and may offer other times',
  access: visitAccess,
  links: ['visit'],
  body: cancellation
})

export const rescheduleVisit = endpoint({
  ...onVisit,
  path: '/visits/:id/reschedule',
  summary: 'Ask for another time. A confirmed time stands until the new request is confirmed',
  access: ['tenant'],
  creates: true,
  body: timeRequest
})

export const acceptOtherTime = endpoint({
  ...onVisit,
  path: '/visits/:id/accept',
  summary: 'Take a time that the team offered or proposed, which makes a confirmed visit',
  access: ['tenant'],
  creates: true,
  body: acceptance
})

export const withdrawOffer = endpoint({
  ...onVisit,
  path: '/visits/:id/withdraw-offer',
  summary: 'Take back one of the times that you offered, or all of them',
  access: ['manageVisits'],
  body: offerWithdrawal
})

export const changeVisitHost = endpoint({
  ...onVisit,
  path: '/visits/:id/host',
  summary: 'Hand a visit to the owner or to a manager of its listing, and tell the visitor',
  access: ['manageVisits'],
  body: hostChange
})

export const sendVisitSignal = endpoint({
  ...onVisit,
  path: '/visits/:id/signal',
  summary: 'Say that you are on your way or running late',
  access: visitAccess,
  links: ['visit'],
  body: signalInput
})

export const recordNoShow = endpoint({
  ...onVisit,
  path: '/visits/:id/no-show',
  summary: 'Record that the other person did not come',
  access: visitAccess
})

export const retractNoShow = endpoint({
  ...recordNoShow,
  method: 'DELETE',
  summary: 'Take back a no-show that you recorded, at any time'
})

export const giveVisitFeedback = endpoint({
  ...onVisit,
  path: '/visits/:id/feedback',
  summary: 'Say whether you are interested after a visit',
  access: ['tenant'],
  links: ['visit'],
  body: feedbackInput
})

export const getVisitCalendar = endpoint({
  method: 'GET',
  path: '/visits/:id/calendar.ics',
  summary: 'Download a visit that has been confirmed as a calendar file',
  access: visitAccess,
  links: ['visit'],
  params: idParams,
  produces: 'text/calendar; charset=utf-8',
  response: z.string()
})

export const getAvailability = endpoint({
  method: 'GET',
  path: '/me/availability',
  summary: 'Read when you take visits, and the confirmed visits that collide with that',
  access: ['manageVisits'],
  response: hostAvailability
})

export const changeAvailability = endpoint({
  ...getAvailability,
  method: 'PATCH',
  summary: 'Change when you take visits. Confirmed visits that collide are listed, not cancelled',
  body: availabilityChanges
})

export const getVisitSettings = endpoint({
  method: 'GET',
  path: '/properties/:id/visit-settings',
  summary: 'Read a listing’s host, visiting hours, meeting instructions and automatic confirmation',
  access: ['owner'],
  params: idParams,
  response: visitSettings
})

export const changeVisitSettings = endpoint({
  ...getVisitSettings,
  method: 'PATCH',
  summary: 'Change a listing’s visit settings. Confirmed visits that collide are listed',
  body: visitSettingsChanges
})

export const getVisitReview = endpoint({
  method: 'GET',
  path: '/properties/:id/visit-review',
  summary: 'List the confirmed visits to keep or cancel since a listing was paused or booked',
  access: ['manageVisits'],
  params: idParams,
  response: visitReview
})

export const keepVisits = endpoint({
  ...getVisitReview,
  method: 'POST',
  path: '/properties/:id/visit-review/keep',
  summary: 'Keep some of those visits, which takes them off the list',
  body: keptVisits
})

export const getVisitFunnel = endpoint({
  method: 'GET',
  path: '/properties/:id/visit-funnel',
  summary: 'Count how far the last year’s requests for a listing got',
  access: ['owner'],
  params: idParams,
  response: visitFunnel
})
