import { groupBy, mapValues, mean, sumBy } from 'lodash'
import { expect } from 'vitest'

const india = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Kolkata' })
function median(values) {
  const sorted = values.toSorted((left, right) => left - right)
  const middle = (sorted.length - 1) / 2
  return sorted.length ? (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2000 : null
}
const near = (value, within) =>
  value === null ? null : expect.toSatisfy((got) => got !== null && Math.abs(got - value) <= within)

/** A month's report, worked out the slow way. `missed` lists due times that passed and were moved. */
export function naiveReport(rows, month, now) {
  const inMonth = (instant) => instant && india.format(instant).startsWith(month)
  const jobs = rows.filter((row) => !row.parentId)
  const opened = jobs.filter((job) => inMonth(job.createdAt))
  const done = jobs.filter((job) => inMonth(job.completedAt))
  const withReports = (job) => rows.filter((row) => [row.id, row.parentId].includes(job.id))
  const starsOf = (job) => withReports(job).flatMap((row) => row.rating ?? [])
  const wasLate = (job) =>
    (inMonth(job.dueAt) && job.dueAt < (job.closedAt ?? Infinity) && job.dueAt < now) ||
    withReports(job).some(({ missed = [] }) => missed.some(inMonth))
  const spent = (some) => ({
    jobs: some.length,
    parts: sumBy(some, 'partsCost'),
    labour: sumBy(some, 'labourCost')
  })
  const listed = (key, sum) =>
    Object.entries(mapValues(groupBy(done, key), sum)).map(([id, sums]) => ({
      [key]: id,
      ...sums
    }))
  const waits = (some, until) =>
    some.flatMap((job) => (job[until] ? job[until] - job.createdAt : []))
  return {
    opened: opened.length,
    closed: jobs.filter((job) => inMonth(job.closedAt)).length,
    completed: done.length,
    overdue: jobs.filter(wasLate).length,
    medianSecondsToAssign: near(median(waits(opened, 'assignedAt')), 0.5),
    medianSecondsToFix: near(median(waits(done, 'completedAt')), 0.5),
    cost: spent(done),
    byProperty: listed('propertyId', spent),
    byCategory: listed('category', spent),
    byStaff: listed('assigneeId', (some) => {
      const rated = some.map(starsOf).filter((each) => each.length)
      const rating = near(rated.length ? mean(rated.map(mean)) : null, 0.0051)
      return { jobs: some.length, ratedJobs: rated.length, rating }
    })
  }
}

export function expectReport(report, { byProperty, byCategory, byStaff, ...totals }) {
  expect(report).toMatchObject(totals)
  for (const [name, lines] of Object.entries({ byProperty, byCategory, byStaff })) {
    expect(report[name]).toHaveLength(lines.length)
    for (const line of lines) expect(report[name]).toContainEqual(expect.objectContaining(line))
  }
}
