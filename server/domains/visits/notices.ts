import type {
  FeedbackInput,
  ReminderKind,
  Signal,
  VisitSide,
  WithdrawalCause
} from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import type { VisitRow } from '../../db/schema/visits'
import type { News } from '../../notices'
import { markNoticesRead, notify } from '../notifications'
import { teamAt } from '../staff'
import { authorOf, sideOf } from './access'
import { teamOf, type NamedVisit } from './change-queries'
import type { OwnListing } from './lookup-queries'

/** `colleagues` is the team without the host. */
type Audience = 'tenant' | 'team' | 'host' | 'colleagues'

export type Notice = News & {
  to: Audience
  /** Whose names or words it holds. Without it, the tenant's and the owner's. */
  names?: string[]
}

/** A host who has since left the team hears nothing. */
async function recipients(ctx: Context, visit: VisitRow, to: Audience): Promise<string[]> {
  if (to === 'tenant') return [visit.tenantId]
  const team = await teamOf(ctx, visit)
  return team.filter((id) => to === 'team' || (id === visit.hostId) === (to === 'host'))
}

export async function tell(ctx: Context, visit: VisitRow, ...notices: Notice[]): Promise<void> {
  const { id, propertyId } = visit
  for (const { to, names = naming(visit), ...news } of notices) {
    await notify(ctx, await recipients(ctx, visit, to), {
      ...news,
      subject: { type: 'visit', id, propertyId, names }
    })
  }
}

/** Once one of the team has answered a request, it no longer waits for any of them. */
export async function markAnswered(ctx: Context, requests: VisitRow[]): Promise<void> {
  if (!requests.length) return
  await markNoticesRead(ctx, {
    subjectIds: requests.map(({ id }) => id),
    kinds: ['visit.requested', 'visit.reschedule_requested', 'visit.unanswered']
  })
}

/** Tells the person whose change declined them. */
export async function tellOfDeclined(
  ctx: Context,
  userId: string,
  declined: VisitRow[]
): Promise<void> {
  if (!declined[0]) return
  await markAnswered(ctx, declined)
  const { propertyId } = declined[0]
  await notify(ctx, userId, {
    kind: 'visit.requests_declined',
    values: { count: declined.length },
    subject: { type: 'property', id: propertyId, propertyId }
  })
}

export async function tellTeamOfBooking(
  ctx: Context,
  { id, ownerId, title }: OwnListing & { title: string },
  count: number
): Promise<void> {
  await notify(ctx, await teamAt(ctx, ownerId, id), {
    kind: 'visit.review',
    values: { title, count },
    subject: { type: 'property', id, propertyId: id, names: [ownerId] }
  })
}

const naming = ({ tenantId, ownerId }: VisitRow, ...others: string[]): string[] => [
  tenantId,
  ownerId,
  ...others
]

/** Each kind stores only the values that it names. */
const factsOf = (visit: NamedVisit): NamedVisit & { title: string } => ({
  ...visit,
  title: visit.listing.title
})

export const requested = (visit: NamedVisit): Notice => ({
  to: 'team',
  kind: visit.replacesId ? 'visit.reschedule_requested' : 'visit.requested',
  values: factsOf(visit)
})

export const unanswered = (visit: NamedVisit): Notice => ({
  to: 'team',
  kind: 'visit.unanswered',
  values: factsOf(visit)
})

export const confirmation = (visit: NamedVisit, isMove: boolean): Notice => ({
  to: 'tenant',
  kind: 'visit.confirmed',
  values: { ...factsOf(visit), isMove }
})

/** For a visit that no one on the team had to confirm. */
export const visitorComing = (
  visit: NamedVisit,
  isMove: boolean,
  how: 'automatically' | 'offer_taken'
): Notice => ({
  to: 'team',
  kind: 'visit.visitor_coming',
  values: { ...factsOf(visit), isMove, how }
})

export const confirmedForHost = (visit: NamedVisit, isMove: boolean, by: Actor): Notice => ({
  to: 'host',
  kind: 'visit.visitor_coming',
  values: { ...factsOf(visit), isMove, how: { confirmedBy: by.name } },
  names: naming(visit, by.id)
})

export const backupStands = (visit: NamedVisit, lost: Date[]): Notice => ({
  to: 'tenant',
  kind: 'visit.time_lost',
  values: { ...factsOf(visit), lost }
})

export const timeFreed = (visit: NamedVisit, time: Date): Notice => ({
  to: 'tenant',
  kind: 'visit.time_freed',
  values: { ...factsOf(visit), slotStart: time }
})

export const offerWithdrawn = (visit: NamedVisit, lost: Date[]): Notice => ({
  to: 'tenant',
  kind: 'visit.offer_withdrawn',
  values: { ...factsOf(visit), lost, stands: !visit.ending }
})

export const proposed = (visit: NamedVisit, by: Actor, reason: string | null): Notice => ({
  to: 'tenant',
  kind: 'visit.time_proposed',
  values: { ...factsOf(visit), name: by.name, reason },
  names: naming(visit, by.id)
})

export const timeKept = (visit: NamedVisit): Notice => ({
  to: 'team',
  kind: 'visit.time_kept',
  values: factsOf(visit)
})

