import { isDeepStrictEqual } from 'node:util'

import { HOUR } from '@/contract/time'
import {
  otherSide,
  type FeedbackInput,
  type Signal,
  type VisitAction,
  type VisitSide
} from '@/contract/visits'

import { inTransaction, type Context } from '../../context'
import { spend, type RateLimit } from '../../rate-limits'
import { lockVisit, saveVisits, type NamedVisit } from './change-queries'
import { lockFor, type Party } from './guards'
import { relativesOf } from './lookup-queries'
import * as notices from './notices'
import { readVisit, type VisitDetail } from './reading-service'
import { closed, feedbackOf, noShowRecordedBy, signalOf, withEvent } from './states'

const remarkLimit: RateLimit = {
  name: 'visit-remarks',
  max: 200,
  window: HOUR,
  message: 'You have sent a lot of updates. Try again later.'
}

type Remark = [changed: NamedVisit, ...told: notices.Notice[]]

/** Adds to a visit without moving it. `remark` gives nothing for a repeat, which tells no one. */
const annotate = (
  ctx: Context,
  action: VisitAction,
  user: Party,
  id: string,
  remark: (
    visit: NamedVisit,
    at: Date,
    tx: Context
  ) => Remark | undefined | Promise<Remark | undefined>
): Promise<VisitDetail> =>
  inTransaction(ctx, async (tx) => {
    const was = await lockFor(tx, action, user, id)
    const [visit, ...told] = (await remark(was, tx.clock.now(), tx)) ?? []
    if (visit) {
      await spend(tx, remarkLimit, user.id)
      await saveVisits(tx, visit)
      await notices.tell(tx, visit, ...told)
    }
    return readVisit(tx, user, id)
  })

export const signal = (ctx: Context, user: Party, id: string, kind: Signal): Promise<VisitDetail> =>
  annotate(ctx, 'signal', user, id, (visit, at) => {
    if (signalOf(visit, user.role) === kind) return undefined
    return [
      withEvent(visit, { kind, by: user.role, at }),
      notices.signalled(visit, user.role, kind)
    ]
  })

const absenceSeenBy = (side: VisitSide): `${VisitSide}Absent` => `${otherSide(side)}Absent`

export const recordNoShow = (ctx: Context, user: Party, id: string): Promise<VisitDetail> =>
  annotate(ctx, 'noShow', user, id, (was, at) => {
    const { role: by } = user
    if (was[absenceSeenBy(by)]) return undefined
    const visit = withEvent({ ...was, [absenceSeenBy(by)]: true }, { kind: 'no_show', by, at })
    return [visit, notices.markedAbsent(visit, by)]
  })

/** It has no deadline and needs no status. Visits that inherited the history lose the entry too. */
export const retractNoShow = (ctx: Context, user: Party, id: string): Promise<VisitDetail> =>
  inTransaction(ctx, async (tx) => {
    const { role: by } = user
    const was = await lockVisit(tx, user.id, id)
    if (was[absenceSeenBy(by)]) {
      const entry = noShowRecordedBy(was, by)
      const without = (visit: NamedVisit): NamedVisit => ({
        ...visit,
        history: visit.history.filter((event) => !isDeepStrictEqual(event, entry))
      })
      const heirs = (await relativesOf(tx, was)).filter(({ history }) =>
        history.some((event) => isDeepStrictEqual(event, entry))
      )
      await saveVisits(tx, without({ ...was, [absenceSeenBy(by)]: false }), ...heirs.map(without))
      await notices.tell(tx, was, notices.absenceRetracted(was, by))
    }
    return readVisit(tx, user, id)
  })

/** A verdict shows that the visit took place, so the times offered in its stead are not needed. */
export const giveFeedback = (
  ctx: Context,
  tenant: Party,
  id: string,
  input: FeedbackInput
): Promise<VisitDetail> =>
  annotate(ctx, 'feedback', tenant, id, async (visit, at, tx) => {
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
