import { z } from 'zod'

import { endpoint, type Received } from './endpoint'
import { done, id } from './fields'
import { MAX_PAGE_SIZE, pageOf, pageQuery } from './paging'
import { managedProperties, type ManagedProperties } from './rights'
import { ticketCategories, ticketCategory } from './ticket-categories'

/** Staff and waiting invitations together, so that a whole team fits on one page. */
export const MAX_STAFF = MAX_PAGE_SIZE

export const trades = z
  .array(ticketCategory)
  .max(20)
  .transform((chosen) => ticketCategories.filter((category) => chosen.includes(category)))

/** Someone who manages more is given `all`. */
export const MAX_MANAGED = 200

const manages = z.union(
  [
    z.literal('all'),
    z.array(id).max(MAX_MANAGED, `Choose at most ${MAX_MANAGED} properties, or all of them`)
  ],
  'Give "all" or a list of property ids'
)

export const includesAll = (held: ManagedProperties, wanted: ManagedProperties): boolean =>
  held === 'all' || (wanted !== 'all' && wanted.every((id) => held.includes(id)))

export const staffMember = z.object({
  /** Their user id, which a ticket's `assigneeId` takes. */
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  trades: z.array(ticketCategory),
  /** The categories whose new tickets go to them by themselves. */
  automaticFor: z.array(ticketCategory),
  /** Empty for plain staff. */
  manages: managedProperties
})
export type StaffMember = Received<typeof staffMember>

const memberParams = z.object({ userId: id })

export const listStaff = endpoint({
  method: 'GET',
  path: '/staff',
  summary: 'List the staff who accepted your invitation, by name',
  access: ['owner'],
  query: pageQuery,
  response: pageOf(staffMember)
})

export const updateStaffMember = endpoint({
  method: 'PATCH',
  path: '/staff/:userId',
  summary: 'Set a staff member’s trades, or the properties that they manage',
  access: ['owner'],
  params: memberParams,
  body: z
    .object({ trades: trades.optional(), manages: manages.optional() })
    .refine((body) => body.trades ?? body.manages, 'Give trades or manages'),
  response: staffMember
})

export const removeStaffMember = endpoint({
  method: 'DELETE',
  path: '/staff/:userId',
  summary: 'Remove a staff member, whose open tickets pass to you',
  access: ['owner'],
  params: memberParams,
  response: done
})

export const setAssignmentRule = endpoint({
  method: 'PUT',
  path: '/staff/rules/:category',
  summary: 'Send a category’s new tickets to a staff member, or to no one with null',
  access: ['owner'],
  params: z.object({ category: ticketCategory }),
  body: z.object({ assigneeId: id.nullable() }),
  response: z.object({ category: ticketCategory, assigneeId: z.string().nullable() })
})
