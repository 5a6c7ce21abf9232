import type { ReactElement } from 'react'

import { answerOf, Waiting } from '@/components/common/QueryState'
import { Screen } from '@/components/common/Screen'
import { MINUTE } from '@/contract/time'
import { useRetryOnReconnect } from '@/hooks/common/useRetryOnReconnect'
import { useVisitWish } from '@/hooks/sharing/useVisitWish'
import { useSharedListingQuery } from '@/lib/api/sharing'

import { ListingAndTimes } from './ListingAndTimes'
import { VisitorDetails } from './VisitorDetails'
import { LINK_ENDED } from './wording'

// A stranger has no socket to hear of other people's visits.
const KEEP_FRESH = { pollingInterval: MINUTE, refetchOnMountOrArgChange: true }

interface Props {
  token: string
  onLeave: () => void
}

/** What a listing's link opens for someone with no finished account. */
export function SharedListing({ token, onLeave }: Props): ReactElement {
  const query = useSharedListingQuery({ token }, KEEP_FRESH)
  useRetryOnReconnect(query)
  const [wish, change] = useVisitWish(token)
  const shared = answerOf(query)

  if (!shared) {
    const action = { label: 'See other homes', variant: 'outline', onPress: onLeave } as const
    return (
      <Screen title="Property" onBack={onLeave}>
        <Waiting query={query} skeleton="photos" gone={{ ...LINK_ENDED, action }} />
      </Screen>
    )
  }
  const { listing, videoDays } = shared
  const isVideo = !!videoDays && !!wish?.isVideo
  const slots = isVideo ? { ...shared.slots, days: videoDays } : shared.slots
  const setVideo = videoDays && ((chosen: boolean) => change({ isVideo: chosen }))
  return wish?.start && slots.takesVisits ? (
    <VisitorDetails slots={slots} wish={wish} start={wish.start} onChange={change} />
  ) : (
    <ListingAndTimes
      {...{ listing, slots, token }}
      kind={{ isVideo, setVideo, days: slots.days }}
      onPick={(start) => change({ start, isVideo })}
      onLeave={onLeave}
    />
  )
}
