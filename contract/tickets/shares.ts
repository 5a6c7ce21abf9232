import { z } from 'zod'

import { endpoint, type Received } from '../endpoint'
import { idParams, text } from '../fields'
import { pageOf, pageQuery } from '../paging'
import { positivePaise } from '../payables'
import { residentShare, ticket, ticketSummary } from './records'

export const MAX_SHARE_REASON = 300

export const newShare = z.object({
  amount: positivePaise,
  reason: text('a reason', { max: MAX_SHARE_REASON })
})
export type NewShare = z.output<typeof newShare>

/** `id` is the ticket's. */
export const unsettledShare = ticketSummary
  .pick({ id: true, number: true, category: true, propertyTitle: true, tenantName: true })
  .extend(residentShare.shape)
export type UnsettledShare = Received<typeof unsettledShare>

const onShare = { access: ['owner'], params: idParams, response: ticket } as const

export const setResidentShare = endpoint({
  ...onShare,
  method: 'PUT',
  path: '/tickets/:id/resident-share',
  summary: 'Put part of a completed repair’s cost on its resident, or change that part',
  body: newShare
})

export const removeResidentShare = endpoint({
  ...onShare,
  method: 'DELETE',
  path: '/tickets/:id/resident-share',
  summary: 'Take a resident’s share off them'
})

export const settleResidentShare = endpoint({
  ...onShare,
  method: 'POST',
  path: '/tickets/:id/resident-share/settle',
  summary: 'Mark a resident’s share settled, or with `settled: false` take that back',
  body: z.object({ settled: z.boolean('Give true or false').default(true) })
})

export const listUnsettledShares = endpoint({
  method: 'GET',
  path: '/resident-shares',
  summary: 'List the residents’ shares that are not settled, oldest first',
  access: ['owner'],
  query: pageQuery,
  response: pageOf(unsettledShare)
})