export const reminder = (
  visit: NamedVisit,
  kind: ReminderKind,
  side: VisitSide,
  groupSize?: number
): Notice => ({
  to: side === 'tenant' ? 'tenant' : 'host',
  kind: `visit.reminder_${kind}`,
  values: {
    ...factsOf(visit),
    side,
    groupSize,
    name: side === 'tenant' ? visit.hostName : visit.tenantName
  },
  names: naming(visit, visit.hostId)
})

export const howWasIt = (visit: NamedVisit): Notice => ({
  to: 'tenant',
  kind: 'visit.done',
  values: factsOf(visit)
})

const isVisitor = (actor: Actor, visit: NamedVisit): boolean => sideOf(actor, visit) === 'tenant'

export const signalled = (visit: NamedVisit, by: Actor, signal: Signal): Notice => ({
  to: isVisitor(by, visit) ? 'host' : 'tenant',
  kind: `visit.${signal}`,
  values: { ...factsOf(visit), name: by.name },
  names: naming(visit, by.id)
})

export function markedAbsent(visit: NamedVisit, by: Actor): Notice[] {
  const kind = 'visit.no_show'
  const values = { ...factsOf(visit), name: by.name }
  if (!isVisitor(by, visit)) return [{ to: 'tenant', kind, values, names: naming(visit, by.id) }]
  return [
    { to: 'host', kind, values },
    {
      to: 'colleagues',
      kind,
      values: { ...values, absentName: visit.hostName },
      names: naming(visit, visit.hostId)
    }
  ]
}

export const absenceRetracted = (visit: NamedVisit, by: Actor): Notice => ({
  to: isVisitor(by, visit) ? 'team' : 'tenant',
  kind: 'visit.no_show_retracted',
  values: { ...factsOf(visit), name: by.name },
  names: naming(visit, by.id)
})

export const placeChanged = (visit: NamedVisit, address: string): Notice => ({
  to: 'tenant',
  kind: 'visit.address_changed',
  values: { ...factsOf(visit), address }
})

export const instructionsChanged = (visit: NamedVisit, areGone: boolean): Notice => ({
  to: 'tenant',
  kind: 'visit.instructions_changed',
  values: { ...factsOf(visit), areGone }
})

export const feedback = (visit: NamedVisit, { interested, reason }: FeedbackInput): Notice => ({
  to: 'team',
  kind: 'visit.feedback',
  values: { ...factsOf(visit), interested, reason: reason ?? null }
})

export const hostChanged = (visit: NamedVisit): Notice => ({
  to: 'tenant',
  kind: 'visit.host_changed',
  values: factsOf(visit),
  names: naming(visit, visit.hostId)
})

export const handedToHost = (visit: NamedVisit, by: Actor): Notice => ({
  to: 'host',
  kind: 'visit.handed_to_you',
  values: { ...factsOf(visit), name: by.name, isConfirmed: visit.status === 'confirmed' },
  names: naming(visit, by.id)
})

/** Tell it of the visit as it was, so that it reaches the former host. */
export const takenOverBy = (was: NamedVisit, { hostId, hostName }: NamedVisit): Notice => ({
  to: 'host',
  kind: 'visit.handed_over',
  values: { ...factsOf(was), hostName },
  names: naming(was, hostId)
})

/** Who hears that a visit fell through. `by` is the person who ended it, if one did. */
export function fellThrough(visit: NamedVisit, by?: Actor): Notice[] {
  const { ending, standsAt = null, tenantName } = visit
  if (!ending || ending === 'moved' || ending === 'withdrawn') return []
  const values = { ...factsOf(visit), ending, standsAt, wasConfirmed: !!visit.confirmedAt }
  const toTeam: Notice = {
    to: 'team',
    kind: 'visit.cancelled',
    values: { ...values, name: tenantName }
  }
  if (ending === 'tenant_cancelled') return [toTeam]

  const names = by && naming(visit, by.id)
  const toTenant: Notice = {
    to: 'tenant',
    kind: 'visit.fell_through',
    values: {
      ...values,
      mayAskAgain: visit.listedUntil > visit.liveUntil && !visit.listing.isPaused,
      managerName: by && authorOf(by, visit).managerId ? by.name : null
    },
    names
  }
  if (ending === 'tenant_busy') return [toTenant, toTeam]
  if (!by || !values.wasConfirmed || by.id === visit.hostId) return [toTenant]
  const cancelled = { ...values, name: by.name }
  return [toTenant, { to: 'host', kind: 'visit.cancelled', values: cancelled, names }]
}

/** A deleted owner's listing is not named, since its title goes with their account. */
export function withdrawn(visit: NamedVisit, cause: WithdrawalCause): Notice[] {
  const isOwnerGone = cause === 'owner_deleted'
  const notice = (to: Audience): Notice => ({
    to,
    kind: 'visit.withdrawn',
    values: { slotStart: visit.slotStart, title: isOwnerGone ? null : visit.listing.title, cause },
    names: isOwnerGone ? [] : [visit.ownerId]
  })
  if (cause === 'tenant_left' || cause === 'tenant_deleted') return [notice('team')]
  // A guest hears only from the team, who may not have noticed that the visit has gone.
  if (visit.isGuest && !isOwnerGone) return [notice('team')]
  const hasOtherHost = visit.confirmedAt && visit.hostId !== visit.ownerId
  return hasOtherHost ? [notice('tenant'), notice('host')] : [notice('tenant')]
}
