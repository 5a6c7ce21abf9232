import { CATEGORY_LABELS, type TicketCategory } from '@/contract/ticket-categories'
import { formatDayAndTime } from '@/contract/time'

import { fill } from '../gateways/sms/template'

/**
 * Every text but the sign-in code. Operators register these word for word, so a changed one stops
 * being delivered until they register it again.
 */
const SENTENCES = {
  emergency: 'EMERGENCY at {place}. {category} ticket {number}.',
  emergency_reports: 'EMERGENCY at {place}, reported {count} times.',
  emergency_unanswered: 'EMERGENCY at {place} is still unanswered. Reports: {count}.',
  visit_requested: 'A visit is requested for {time}. Please confirm or decline.',
  visit_confirmed: 'Your visit on {time} is confirmed.',
  visit_declined: 'Your visit request for {time} was declined.',
  visit_moved: 'Your visit has been moved to {time}.',
  visit_proposed: 'A new time is proposed for your visit on {time}.',
  visit_cancelled: 'The visit on {time} is cancelled.',
  visit_handed_over: 'You no longer need to show the visit on {time}.',
  visit_still_coming: 'Are you still coming on {time}? Please answer.',
  visit_time_freed: 'The visit time that you asked for, {time}, is free again.',
  visit_reminder: 'Reminder: you have a visit on {time}.',
  ticket_new: '{category} ticket {number} has been reported.',
  ticket_assigned: '{category} ticket {number} has been assigned.',
  ticket_quote: '{category} ticket {number} has a quote to approve.',
  ticket_unanswered: 'Nobody has taken {category} ticket {number} yet.',
  repair_time: 'The repair for {category} ticket {number} is on {time}.',
  ticket_completed: '{category} ticket {number} has been completed.',
  several: 'You have {count} updates on visits or repairs.'
}

export type TextKind = keyof typeof SENTENCES
export const textKinds = Object.keys(SENTENCES) as [TextKind, ...TextKind[]]

export const templateOf = (kind: TextKind): string => `{brand}: ${SENTENCES[kind]} {link}`

export interface TextFacts {
  kind: TextKind
  link: string
  at?: Date | null
  ticketCategory?: TicketCategory | null
  ticketNumber?: number | null
  count?: number | null
  propertyTitle?: string | null
}

export const MAX_PLACE_LENGTH = 24
export const MAX_COUNT = 999

/** One character outside the SMS alphabet would cut a text's room from 160 to 70. */
export function placeName(title: string): string {
  const plain = title
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^A-Za-z\d]+/g, ' ')
    .trim()
  const wholeWords = new RegExp(`^.{1,${MAX_PLACE_LENGTH}}(?= |$)`).exec(plain)?.[0]
  const name = wholeWords ?? plain.slice(0, MAX_PLACE_LENGTH)
  return /[a-z]{3}/i.test(name) ? name : 'your property'
}

export const variablesOf = (facts: TextFacts): Record<string, string> => ({
  link: facts.link,
  time: facts.at ? formatDayAndTime(facts.at) : '',
  category: facts.ticketCategory ? CATEGORY_LABELS[facts.ticketCategory] : '',
  number: String(facts.ticketNumber ?? ''),
  count: String(Math.min(facts.count ?? 1, MAX_COUNT)),
  place: facts.propertyTitle ? placeName(facts.propertyTitle) : ''
})

export const smsText = (brand: string, facts: TextFacts): string =>
  fill(templateOf(facts.kind), { brand, ...variablesOf(facts) })

export function emailOf(brand: string, facts: TextFacts): { subject: string; text: string } {
  const sentence = fill(SENTENCES[facts.kind], variablesOf(facts))
  const why = facts.kind.startsWith('emergency')
    ? 'An emergency is always sent to those who can act on it.'
    : 'To change how these reach you, open Profile, then Notification settings.'
  return { subject: `${brand}: ${sentence}`, text: `${sentence}\n\n${facts.link}\n\n${why}` }
}

export const SMS_LENGTH = 160

/** The length of the longest text that an installation can send. */
export function longestText(brand: string, link: string): number {
  const longest = {
    link,
    at: new Date('2027-12-29T10:30+05:30'),
    ticketCategory: 'electrical',
    ticketNumber: 9_999_999,
    count: MAX_COUNT,
    propertyTitle: 'x'.repeat(MAX_PLACE_LENGTH)
  } as const
  return Math.max(...textKinds.map((kind) => smsText(brand, { kind, ...longest }).length))
}
