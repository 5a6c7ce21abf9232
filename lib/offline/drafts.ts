import { inFront } from '@/lib/links/front'
import type { AppStore } from '@/lib/store'

import { draftSaved } from './draftsSlice'

// Drafts belong to the screens in front, which may be a link's. Work that goes on behind them names
// the account's store.

export const readDraft = <Value>(
  key: string,
  store: AppStore = inFront().store
): Value | undefined => store.getState().drafts[key] as Value | undefined

/** Keeps a JSON value on the device until it is discarded or its author signs out. */
export function saveDraft(key: string, value: unknown, store: AppStore = inFront().store): void {
  if (store.getState().session.userId) store.dispatch(draftSaved({ key, value }))
}

export const discardDraft = (key: string): void => saveDraft(key, undefined)
