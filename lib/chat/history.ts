import sortBy from 'lodash/sortBy'
import uniqBy from 'lodash/uniqBy'

import type { Message } from '@/contract/chat'

/** A message on this device. Its photo's urls run out some minutes after `receivedAt`. */
export type HeldMessage = Message & { receivedAt: number }

type Numbered = Pick<Message, 'position'>

/** Oldest first. Where both have a position, the incoming message is the truer. */
export const merged = <M extends Numbered>(held: M[], incoming: M[]): M[] =>
  sortBy(uniqBy([...incoming, ...held], 'position'), 'position')

export const hasGap = (messages: Numbered[]): boolean =>
  messages.length > 0 &&
  (messages.at(-1)?.position ?? 0) - (messages[0]?.position ?? 0) >= messages.length

/**
 * Adds the newest page, and lets go of older messages that do not join up with it. Scrolling back
 * reads those again, so catching up takes one request however much was missed.
 */
export function caughtUp<M extends Numbered>(held: M[], newestPage: M[]): M[] {
  const all = merged(held, newestPage)
  let start = Math.max(
    0,
    all.findIndex((each) => newestPage.includes(each))
  )
  while (start > 0 && !hasGap(all.slice(start - 1, start + 1))) start--
  return all.slice(start)
}

/** Adds a page from further back, unless a catch-up has since let go of what it joined. */
export function extended<M extends Numbered>(held: M[], olderPage: M[]): M[] {
  const oldestHeld = held[0]?.position ?? 0
  const joins = olderPage.some(({ position }) => position >= oldestHeld - 1)
  return joins ? merged(held, olderPage) : held
}
