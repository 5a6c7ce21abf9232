import { sql } from 'drizzle-orm'

import { after, DAY } from '@/contract/time'
import { FUNNEL_DAYS, MOST_REASONS, type VisitFunnel } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { properties } from '../../db/schema/properties'
import { found } from '../../errors'
import { isManagedListing } from './access'
import {
  bookedThisListing,
  closure,
  verdict,
  visitorKey,
  wasAttended
} from './afterwards/conditions'
import { visitSource } from './source-queries'

/** Each visitor counts once: by their first visit that led to a booking, or else by their latest. */
const visitors = sql`
  select distinct on (visitor) source, booked,
    not booked and (closure is not null or verdict ->> 'interested' = 'false') as said_no,
    coalesce(closure ->> 'reason',
      case when verdict ->> 'interested' = 'false' then verdict ->> 'reason' end) as reason
  from asked where attended
  order by visitor, booked desc, case when booked then slot_start end, slot_start desc`

const sources = sql`
  select source, count(distinct request_id) as requests,
    (select count(*) from visitors where visitors.source = asked.source and booked) as booked
  from asked group by source`

const reasons = sql`
  select mode() within group (order by reason) as reason, count(*) as count
  from visitors where said_no and reason is not null
  group by lower(rtrim(reason, '.! ')) order by 2 desc, 1 limit ${MOST_REASONS}`

/** All the visits of one request count once, as does a tenant who came twice and then booked. */
export async function readFunnel(ctx: Context, owner: Actor, id: string): Promise<VisitFunnel> {
  const now = ctx.clock.now()
  const attended = wasAttended(now)
  const figures = sql<VisitFunnel>`(
    with asked as (
      select visits.request_id, visits.slot_start, visits.confirmed_at,
        visits.answered_at - visits.created_at as wait, ${visitSource} as source,
        ${visitorKey} as visitor, ${attended} as attended,
        ${attended} and ${bookedThisListing} as booked, ${verdict} as verdict, ${closure} as closure
      from visits join users on users.id = visits.tenant_id
      where visits.property_id = ${id} and visits.created_at > ${after(now, -FUNNEL_DAYS * DAY)}
    ), visitors as (${visitors})
    select json_build_object(
      'requests', count(distinct request_id),
      'confirmed', count(distinct request_id) filter (where confirmed_at is not null),
      'attended', count(distinct request_id) filter (where attended),
      'booked', (select count(*) from visitors where booked),
      'saidNo', (select count(*) from visitors where said_no),
      'medianAnswerMinutes',
        round(percentile_cont(0.5) within group (order by extract(epoch from wait) / 60)),
      'sources', (
        select coalesce(json_agg(line order by requests desc, source), '[]') from (${sources}) line),
      'reasons', (
        select coalesce(json_agg(line order by count desc, reason), '[]') from (${reasons}) line))
    from asked)`
  const rows = await ctx.db.select({ figures }).from(properties).where(isManagedListing(owner, id))
  return found(rows).figures
}
