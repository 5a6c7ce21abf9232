import { z } from 'zod'

import { endpoint, type Received } from './endpoint'
import { id, optionalText, paise } from './fields'
import { pageOf, pageQuery } from './paging'
import { ticketCategory } from './ticket-categories'

export const MAX_REFERENCE = 80

export const PAYABLES_LINK = '/payables'
export const payableLink = (assigneeId: string): string => `${PAYABLES_LINK}/${assigneeId}`

export const positivePaise = paise.min(1, 'Enter an amount above zero')

export const payable = z.object({
  assigneeId: z.string(),
  name: z.string(),
  /** The costs of their completed jobs, less what the owner paid directly. */
  earned: z.number(),
  paid: z.number(),
  /** Below zero when a cost was lowered after it had been paid. */
  due: z.number()
})
export type Payable = Received<typeof payable>

export const payableJob = z.object({
  /** The ticket's. */
  id: z.string(),
  number: z.number(),
  category: ticketCategory,
  propertyTitle: z.string(),
  completedAt: z.date(),
  earned: z.number(),
  /** How far the bill went above the quote that was approved. */
  aboveQuote: z.number(),
  /** Payments settle the oldest job first. */
  due: z.number()
})
export type PayableJob = Received<typeof payableJob>

export const workPayment = z.object({
  id: z.string(),
  assigneeId: z.string(),
  amount: z.number(),
  reference: z.string().nullable(),
  paidAt: z.date(),
  /** An undone payment stays in the list, and counts for nothing. */
  undoneAt: z.date().nullable()
})
export type WorkPayment = Received<typeof workPayment>

export const newWorkPayment = z.object({
  amount: positivePaise,
  reference: optionalText(MAX_REFERENCE)
})
export type NewWorkPayment = z.output<typeof newWorkPayment>

const params = z.object({ assigneeId: id })
const onBalance = { method: 'GET', access: ['owner', 'staff'], params } as const

export const listPayables = endpoint({
  method: 'GET',
  path: '/payables',
  summary: 'List everyone who has earned from your repairs, whoever is owed most first',
  access: ['owner'],
  response: pageOf(payable)
})

export const getPayable = endpoint({
  ...onBalance,
  path: '/payables/:assigneeId',
  summary: 'Read what one person is owed. Staff can read only their own',
  response: payable
})

export const listPayableJobs = endpoint({
  ...onBalance,
  path: '/payables/:assigneeId/jobs',
  summary: 'List the jobs that a person has earned from, latest first, with what is due on each',
  query: pageQuery,
  response: pageOf(payableJob)
})

export const listWorkPayments = endpoint({
  ...onBalance,
  path: '/payables/:assigneeId/payments',
  summary: 'List the payments to a person, latest first',
  query: pageQuery,
  response: pageOf(workPayment)
})

export const recordWorkPayment = endpoint({
  method: 'POST',
  path: '/payables/:assigneeId/payments',
  summary: 'Record that you paid someone all or part of what they are owed',
  access: ['owner'],
  creates: true,
  params,
  body: newWorkPayment,
  response: workPayment
})

export const undoWorkPayment = endpoint({
  method: 'DELETE',
  path: '/payables/:assigneeId/payments/:paymentId',
  summary: 'Undo a payment that was recorded by mistake',
  access: ['owner'],
  params: params.extend({ paymentId: id }),
  response: workPayment
})
