import { isBlank } from '@/contract/typed'
import { useDraft } from '@/hooks/common/useDraft'
import { photoDraftKey } from '@/lib/photos/photoDraft'

export const noteDraftKey = (ticketId: string): string => `ticket-note:${ticketId}`

/** Whether words or photos for this ticket are waiting on the device. */
export function useHasUnsentNote(ticketId: string): boolean {
  const [words] = useDraft(noteDraftKey(ticketId), '')
  const [photos] = useDraft<unknown[]>(photoDraftKey(noteDraftKey(ticketId)), [])
  return !isBlank(words) || photos.length > 0
}
