import { z } from 'zod'

import { endpoint, roles } from '../endpoint'
import { done, idParams } from '../fields'
import { pageOf, pageQuery } from '../paging'
import { ticketCategory } from '../ticket-categories'
import * as inputs from './inputs'
import { candidate, site, ticket, ticketCounts, ticketSummary, timelinePage } from './records'

/** A call that acts on one ticket and answers with a ticket. */
export const onTicket = { method: 'POST', params: idParams, response: ticket } as const

/** One for whoever does the work, by sign-in or by link, and for the team. */
export const workersCall = { ...onTicket, access: ['owner', 'staff'], links: ['job'] } as const

export const createTicket = endpoint({
  method: 'POST',
  path: '/tickets',
  summary: 'Report a fault where you live, or log one on a property that you own or manage',
  access: ['tenant', 'manageTickets'],
  creates: true,
  body: inputs.newTicket,
  response: ticket
})

export const listTickets = endpoint({
  method: 'GET',
  path: '/tickets',
  summary:
    'List your tickets, most pressing first. The first page brings counts, except of assigned tasks',
  access: roles,
  query: inputs.ticketQuery,
  response: pageOf(ticketSummary).extend({ counts: ticketCounts.optional() })
})

export const countTickets = endpoint({
  method: 'GET',
  path: '/tickets/counts',
  summary: 'Count your tickets by status',
  access: ['manageTickets'],
  response: ticketCounts
})

export const listEmergencies = endpoint({
  method: 'GET',
  path: '/tickets/emergencies',
  summary: 'List the emergencies that nobody has acknowledged and that you can, oldest first',
  access: ['owner', 'staff'],
  response: pageOf(ticketSummary)
})

export const listSites = endpoint({
  method: 'GET',
  path: '/tickets/properties',
  summary: 'List where you can raise a ticket, with the open common-area faults there',
  access: ['tenant', 'manageTickets'],
  response: pageOf(site)
})

export const listCandidates = endpoint({
  method: 'GET',
  path: '/tickets/assignees',
  summary: 'List who can take a ticket, with their open load and rating, best fit first',
  access: ['manageTickets'],
  query: z.object({ category: ticketCategory.optional() }),
  response: pageOf(candidate)
})

export const getTicket = endpoint({
  ...onTicket,
  method: 'GET',
  path: '/tickets/:id',
  summary: 'Read a ticket with its timeline and photos',
  access: roles,
  links: ['job']
})

const timelineQuery = pageQuery.extend({
  of: z.enum(['ticket', 'earlier_attempts'], 'Give ticket or earlier_attempts').default('ticket')
})
export type TimelineQuery = z.output<typeof timelineQuery>

export const listTimeline = endpoint({
  method: 'GET',
  path: '/tickets/:id/timeline',
  summary: 'Read a ticket’s timeline page by page, newest first',
  access: roles,
  links: ['job'],
  params: idParams,
  query: timelineQuery,
  response: timelinePage
})

export const editTicket = endpoint({
  ...onTicket,
  method: 'PATCH',
  path: '/tickets/:id',
  summary: 'Correct the category or room of any ticket, open or closed',
  access: ['manageTickets'],
  body: inputs.ticketEdit
})

export const acknowledgeTicket = endpoint({
  ...workersCall,
  path: '/tickets/:id/acknowledge',
  summary: 'Say that you are on an emergency, which stops its texts. The first to say so is named'
})

export const assignTicket = endpoint({
  ...onTicket,
  path: '/tickets/:id/assign',
  summary: 'Give a ticket to the owner, or to one of their staff or tradespeople',
  access: ['manageTickets'],
  body: inputs.assignment
})

export const assignTickets = endpoint({
  method: 'POST',
  path: '/tickets/assign',
  summary: 'Give several tickets to one person: all of them, or none',
  access: ['manageTickets'],
  body: inputs.bulkAssignment,
  response: done
})

export const changeTicketStatus = endpoint({
  ...onTicket,
  path: '/tickets/:id/status',
  summary:
    'Start, complete or cancel a ticket. The team, on cancelling, gives the reason as `note`',
  access: roles,
  links: ['job'],
  body: inputs.statusChange
})

export const fixTicketMyself = endpoint({
  ...onTicket,
  path: '/tickets/:id/fixed-myself',
  summary: 'Take a ticket and walk it to completed, with an event for each step',
  access: ['manageTickets'],
  body: inputs.completion
})

export const addTicketNote = endpoint({
  ...onTicket,
  path: '/tickets/:id/notes',
  summary: 'Add a note or photos. A private one is for the team and the assignee alone',
  access: roles,
  links: ['job'],
  body: inputs.newNote
})

export const triageTicket = endpoint({
  ...onTicket,
  path: '/tickets/:id/urgency',
  summary: 'Change a ticket’s urgency, its due time, or both',
  access: ['manageTickets'],
  body: inputs.triage
})

export const setTicketWaiting = endpoint({
  ...workersCall,
  path: '/tickets/:id/waiting',
  summary:
    'Say what a ticket is waiting for, or that it no longer waits. A note on `owner` is private',
  body: inputs.waiting
})

export const setRepairTime = endpoint({
  ...workersCall,
  path: '/tickets/:id/repair-time',
  summary: 'Set or clear the time of the repair',
  body: inputs.repairTime
})

export const setTicketCosts = endpoint({
  ...onTicket,
  path: '/tickets/:id/costs',
  summary: 'Correct the costs of a completed ticket',
  access: ['manageTickets'],
  body: inputs.costs
})

export const groupTickets = endpoint({
  method: 'POST',
  path: '/tickets/group',
  summary: 'Group reports of one fault under a new or existing ticket of the team’s',
  access: ['manageTickets'],
  body: inputs.grouping,
  response: ticket
})

export const ungroupTicket = endpoint({
  ...onTicket,
  path: '/tickets/:id/ungroup',
  summary: 'Take a report out of its group',
  access: ['manageTickets']
})

export const sayMeToo = endpoint({
  ...onTicket,
  path: '/tickets/:id/me-too',
  summary: 'Join a common-area fault where you live, and get your own ticket that follows it',
  access: ['tenant']
})

export const rateTicket = endpoint({
  ...onTicket,
  path: '/tickets/:id/rating',
  summary: 'Rate a completed repair',
  access: ['tenant'],
  body: inputs.verdict
})

export const sayNotFixed = endpoint({
  ...onTicket,
  path: '/tickets/:id/not-fixed',
  summary: 'Say that a completed repair did not hold, and get the linked ticket that this opens',
  access: ['tenant'],
  body: inputs.complaint
})
