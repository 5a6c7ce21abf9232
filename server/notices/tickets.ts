import { z } from 'zod'

import { ticketCategory } from '@/contract/ticket-categories'
import { eventDetails } from '@/contract/tickets/records'
import { eventKinds, ticketStatuses, urgencies } from '@/contract/tickets/terms'
import { headlineOf, placeLabel, ticketLink, ticketName } from '@/contract/tickets/wording'

import type { Alert } from './alerts'
import { noticeKind, storedTime, type InAppWords } from './notice'

const EXCERPT = 140

export function excerpt(words: string): string {
  const letters = [...words.replace(/\s+/g, ' ')]
  return letters.slice(0, EXCERPT).join('') + (letters.length > EXCERPT ? '…' : '')
}

export const ticket = z.object({ category: ticketCategory, number: z.number() })

/** For someone who has not seen the ticket, or has many: where it is and what is wrong. */
export const briefing = z.object({
  ticket,
  propertyTitle: z.string(),
  room: z.string().nullable(),
  fault: z.string()
})
export type Briefing = z.output<typeof briefing>

export const briefingWords = (lead: string, values: Briefing, id: string): InAppWords => ({
  title: `${lead}: ${ticketName(values.ticket)}`,
  body: excerpt(`${placeLabel(values.propertyTitle, values.room)}: ${values.fault}`),
  link: ticketLink(id)
})

const briefingKind = (lead: string) =>
  noticeKind({
    category: 'tickets',
    values: briefing,
    inApp: (values, id) => briefingWords(lead, values, id)
  })

const step = z.object({
  ticket,
  kind: z.enum(eventKinds),
  toStatus: z.enum(ticketStatuses),
  actorName: z.string().nullable(),
  assigneeName: z.string().nullable(),
  details: eventDetails,
  hasNote: z.boolean(),
  /** The step's note, or else the fault. */
  words: z.string()
})

function alertOfStep(values: z.output<typeof step>): Alert | null {
  const { ticket, kind, toStatus, assigneeName, details } = values
  if (assigneeName && (kind === 'status' || kind === 'reassigned'))
    return { kind: 'ticket_assigned', ticket }
  if (details.repairAt) return { kind: 'repair_time', ticket, at: new Date(details.repairAt) }
  return kind === 'status' && toStatus === 'completed' ? { kind: 'ticket_completed', ticket } : null
}

export const ticketNotices = {
  'ticket.submitted': noticeKind({
    category: 'tickets',
    values: briefing.extend({
      urgency: z.enum(urgencies),
      isRepeat: z.boolean(),
      isMeToo: z.boolean()
    }),
    inApp(values, id) {
      const leads = [
        values.isMeToo && 'One more report',
        values.urgency === 'emergency' && 'Emergency',
        values.isRepeat && 'Repeat fault'
      ]
      return briefingWords(leads.find(Boolean) || 'New ticket', values, id)
    },
    // An emergency has texts of its own.
    alert: ({ ticket, urgency, isMeToo }) =>
      isMeToo || urgency === 'emergency' ? null : { kind: 'ticket_new', ticket }
  }),

  'ticket.not_fixed': noticeKind({
    category: 'tickets',
    values: briefing.extend({ urgency: z.enum(urgencies), complaint: z.string().nullable() }),
    inApp({ complaint, fault, ...values }, id) {
      const quoted = complaint ? `“${complaint}” · ${fault}` : fault
      return briefingWords('Not fixed', { ...values, fault: quoted }, id)
    },
    alert: ({ ticket, urgency }) =>
      urgency === 'emergency' ? null : { kind: 'ticket_new', ticket }
  }),

  /** To the new assignee. */
  'ticket.assigned': noticeKind({
    category: 'tickets',
    values: briefing.extend({
      urgency: z.enum(urgencies),
      byRule: z.boolean(),
      /** Any repair time, or for an emergency one so near that its text passes the quiet hours. */
      neededBy: storedTime.nullable()
    }),
    inApp: (values, id) =>
      briefingWords(values.urgency === 'emergency' ? 'Emergency task' : 'New task', values, id),
    // An emergency's automatic assignee is texted along with its team.
    alert: ({ ticket, urgency, byRule, neededBy }) =>
      byRule && urgency === 'emergency' ? null : { kind: 'ticket_assigned', ticket, at: neededBy }
  }),

  'ticket.unassigned': noticeKind({
    category: 'tickets',
    values: z.object({ ticket }),
    inApp: (values, id) => ({
      title: `${ticketName(values.ticket)} is no longer yours`,
      body: 'It has gone to someone else. There is nothing more for you to do.',
      link: ticketLink(id)
    })
  }),

  /** Any entry of the timeline. */
  'ticket.step': noticeKind({
    category: 'tickets',
    values: step,
    inApp(values, id) {
      const { kind, toStatus, hasNote, actorName } = values
      const headline =
        kind === 'note' ? `${hasNote ? 'Note' : 'Photos'} from ${actorName}` : headlineOf(values)
      return {
        kind: `ticket.${kind === 'status' ? toStatus : kind}`,
        title: `${ticketName(values.ticket)}: ${headline}`,
        body: excerpt(values.words),
        link: ticketLink(id)
      }
    },
    alert: alertOfStep
  }),

  /** To the resident, when the team logs it or when they join. */
  'ticket.logged': briefingKind('Logged for you'),
  'ticket.overdue': briefingKind('Overdue'),
  'ticket.reports_lost': briefingKind('No reports left'),
  'ticket.emergency': briefingKind('Now an emergency')
}
