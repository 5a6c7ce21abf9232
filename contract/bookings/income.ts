import { z } from 'zod'

import { endpoint, type Received } from '../endpoint'
import { month } from '../fields'
import { pageOf, pageQuery } from '../paging'

export const INCOME_MONTHS = 12

export const monthlyIncome = z.object({
  month: z.string(),
  /** Paid minus refunded, so it can be negative. */
  amount: z.number(),
  /** The share of `amount` that is deposits. */
  deposits: z.number(),
  refunded: z.number()
})
export type MonthlyIncome = Received<typeof monthlyIncome>

export const getIncome = endpoint({
  method: 'GET',
  path: '/income',
  summary: `Read your income for the last ${INCOME_MONTHS} months, oldest first`,
  access: ['owner'],
  response: pageOf(monthlyIncome)
})

export const incomeEntry = z.object({
  id: z.string(),
  kind: z.enum(['payment', 'refund']),
  bookingId: z.string(),
  at: z.date(),
  /** Negative for a refund. */
  amount: z.number(),
  tenantName: z.string(),
  propertyTitle: z.string()
})
export type IncomeEntry = Received<typeof incomeEntry>

export const listIncomeEntries = endpoint({
  method: 'GET',
  path: '/income/:month',
  summary: 'List the payments and refunds behind one month’s income, newest first',
  access: ['owner'],
  params: z.object({ month }),
  query: pageQuery,
  response: pageOf(incomeEntry)
})

const share = z.object({ occupied: z.number(), total: z.number() })

export const getOccupancy = endpoint({
  method: 'GET',
  path: '/occupancy',
  summary: 'Count your PG beds and whole homes, and how many are lived in today',
  access: ['owner'],
  response: z.object({ beds: share, homes: share })
})
export type Occupancy = Received<typeof getOccupancy.response>
