import { stringify } from 'csv-stringify/sync'

import { totalOf, type MaintenanceReport, type Spending } from '@/contract/reports'
import { CATEGORY_LABELS } from '@/contract/ticket-categories'
import { formatDay, formatInIndia } from '@/contract/time'

import { paymentOf, sharesOf, spendingOn, type ReportedJob } from './service'

type Cell = string | number | null

const MONEY_HEADINGS = ['Parts (₹)', 'Labour (₹)', 'Total (₹)']

// Plain numbers, so that a spreadsheet can add them up.
const money = (cost: Pick<Spending, 'parts' | 'labour'>): Cell[] =>
  [cost.parts, cost.labour, totalOf(cost)].map((paise) => paise / 100)

const PAYMENT_HEADINGS = ['Paid (₹)', 'Unpaid (₹)', 'Residents’ shares (₹)', 'Shares settled (₹)']

function payment(jobs: ReportedJob[]): Cell[] {
  const { paid, unpaid } = paymentOf(jobs)
  const { total, settled } = sharesOf(jobs)
  return [paid, unpaid, total, settled].map((paise) => (paise === undefined ? null : paise / 100))
}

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

const breakdowns = (
  { byProperty, byCategory, byStaff }: MaintenanceReport,
  jobs: ReportedJob[]
): Cell[][][] => [
  [
    ['Property', 'Jobs', ...MONEY_HEADINGS],
    ...byProperty.map((row) => [row.title, row.jobs, ...money(row)])
  ],
  [
    ['Category', 'Jobs', ...MONEY_HEADINGS],
    ...byCategory.map((row) => [CATEGORY_LABELS[row.category], row.jobs, ...money(row)])
  ],
  [
    ['Done by', 'Jobs', 'Rated jobs', 'Rating out of 5', ...MONEY_HEADINGS, ...PAYMENT_HEADINGS],
    ...byStaff.map((row) => {
      const theirs = jobs.filter(({ assigneeId }) => assigneeId === row.assigneeId)
      return [
        row.name,
        row.jobs,
        row.ratedJobs,
        row.rating,
        ...money(spendingOn(theirs)),
        ...payment(theirs)
      ]
    })
  ]
]

// prettier-ignore
const JOB_HEADINGS = [
  'Ticket', 'Property', 'Room', 'Category', 'Done by', 'Opened (IST)', 'Completed (IST)',
  ...MONEY_HEADINGS, 'Rating', ...PAYMENT_HEADINGS
]

const jobLine = (job: ReportedJob): Cell[] => [
  job.number,
  job.title,
  job.room,
  CATEGORY_LABELS[job.category],
  job.assigneeName,
  when(job.createdAt),
  when(job.completedAt),
  ...money(job),
  twoPlaces(job.rating),
  ...payment([job])
]

/** One table after another, with a blank line between. */
export function toCsv(report: MaintenanceReport, jobs: ReportedJob[]): string {
  const tables = [
    summary(report),
    ...breakdowns(report, jobs),
    [JOB_HEADINGS, ...jobs.map(jobLine)]
  ]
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
