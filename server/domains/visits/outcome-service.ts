import { isDeepStrictEqual } from 'node:util'

import { HOUR } from '@/contract/time'
import {
  otherSide,
  type FeedbackInput,
  type Signal,
  type VisitAction,
  type VisitSide
} from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import type { StoredEvent } from '../../db/schema/visits'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
import { authorOf, sideOf } from './access'
import { cancel } from './answer-service'
import { lockVisit, type NamedVisit } from './change-queries'
import { lockFor } from './guards'
import { relativesOf } from './lookup-queries'
import * as notices from './notices'
import { readVisit, type VisitDetail } from './reading-service'
import { saveVisits } from './save-queries'
import {
  absenceOf,
  arrivalOf,
  closed,
  feedbackOf,
  noShowRecordedBy,
  saidComing,
  signalOf,
  withEvent
} from './states'

const remarkLimit: RateLimit = {
  name: 'visit-remarks',
  max: 200,
  window: HOUR,
  message: 'You have sent a lot of updates. Try again later.'
}

type Remark = [changed: NamedVisit, ...told: notices.Notice[]]

/** Adds to a visit without moving it. `remark` gives nothing for a repeat, which tells no one. */
async function annotate(
  tx: Context,
  action: VisitAction,
  actor: Actor,
  id: string,
  remark: (visit: NamedVisit, at: Date) => Remark | undefined | Promise<Remark | undefined>
): Promise<VisitDetail> {
  const was = await lockFor(tx, action, actor, id)
  const [visit, ...told] = (await remark(was, tx.clock.now())) ?? []
  if (visit) {
    await consumeRateLimit(tx, remarkLimit, actor.id)
    await saveVisits(tx, visit)
    await notices.tell(tx, visit, ...told)
  }
  return readVisit(tx, actor, was)
}

export const signal = (tx: Context, actor: Actor, id: string, kind: Signal): Promise<VisitDetail> =>
  annotate(tx, 'signal', actor, id, (visit, at) => {
    const author = authorOf(actor, visit)
    if (signalOf(visit, author.by) === kind) return undefined
    return [withEvent(visit, { kind, ...author, at }), notices.signalled(visit, actor, kind)]
  })

const NOT_COMING = 'I cannot come at that time'

export async function answerStillComing(
  tx: Context,
  tenant: Actor,
  id: string,
  isComing: boolean
): Promise<VisitDetail> {
  if (!isComing) {
    await lockFor(tx, 'stillComing', tenant, id)
    // Someone who has asked to move it says No to this time, not to the visit.
    return cancel(tx, tenant, id, { reason: NOT_COMING, otherTimes: [] }, { keepsMoves: true })
  }
  return annotate(tx, 'stillComing', tenant, id, (visit, at) =>
    saidComing(visit) ? undefined : [withEvent(visit, { kind: 'still_coming', by: 'tenant', at })]
  )
}

/** Takes an entry out of the history of the visits that inherited it, and gives this one without it. */
async function strikeOut(
  tx: Context,
  visit: NamedVisit,
  entry: StoredEvent | undefined
): Promise<NamedVisit> {
  if (!entry) return visit
  const isEntry = (event: StoredEvent): boolean => isDeepStrictEqual(event, entry)
  const without = (each: NamedVisit): NamedVisit => ({
    ...each,
    history: each.history.filter((event) => !isEntry(event))
  })
  const heirs = (await relativesOf(tx, visit)).filter(({ history }) => history.some(isEntry))
  await saveVisits(tx, ...heirs.map(without))
  return without(visit)
}

const withoutNoShow = (tx: Context, visit: NamedVisit, by: VisitSide): Promise<NamedVisit> =>
  strikeOut(tx, { ...visit, [absenceOf[otherSide(by)]]: false }, noShowRecordedBy(visit, by))

export const markCame = (tx: Context, actor: Actor, id: string): Promise<VisitDetail> =>
  annotate(tx, 'markCame', actor, id, async (was, at) => {
    if (arrivalOf(was)) return undefined
    const arrival = { kind: 'came', ...authorOf(actor, was), at } as const
    const visit = withEvent({ ...(await withoutNoShow(tx, was, 'owner')), otherTimes: [] }, arrival)
    return was.tenantAbsent ? [visit, notices.absenceRetracted(visit, actor)] : [visit]
  })

export async function unmarkCame(tx: Context, actor: Actor, id: string): Promise<VisitDetail> {
  const was = await lockVisit(tx, actor, id)
  const arrival = arrivalOf(was)
  if (arrival) await saveVisits(tx, await strikeOut(tx, was, arrival))
  return readVisit(tx, actor, was)
}

export const recordNoShow = (tx: Context, actor: Actor, id: string): Promise<VisitDetail> =>
  annotate(tx, 'noShow', actor, id, async (was, at) => {
    const author = authorOf(actor, was)
    const absence = absenceOf[otherSide(author.by)]
    if (was[absence]) return undefined
    const rest = author.by === 'owner' ? await strikeOut(tx, was, arrivalOf(was)) : was
    const visit = withEvent({ ...rest, [absence]: true }, { kind: 'no_show', ...author, at })
    return [visit, ...notices.markedAbsent(visit, actor)]
  })

/** It has no deadline and needs no status. Visits that inherited the history lose the entry too. */
export async function retractNoShow(tx: Context, actor: Actor, id: string): Promise<VisitDetail> {
  const was = await lockVisit(tx, actor, id)
  const by = sideOf(actor, was)
  if (was[absenceOf[otherSide(by)]]) {
    await saveVisits(tx, await withoutNoShow(tx, was, by))
    await notices.tell(tx, was, notices.absenceRetracted(was, actor))
  }
  return readVisit(tx, actor, was)
}

/** A verdict shows that the visit took place, so the times offered in its stead are not needed. */
export const giveFeedback = (
  tx: Context,
  tenant: Actor,
  id: string,
  input: FeedbackInput
): Promise<VisitDetail> =>
  annotate(tx, 'feedback', tenant, id, async (visit, at) => {
    const { interested, reason: text } = input
    const earlier = feedbackOf(visit)
    const keepsReason = text === undefined || text === earlier?.reason
    if (earlier?.interested === interested && keepsReason) return undefined

    const refusedMoves = (await relativesOf(tx, visit)).filter(
      ({ ending, listedUntil }) => ending && listedUntil > at
    )
    await saveVisits(tx, ...refusedMoves.map((move) => closed(move, at)))
    const kind = interested ? 'interested' : 'not_interested'
    return [withEvent(visit, { kind, by: 'tenant', at, text }), notices.feedback(visit, input)]
  })
