import { ticketLink } from '@/contract/tickets/wording'
import { visitPath } from '@/contract/visits'

import type { Subject } from './notice'

const SCREENS = [
  { type: 'ticket', letter: 't', pathOf: ticketLink },
  { type: 'visit', letter: 'v', pathOf: visitPath }
]

/**
 * A link short enough for a text, with all that varies after the `?`, as DLT requires. It holds a
 * record's id and grants nothing. Without a subject it opens the list of notifications.
 */
export function shortLink(origin: string, subject?: Pick<Subject, 'type' | 'id'>): string {
  const screen = SCREENS.find(({ type }) => type === subject?.type)
  if (!subject || !screen) return `${origin}/l?t=n`
  const id = Buffer.from(subject.id.replaceAll('-', ''), 'hex').toString('base64url')
  return `${origin}/l?t=${screen.letter}${id}`
}

/** The path in the app that a short link's `t` stands for. */
export function pathOfShortLink(token: string): string {
  const screen = SCREENS.find(({ letter }) => token.startsWith(letter))
  if (!screen || !/^[\w-]{23}$/.test(token)) return '/notifications'
  const hex = Buffer.from(token.slice(1), 'base64url').toString('hex')
  return screen.pathOf(hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'))
}
