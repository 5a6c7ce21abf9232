import { sql } from 'drizzle-orm'

import { after, DAY } from '@/contract/time'
import { FUNNEL_DAYS, type VisitFunnel } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { properties } from '../../db/schema/properties'
import { found } from '../../errors'
import { isManagedListing } from './access'

/** All the visits of one request count once, as does a tenant who came twice and then booked. */
export async function readFunnel(ctx: Context, owner: Actor, id: string): Promise<VisitFunnel> {
  const now = ctx.clock.now()
  const figures = sql<VisitFunnel>`(
    select json_build_object(
      'requests', count(distinct request_id),
      'confirmed', count(distinct request_id) filter (where confirmed_at is not null),
      'attended', count(distinct request_id) filter (where attended),
      'booked', count(distinct tenant_id) filter (where attended and exists (
        select from bookings
        where bookings.property_id = asked.property_id and bookings.tenant_id = asked.tenant_id
          and bookings.status in ('confirmed', 'active', 'completed')
          and bookings.created_at >= asked.created_at)),
      'medianAnswerMinutes', round(percentile_cont(0.5) within group (
        order by extract(epoch from answered_at - created_at) / 60)))
    from (
      select *, status in ('confirmed', 'done') and live_until <= ${now}
        and not tenant_absent and not owner_absent as attended
      from visits
      where property_id = ${id} and created_at > ${after(now, -FUNNEL_DAYS * DAY)}) as asked)`
  const rows = await ctx.db.select({ figures }).from(properties).where(isManagedListing(owner, id))
  return found(rows).figures
}
