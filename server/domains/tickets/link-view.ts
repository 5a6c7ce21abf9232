import omit from 'lodash/omit'

import { withoutPhones } from '@/contract/tickets/phone-numbers'
import type { EventDetails, TicketPhoto } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import type { TicketRow } from '../../db/schema/tickets'
import type { TicketDetail } from './detail-queries'
import { openingsOfReports, presentPhotos } from './history-queries'

// A link can be forwarded to anyone, so it shows its one job and no more. Its timeline is read as a
// resident's is, without private entries.

const MAX_REPORTS_SHOWN = 10

type Job = Partial<Pick<TicketRow, 'sharesResidentNumber'>> & Pick<TicketRow, 'status'>

const showsNumber = (job: Job): boolean => !!job.sharesResidentNumber && isOpen(job.status)

const shown = <Words extends string | null>(job: Job, words: Words): Words =>
  words && !showsNumber(job) ? (withoutPhones(words) as Words) : words

interface Entry {
  actorId: string | null
  note: string | null
  details: EventDetails
  fromStatus: TicketRow['status'] | null
}

/** A rating's words, or a dispute over who pays, are between the resident and the team. */
const isAfterTheJob = ({ fromStatus }: Entry): boolean => fromStatus === 'completed'

export const entriesForLinkHolder = <Each extends Entry>(
  actor: Actor,
  job: Job,
  entries: Each[]
): Each[] =>
  entries
    .filter((entry) => !isAfterTheJob(entry))
    .map(({ details: { reportIds: _otherTickets, ...details }, ...entry }) => ({
      ...entry,
      note: entry.actorId === actor.id ? entry.note : shown(job, entry.note),
      details: details.room ? { ...details, room: shown(job, details.room) } : details
    })) as Each[]

/** A group has no photos of its own, so the fault is shown by its reports', without saying whose. */
async function photosOfReports(
  ctx: Context,
  { id, reports = [] }: TicketDetail
): Promise<TicketPhoto[]> {
  if (!reports.length) return []
  const openings = await openingsOfReports(ctx, {
    id,
    before: Number.MAX_SAFE_INTEGER,
    limit: MAX_REPORTS_SHOWN
  })
  const standing = openings.filter(
    (event) => !event.private && reports.some((report) => report.id === event.ticketId)
  )
  return presentPhotos(ctx, standing.reverse())
}

export async function forLinkHolder(
  ctx: Context,
  actor: Actor,
  ticket: TicketDetail
): Promise<TicketDetail> {
  const { people, keyEvents } = ticket
  const hasNumber = showsNumber(ticket)
  const laterIds = ticket.events.filter(isAfterTheJob).map(({ id }) => id)
  const ownPhotos = ticket.photos.filter(({ eventId }) => !laterIds.includes(eventId))
  return {
    ...omit(ticket, 'reports'),
    ...{ followUpId: null, followUpOfId: null, followUpOfGroup: null, isRepeat: false },
    description: shown(ticket, ticket.description),
    title: shown(ticket, ticket.title),
    room: shown(ticket, ticket.room),
    photos: [...ownPhotos, ...(await photosOfReports(ctx, ticket))],
    events: entriesForLinkHolder(actor, ticket, ticket.events),
    keyEvents: keyEvents && entriesForLinkHolder(actor, ticket, keyEvents),
    quotes: ticket.quotes?.map(({ note, answer, ...quote }) => ({
      ...quote,
      note: shown(ticket, note),
      answer: answer && { ...answer, note: shown(ticket, answer.note) }
    })),
    people: people && {
      ...people,
      tenant: people.tenant && { ...people.tenant, phone: hasNumber ? people.tenant.phone : null }
    }
  }
}
