import { totalOf, type MaintenanceReport, type Spending } from '@/contract/reports'
import { shiftMonth } from '@/contract/time'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { dueByJob } from '../payables'
import { completedJobs, figuresOf, startOf, type CompletedJob } from './queries'

/** Only the owner learns what is paid. */
export type ReportedJob = CompletedJob & { unpaid?: number }

type Group = [ReportedJob, ...ReportedJob[]]

function groupsOf(jobs: ReportedJob[], key: 'propertyId' | 'category' | 'assigneeId'): Group[] {
  const groups = new Map<string, Group>()
  for (const job of jobs) {
    const group = groups.get(job[key])
    if (group) group.push(job)
    else groups.set(job[key], [job])
  }
  return [...groups.values()]
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0)

export const spendingOn = (jobs: CompletedJob[]): Spending => ({
  jobs: jobs.length,
  parts: sum(jobs.map((job) => job.parts)),
  labour: sum(jobs.map((job) => job.labour))
})

const dearestFirst = (left: Spending, right: Spending): number =>
  totalOf(right) - totalOf(left) || right.jobs - left.jobs

export function paymentOf(jobs: ReportedJob[]): { paid?: number; unpaid?: number } {
  if (jobs.some((job) => job.unpaid === undefined)) return {}
  const unpaid = sum(jobs.map((job) => job.unpaid ?? 0))
  return { paid: totalOf(spendingOn(jobs)) - unpaid, unpaid }
}

export const sharesOf = (jobs: CompletedJob[]): MaintenanceReport['residentShares'] => ({
  total: sum(jobs.map((job) => job.shared)),
  settled: sum(jobs.map((job) => job.settled))
})

function recordOf(jobs: Group): MaintenanceReport['byStaff'][number] {
  const ratings = jobs.flatMap((job) => job.rating ?? [])
  return {
    assigneeId: jobs[0].assigneeId,
    name: jobs[0].assigneeName,
    jobs: jobs.length,
    ratedJobs: ratings.length,
    rating: ratings.length ? Math.round((sum(ratings) / ratings.length) * 100) / 100 : null
  }
}

export async function reportOn(
  ctx: Context,
  actor: Actor,
  month: string
): Promise<MaintenanceReport & { jobs: ReportedJob[] }> {
  const [figures, completed, due] = await Promise.all([
    figuresOf(ctx, actor, month),
    completedJobs(ctx, actor, month),
    actor.role === 'owner'
      ? dueByJob(ctx, actor.id, startOf(month), startOf(shiftMonth(month, 1)))
      : undefined
  ])
  const jobs = completed.map((job) => ({ ...job, unpaid: due && (due.get(job.id) ?? 0) }))
  return {
    ...figures,
    ...onlyRow(figures.trend.slice(-1)),
    completed: jobs.length,
    cost: spendingOn(jobs),
    byProperty: groupsOf(jobs, 'propertyId')
      .map((group) => ({
        propertyId: group[0].propertyId,
        title: group[0].title,
        ...spendingOn(group)
      }))
      .sort(dearestFirst),
    byCategory: groupsOf(jobs, 'category')
      .map((group) => ({ category: group[0].category, ...spendingOn(group) }))
      .sort(dearestFirst),
    byStaff: groupsOf(jobs, 'assigneeId')
      .map(recordOf)
      .sort((left, right) => right.jobs - left.jobs),
    byPerson: groupsOf(jobs, 'assigneeId')
      .map((group) => ({
        assigneeId: group[0].assigneeId,
        name: group[0].assigneeName,
        ...spendingOn(group),
        ...paymentOf(group)
      }))
      .sort(dearestFirst),
    residentShares: sharesOf(jobs),
    jobs
  }
}
