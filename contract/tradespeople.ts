import { z } from 'zod'

import { personName } from './accounts'
import { phone } from './contacts'
import { endpoint, type Received } from './endpoint'
import { done, idParams } from './fields'
import { MAX_PAGE_SIZE, pageOf } from './paging'
import { trades } from './staff'
import { ticketCategory } from './ticket-categories'

/** So that they all fit on one page. */
export const MAX_TRADESPEOPLE = MAX_PAGE_SIZE

/** Someone outside the staff, who has no account and gets each job by a link. */
export const tradesperson = z.object({
  /** What a ticket's `assigneeId` takes. */
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  trades: z.array(ticketCategory)
})
export type Tradesperson = Received<typeof tradesperson>

const details = z.object({ name: personName, phone, trades })
export type TradespersonDetails = z.output<typeof details>

export const listTradespeople = endpoint({
  method: 'GET',
  path: '/tradespeople',
  summary: 'List the owner’s outside tradespeople, by name',
  access: ['manageTickets'],
  response: pageOf(tradesperson)
})

export const addTradesperson = endpoint({
  method: 'POST',
  path: '/tradespeople',
  summary: 'Save an outside tradesperson. A number that was removed comes back with its history',
  access: ['manageTickets'],
  creates: true,
  body: details.extend({ trades: trades.default([]) }),
  response: tradesperson
})

export const updateTradesperson = endpoint({
  method: 'PATCH',
  path: '/tradespeople/:id',
  summary: 'Correct a tradesperson’s name, trades or number. A new number ends their links',
  access: ['manageTickets'],
  params: idParams,
  body: details.partial(),
  response: tradesperson
})

export const removeTradesperson = endpoint({
  method: 'DELETE',
  path: '/tradespeople/:id',
  summary: 'Remove a tradesperson, whose links end and whose open tickets pass to you',
  access: ['owner'],
  params: idParams,
  response: done
})
