import { createContext, useContext } from 'react'

import type { OpenedLink } from '@/lib/links/session'

export type ShownLink = Pick<OpenedLink, 'kind' | 'subjectId'> & {
  token: string
  /** Someone who works for the link's owner is signed in behind it, and may only be checking it. */
  isSeenByTeam: boolean
}

export const LinkContext = createContext<ShownLink | null>(null)

/** The link that this screen was opened by, or null on the account's own screens. */
export const useLink = (): ShownLink | null => useContext(LinkContext)

/** True on a link's first screen in a stranger's browser, where nothing lies behind. */
export const NothingBehindContext = createContext(false)
