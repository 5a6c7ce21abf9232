import { visitReviewPath } from '@/contract/visits'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useUpdatePropertyMutation } from '@/lib/api/properties'
import { toast } from '@/lib/toast'
import { hasVisitsToReview } from '@/lib/visits/review'

export const WHAT_PAUSING_DOES =
  'It stops new visits and bookings, and declines waiting requests. You decide on confirmed visits.'

/** Marks a listing unavailable, and goes on to its confirmed visits if it has any. */
export function usePauseListing(id: string): () => Promise<void> {
  const [update] = useUpdatePropertyMutation()
  const { openLink } = useScreenLinks()
  return async () => {
    await update({ id, status: 'unavailable' }).unwrap()
    toast.success('Listing paused', { body: 'Edit it and choose Available to reopen it.' })
    if (await hasVisitsToReview(id)) openLink(visitReviewPath(id))
  }
}
