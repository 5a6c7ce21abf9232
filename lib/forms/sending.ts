import { discardDraft } from '@/lib/offline/drafts'
import { createSignal } from '@/lib/signal'

// An answer can come long after its form was closed, opened again, and perhaps filled in anew.

/** The form that last changed or sent each draft. */
const holders = new Map<string, object>()

export const draftAccepted = createSignal<{ draftKey: string; sender: object }>()

export const holdDraft = (draftKey: string, form: object): void => void holders.set(draftKey, form)

/** Forgets a draft that the server has accepted, unless another form has written over it since. */
export function acceptDraft(draftKey: string, sender: object): void {
  if (holders.get(draftKey) !== sender) return
  holders.delete(draftKey)
  discardDraft(draftKey)
  draftAccepted.emit({ draftKey, sender })
}
