import { account, type Caller } from '@/lib/api/call'
import { readRecordLink } from '@/lib/navigation'
import { store, type AppStore } from '@/lib/store'

/** A cache and drafts, with the credentials that they belong to. */
export interface Scope {
  store: AppStore
  caller: Caller
}

const accountScope: Scope = { store, caller: account }

let shown: { token: string; scope: Scope } | undefined

export const putInFront = (token: string, scope: Scope): void => void (shown = { token, scope })

/** The scope of the screens that are showing: a link's while one is open, or else the account's. */
export const inFront = (): Scope =>
  shown && shown.token === readRecordLink() ? shown.scope : accountScope
