import { eq, sql } from 'drizzle-orm'

import type { Appointment, VisitSide } from '@/contract/visits'

import type { Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { users } from '../../db/schema/accounts'

const userId = sql.placeholder('userId')
const now = sql.placeholder('now')

/** With the listing's visiting hours, by which a collision is judged. */
type Entry = Appointment & { slotStart: string; slotEnd: string }

const COMING = {
  owner: sql`v.owner_id = ${userId} and v.status = 'confirmed'
    and v.slot_start > ${now}::timestamptz - interval '30 minutes'`,
  tenant: sql`v.tenant_id = ${userId} and v.listed_until > ${now}
    and (v.status = 'confirmed' or (v.status = 'pending' and start > ${now}))`
}

const WAITING = {
  owner: sql`owner_id = ${userId} and status = 'pending' and live_until > ${now}`,
  tenant: sql`tenant_id = ${userId} and listed_until > ${now} and live_until <= ${now}`
}

const agendaFor = (side: VisitSide) =>
  builtOnce((db) =>
    db
      .select({
        entries: sql<Entry[] | null>`(
          select json_agg(entry order by start) from (
            select v.id as "visitId", v.status, start, p.id as "propertyId", p.title, p.lat, p.lng,
              coalesce(p.area, p.city) as area, other.name, v.owner_id as "hostId",
              (select name from users where id = v.owner_id) as "hostName",
              v.owner_id = ${userId} as "isHost",
              ${sql.raw(side === 'tenant' ? 'v.note,' : '')}
              p.slot_start as "slotStart", p.slot_end as "slotEnd"
            from visits v
            cross join unnest(case v.status when 'pending' then v.choices
              else array[v.slot_start] end) as start
            join properties p on p.id = v.property_id
            join users other on other.id = ${sql.raw(side === 'owner' ? 'v.tenant_id' : 'v.owner_id')}
            where ${COMING[side]}) as entry)`,
        waitingCount: sql<number>`(select count(*)::int from visits where ${WAITING[side]})`
      })
      .from(users)
      .where(eq(users.id, userId))
      .prepare(`agenda_for_${side}`)
  )

const agendas = { owner: agendaFor('owner'), tenant: agendaFor('tenant') }

export type AgendaEntry = Omit<Entry, 'start'> & { start: Date }

export async function readAgenda(
  ctx: Context,
  user: { id: string; role: VisitSide }
): Promise<{ appointments: AgendaEntry[]; waitingCount: number }> {
  const values = { userId: user.id, now: ctx.clock.now().toISOString() }
  const { entries, waitingCount } = onlyRow(await agendas[user.role](ctx.db).execute(values))
  const appointments = (entries ?? []).map((entry) => ({ ...entry, start: new Date(entry.start) }))
  return { appointments, waitingCount }
}
