import { z } from 'zod'

import { user } from './accounts'
import { endpoint, recordLinkKinds } from './endpoint'

/** A link's token is its kind's letter and 128 bits. The links in texts have taken n, t and v. */
export const linkKinds = {
  building: { letter: 'b', path: '/join' },
  job: { letter: 'j', path: '/job' },
  visit: { letter: 'g', path: '/visit' },
  listing: { letter: 'h', path: '/home' }
} as const
export type LinkKind = keyof typeof linkKinds

export const isLinkToken = (text: string): boolean => /^[a-z][\w-]{22}$/.test(text)

/** A token that is cut short or mistyped is "Not found", like one that has ended. */
export const tokenParams = z.object({ token: z.string().max(100) })

/** The screen of the app that a link's token opens. */
export const pathOfToken = (kind: LinkKind, token: string): string =>
  `${linkKinds[kind].path}/${token}`

/** The token in a path that `pathOfToken` made. */
export function tokenInPath(kind: LinkKind, path: string): string | null {
  const start = pathOfToken(kind, '')
  return (path.startsWith(start) && /^[\w-]+/.exec(path.slice(start.length))?.[0]) || null
}

/** The token in the path of a job's or a visit's link, which the app shows as its guest. */
export const recordTokenInPath = (path: string): string | null =>
  tokenInPath('job', path) ?? tokenInPath('visit', path)

/** Where a listing is for those who are signed in. They copy these addresses too. */
export const listingPaths = ['/properties/:id', '/properties/:id/listing']

/** What opens a listing to a stranger: the token in its link's path, or the id in its own. */
export const listingTokenInPath = (path: string): string | null =>
  tokenInPath('listing', path) ??
  /^\/properties\/([\da-f-]{36})(?:\/listing)?(?:\?|$)/.exec(path)?.[1] ??
  null

export const openRecordLink = endpoint({
  method: 'POST',
  path: '/links/open',
  summary:
    'Trade the `t` of a job’s, visit’s or listing’s link for 15 minutes of access to that record',
  access: 'public',
  body: tokenParams,
  response: z.object({
    accessToken: z.string(),
    kind: z.enum(recordLinkKinds),
    /** The id of the ticket, visit or listing. */
    subjectId: z.string(),
    isReadOnly: z.boolean(),
    /** Whom the link acts as. */
    user
  })
})
