import { z } from 'zod'

import { endpoint, type Received } from '../endpoint'
import { id, idParams, paise } from '../fields'
import { workersCall } from './endpoints'
import { completion } from './inputs'
import { ticket } from './records'

const { note, photos } = completion.shape

export const newQuote = z.object({
  /** For the whole job, so it takes the place of any earlier quote. */
  amount: paise.min(1, 'Enter the price'),
  note,
  photos
})
export type NewQuote = z.output<typeof newQuote>

export const sendQuote = endpoint({
  ...workersCall,
  path: '/tickets/:id/quotes',
  summary: 'Quote for the whole job, or record a tradesperson’s quote for them',
  body: newQuote
})

const onQuote = {
  method: 'POST',
  access: ['manageTickets'],
  params: idParams.extend({ quoteId: id }),
  body: z.object({ note }),
  response: ticket
} as const

export const approveQuote = endpoint({
  ...onQuote,
  path: '/tickets/:id/quotes/:quoteId/approve',
  summary: 'Approve a quote that still waits. A manager can do so up to the owner’s limit'
})

export const declineQuote = endpoint({
  ...onQuote,
  path: '/tickets/:id/quotes/:quoteId/decline',
  summary: 'Decline a quote that still waits. A manager can do so up to the owner’s limit'
})

/** Null switches a limit off. A quote of exactly the limit is within it. */
export const quoteLimits = z.object({
  automaticLimit: paise.nullable(),
  managerLimit: paise.nullable()
})
export type QuoteLimits = Received<typeof quoteLimits>

export const getQuoteLimits = endpoint({
  method: 'GET',
  path: '/tickets/quote-limits',
  summary: 'See up to what amount a quote is approved by itself, and by a manager',
  access: ['owner'],
  response: quoteLimits
})

export const setQuoteLimits = endpoint({
  method: 'PATCH',
  path: '/tickets/quote-limits',
  summary: 'Set up to what amount a new quote is approved by itself, and a manager can answer one',
  access: ['owner'],
  body: quoteLimits.partial(),
  response: quoteLimits
})
