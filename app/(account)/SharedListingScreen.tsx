import { useEffect, useState, type ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'
import { SendWish } from '@/components/sharing/SendWish'
import { LINK_ENDED } from '@/components/sharing/wording'
import type { SharedListing } from '@/contract/sharing'
import { useMe } from '@/hooks/common/useMe'
import { useParams } from '@/hooks/common/useParams'
import { usePosition } from '@/hooks/common/usePosition'
import { forgetWish, useVisitWish } from '@/hooks/sharing/useVisitWish'
import { useSharedListingQuery } from '@/lib/api/sharing'
import { goBack, replaceLink } from '@/lib/navigation'
import { saveDraft } from '@/lib/offline/drafts'
import { sourceDraftKey } from '@/lib/sharing/source'

const TITLE = 'Property'

function Opened({ token, shared }: { token: string; shared: SharedListing }): ReactElement {
  const { role } = useMe()
  const position = usePosition()
  const [wish] = useState(useVisitWish(token)[0])
  const { source, listing } = shared
  const start = wish?.start
  const isTenant = role === 'tenant'
  const opensListing = !start && position !== 'staff'

  useEffect(() => {
    if (isTenant) saveDraft(sourceDraftKey(listing.id), source)
    if (!isTenant || !start) forgetWish()
    if (opensListing) replaceLink(`/properties/${listing.id}`)
  }, [isTenant, start, opensListing, listing.id, source])

  if (isTenant && wish && start) return <SendWish {...{ shared, wish, start }} />
  return (
    <Screen title={TITLE}>
      {opensListing ? (
        <Skeleton shape="photos" />
      ) : (
        <EmptyState
          icon="person-circle-outline"
          title="Visits are for tenants"
          message={`This is ${role === 'owner' ? 'an owner’s' : 'a staff'} account. To visit ${listing.title}, sign out and open the link again with another number.`}
          action={{ label: 'Close', variant: 'outline', onPress: goBack }}
        />
      )}
    </Screen>
  )
}

/** What a listing's link opens for someone who is signed in, or has just become so. */
export default function SharedListingScreen(): ReactElement {
  const { token } = useParams<{ token: string }>()
  return (
    <QueryScreen
      title={TITLE}
      query={useSharedListingQuery({ token })}
      skeleton="photos"
      gone={LINK_ENDED}>
      {(shared) => <Opened token={token} shared={shared} />}
    </QueryScreen>
  )
}
