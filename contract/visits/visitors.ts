import { z } from 'zod'

import { personName } from '../accounts'
import { phone } from '../contacts'
import { DAY, type Instant } from '../time'
import { SLOT_LENGTH } from './slots'

/** How a visitor came to ask: in the app, by a listing's link or its sign, or through the team. */
export const visitSources = ['app', 'link', 'sign', 'call', 'walk_in'] as const
export type VisitSource = (typeof visitSources)[number]

export const teamSources = ['call', 'walk_in'] as const satisfies VisitSource[]

/** A caller or a walk-in, who needs no account. */
export const visitor = z.object({ name: personName, phone }, 'Give the visitor’s name and phone')
export type Visitor = z.output<typeof visitor>

/** The team's reason when a visitor with no account rings to cancel. */
export const VISITOR_CANCELLED = 'The visitor asked to cancel'

/** How long a visit's link outlasts the visit, so that it can say what became of it. */
export const VISIT_LINK_AFTERLIFE = 7 * DAY

/** The start of the half hour that is under way, which the team may give to someone at the gate. */
export const slotUnderWay = (now: Instant): Date =>
  new Date(Math.floor(+new Date(now) / SLOT_LENGTH) * SLOT_LENGTH)
