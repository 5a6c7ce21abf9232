import { store } from '@/lib/store'

import { draftSaved } from './draftsSlice'

export const readDraft = <Value>(key: string): Value | undefined =>
  store.getState().drafts[key] as Value | undefined

/** Keeps a JSON value on the device until it is discarded or its author signs out. */
export function saveDraft(key: string, value: unknown): void {
  if (store.getState().session.userId) store.dispatch(draftSaved({ key, value }))
}

export const discardDraft = (key: string): void => saveDraft(key, undefined)
