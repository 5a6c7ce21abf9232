import { getVisitReview } from '@/contract/visits'
import { call } from '@/lib/api/call'

/** The listing's own screen shows them too, so a failure to ask loses nothing. */
export const hasVisitsToReview = (propertyId: string): Promise<boolean> =>
  call(getVisitReview, { id: propertyId }).then(
    ({ visits }) => visits.length > 0,
    () => false
  )
