import { z } from 'zod'

import { endpoint, type Received } from './endpoint'
import { month } from './fields'
import { ticketCategory } from './ticket-categories'

export const TREND_MONTHS = 6

const spending = z.object({ jobs: z.number(), parts: z.number(), labour: z.number() })
export type Spending = Received<typeof spending>

export const totalOf = ({ parts, labour }: Pick<Spending, 'parts' | 'labour'>): number =>
  parts + labour

/** Tickets grouped under a parent count once, as that parent, which is as old as the first. */
export const maintenanceReport = z.object({
  month: z.string(),
  opened: z.number(),
  /** Completed or cancelled in the month. */
  closed: z.number(),
  completed: z.number(),
  /** Still open when a due time came in the month, even one that was moved afterwards. */
  overdue: z.number(),
  /** From opening to first assignment, of those opened in the month. */
  medianSecondsToAssign: z.number().nullable(),
  /** From opening to completion, of those completed in the month. */
  medianSecondsToFix: z.number().nullable(),
  /** Of the jobs completed in the month, as is all below but the trend. */
  cost: spending,
  byProperty: z.array(spending.extend({ propertyId: z.string(), title: z.string() })),
  byCategory: z.array(spending.extend({ category: ticketCategory })),
  byStaff: z.array(
    z.object({
      assigneeId: z.string(),
      name: z.string(),
      jobs: z.number(),
      ratedJobs: z.number(),
      /** Out of 5. A group's rating is the mean of its reporters'. */
      rating: z.number().nullable()
    })
  ),
  byPerson: z.array(
    spending.extend({
      assigneeId: z.string(),
      name: z.string(),
      /** These two are for the owner alone. What the owner paid directly counts as paid. */
      paid: z.number().optional(),
      unpaid: z.number().optional()
    })
  ),
  /** What was put on residents, of the cost above. */
  residentShares: z.object({ total: z.number(), settled: z.number() }),
  /** This month and those before it, oldest first. */
  trend: z.array(z.object({ month: z.string(), opened: z.number(), closed: z.number() }))
})
export type MaintenanceReport = Received<typeof maintenanceReport>

const monthQuery = z.object({ month: month.optional() })

export const getMaintenanceReport = endpoint({
  method: 'GET',
  path: '/reports/maintenance',
  summary: 'Sum up a month of maintenance, this month unless one is given',
  access: ['manageTickets'],
  query: monthQuery,
  response: maintenanceReport
})

export const exportMaintenanceReport = endpoint({
  method: 'GET',
  path: '/reports/maintenance.csv',
  summary: 'The same report for a spreadsheet, with a line for each completed job',
  access: ['manageTickets'],
  produces: 'text/csv',
  query: monthQuery,
  response: z.string()
})

export const reportFileName = (reportMonth: string): string => `maintenance-${reportMonth}.csv`
