import { useEffect, type ReactElement } from 'react'

import { answerOf, Waiting } from '@/components/common/QueryState'
import { Screen } from '@/components/common/Screen'
import { id } from '@/contract/fields'
import { pathOfToken } from '@/contract/links'
import { MINUTE } from '@/contract/time'
import { useRetryOnReconnect } from '@/hooks/common/useRetryOnReconnect'
import { useVisitWish } from '@/hooks/sharing/useVisitWish'
import { useSharedListingQuery } from '@/lib/api/sharing'
import { openLink, putOffWaitingLink } from '@/lib/navigation'

import { ListingAndTimes } from './ListingAndTimes'
import { VisitorDetails } from './VisitorDetails'
import { LINK_ENDED } from './wording'

// A stranger has no socket to hear of other people's visits.
const KEEP_FRESH = { pollingInterval: MINUTE, refetchOnMountOrArgChange: true }

const NOT_LISTED = {
  icon: 'home-outline',
  title: 'This home is not listed',
  message: 'It may have been let. If it is yours, or you live there, sign in to see it.',
  action: { label: 'Sign in', variant: 'outline', onPress: putOffWaitingLink }
} as const

interface Props {
  /** A link's token, or the listing's id. */
  token: string
  onLeave: () => void
}

/** What a listing's link or address opens for someone with no finished account. */
export function SharedListing({ token, onLeave }: Props): ReactElement {
  const query = useSharedListingQuery({ token }, KEEP_FRESH)
  useRetryOnReconnect(query)
  const [wish, change] = useVisitWish(token)
  const shared = answerOf(query)
  const hasTime = !!wish?.start
  useEffect(() => {
    // After sign-in it is the link's screen that sends the request, whichever address they came by.
    if (hasTime) openLink(pathOfToken('listing', token))
  }, [hasTime, token])

  if (!shared) {
    const action = { label: 'See other homes', variant: 'outline', onPress: onLeave } as const
    const gone = id.safeParse(token).success ? NOT_LISTED : { ...LINK_ENDED, action }
    return (
      <Screen title="Property" onBack={onLeave}>
        <Waiting query={query} skeleton="photos" gone={gone} />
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
