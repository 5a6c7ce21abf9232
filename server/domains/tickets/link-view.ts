import omit from 'lodash/omit'

import { withoutPhones } from '@/contract/tickets/phone-numbers'
import type { EventDetails } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'

import type { Actor } from '../../actor'
import type { TicketRow } from '../../db/schema/tickets'
import type { TicketDetail } from './detail-queries'

// A link can be forwarded to anyone, so it shows its one job and no more. Its timeline is read as a
// resident's is, without private entries.

type Job = Partial<Pick<TicketRow, 'sharesResidentNumber'>> & Pick<TicketRow, 'status'>

const showsNumber = (job: Job): boolean => !!job.sharesResidentNumber && isOpen(job.status)

const shown = <Words extends string | null>(job: Job, words: Words): Words =>
  words && !showsNumber(job) ? (withoutPhones(words) as Words) : words

interface Entry {
  actorId: string | null
  note: string | null
  details: EventDetails
}

export const entriesForLinkHolder = <Each extends Entry>(
  actor: Actor,
  job: Job,
  entries: Each[]
): Each[] =>
  entries.map(({ details: { reportIds: _otherTickets, ...details }, ...entry }) => ({
    ...entry,
    note: entry.actorId === actor.id ? entry.note : shown(job, entry.note),
    details: details.room ? { ...details, room: shown(job, details.room) } : details
  })) as Each[]

export function forLinkHolder(actor: Actor, ticket: TicketDetail): TicketDetail {
  const { people, keyEvents } = ticket
  const hasNumber = showsNumber(ticket)
  return {
    ...omit(ticket, 'reports'),
    ...{ followUpId: null, followUpOfId: null, followUpOfGroup: null, isRepeat: false },
    description: shown(ticket, ticket.description),
    title: shown(ticket, ticket.title),
    room: shown(ticket, ticket.room),
    events: entriesForLinkHolder(actor, ticket, ticket.events),
    keyEvents: keyEvents && entriesForLinkHolder(actor, ticket, keyEvents),
    people: people && {
      ...people,
      tenant: people.tenant && { ...people.tenant, phone: hasNumber ? people.tenant.phone : null }
    }
  }
}
