import { stringify } from 'csv-stringify/sync'

import { totalOf, type MaintenanceReport, type Spending } from '@/contract/reports'
import { CATEGORY_LABELS } from '@/contract/ticket-categories'
import { formatDay, formatInIndia } from '@/contract/time'

import type { CompletedJob } from './queries'

type Cell = string | number | null

const MONEY_HEADINGS = ['Parts (₹)', 'Labour (₹)', 'Total (₹)']

// Plain numbers, so that a spreadsheet can add them up.
const money = (cost: Pick<Spending, 'parts' | 'labour'>): Cell[] =>
  [cost.parts, cost.labour, totalOf(cost)].map((paise) => paise / 100)

const twoPlaces = (value: number | null): Cell => value && Math.round(value * 100) / 100
const hours = (seconds: number | null): Cell => twoPlaces(seconds && seconds / 3600)
const when = (instant: Date | null): Cell => instant && formatInIndia(instant, 'YYYY-MM-DD HH:mm')

const summary = (report: MaintenanceReport): Cell[][] => [
  ['Maintenance report', formatDay(`${report.month}-01`, 'MMMM YYYY')],
  ['Opened', report.opened],
  ['Closed', report.closed],
  ['Completed', report.completed],
  ['Overdue', report.overdue],
  ['Median hours to assign', hours(report.medianSecondsToAssign)],
  ['Median hours to fix', hours(report.medianSecondsToFix)],
  ['Total cost (₹)', totalOf(report.cost) / 100]
]

const breakdowns = ({ byProperty, byCategory, byStaff }: MaintenanceReport): Cell[][][] => [
  [
    ['Property', 'Jobs', ...MONEY_HEADINGS],
    ...byProperty.map((row) => [row.title, row.jobs, ...money(row)])
  ],
  [
    ['Category', 'Jobs', ...MONEY_HEADINGS],
    ...byCategory.map((row) => [CATEGORY_LABELS[row.category], row.jobs, ...money(row)])
  ],
  [
    ['Done by', 'Jobs', 'Rated jobs', 'Rating out of 5'],
    ...byStaff.map((row) => [row.name, row.jobs, row.ratedJobs, row.rating])
  ]
]

// prettier-ignore
const JOB_HEADINGS = [
  'Ticket', 'Property', 'Room', 'Category', 'Done by', 'Opened (IST)', 'Completed (IST)',
  ...MONEY_HEADINGS, 'Rating'
]

const jobLine = (job: CompletedJob): Cell[] => [
  job.number,
  job.title,
  job.room,
  CATEGORY_LABELS[job.category],
  job.assigneeName,
  when(job.createdAt),
  when(job.completedAt),
  ...money(job),
  twoPlaces(job.rating)
]

/** One table after another, with a blank line between. */
export function toCsv(report: MaintenanceReport, jobs: CompletedJob[]): string {
  const tables = [summary(report), ...breakdowns(report), [JOB_HEADINGS, ...jobs.map(jobLine)]]
  const lines = tables.flatMap((table) => [[], ...table]).slice(1)
  // Strict readers want every line equally wide.
  const padded = lines.map((line) => JOB_HEADINGS.map((_, column) => line[column]))
  return stringify(padded, {
    // Without the mark, Excel reads ₹ and Indian scripts in a legacy code page.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Where the list separator is a semicolon or tab, an unquoted one would start a new cell.
    quoted_string: true
  })
}
