import { HOUR } from '@/contract/time'
import { otherSide, type FeedbackInput, type Signal, type VisitAction } from '@/contract/visits'

import { inTransaction, type Context } from '../../context'
import { spend, type RateLimit } from '../../rate-limits'
import { saveVisits, type NamedVisit } from './change-queries'
import { lockFor, type Party } from './guards'
import * as notices from './notices'
import { readVisit, type VisitDetail } from './reading-service'
import { feedbackOf, signalOf, withEvent } from './states'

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
  remark: (visit: NamedVisit, at: Date) => Remark | undefined
): Promise<VisitDetail> =>
  inTransaction(ctx, async (tx) => {
    const [visit, ...told] = remark(await lockFor(tx, action, user, id), tx.clock.now()) ?? []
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

export const markNoShow = (
  ctx: Context,
  user: Party,
  id: string,
  isAbsent: boolean
): Promise<VisitDetail> =>
  annotate(ctx, 'noShow', user, id, (was, at) => {
    const { role: by } = user
    const field = `${otherSide(by)}Absent` as const
    if (was[field] === isAbsent) return undefined
    const history = was.history.filter((event) => event.kind !== 'no_show' || event.by !== by)
    const visit = { ...was, history, [field]: isAbsent }
    if (!isAbsent) return [visit]
    return [withEvent(visit, { kind: 'no_show', by, at }), notices.markedAbsent(visit, by)]
  })

export const giveFeedback = (
  ctx: Context,
  tenant: Party,
  id: string,
  input: FeedbackInput
): Promise<VisitDetail> =>
  annotate(ctx, 'feedback', tenant, id, (visit, at) => {
    const { interested, reason: text = null } = input
    const earlier = feedbackOf(visit)
    if (earlier?.interested === interested && earlier.reason === text) return undefined
    const kind = interested ? 'interested' : 'not_interested'
    return [withEvent(visit, { kind, by: 'tenant', at, text }), notices.feedback(visit, input)]
  })
