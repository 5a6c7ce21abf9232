import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { Gallery } from '@/components/listings/detail/Gallery'
import { Overview } from '@/components/listings/detail/Overview'
import { Particulars } from '@/components/listings/detail/Particulars'
import { MeetTheOwner, VisitOrBook } from '@/components/listings/detail/TenantActions'
import { ListingWarnings } from '@/components/listings/ListingWarnings'
import { ShareButton } from '@/components/sharing/ShareButton'
import { ListingVisits } from '@/components/visits/ListingVisits'
import { useMe } from '@/hooks/common/useMe'
import { useParams } from '@/hooks/common/useParams'
import { useRefreshOnFocus } from '@/hooks/listings/useRefreshOnFocus'
import { usePropertyQuery } from '@/lib/api/properties'
import { headingOf } from '@/lib/listings/wording'
import { openLink } from '@/lib/navigation'

export default function ListingScreen(): ReactElement {
  const me = useMe()
  const { id } = useParams<{ id: string }>()
  const query = usePropertyQuery({ id }, { refetchOnMountOrArgChange: true })
  useRefreshOnFocus(query)
  const isTenant = me.role === 'tenant'

  return (
    <QueryScreen
      title="Property"
      query={query}
      skeleton="photos"
      gone={{ message: 'The owner may have taken this listing down.' }}>
      {(listing) => {
        const isOwn = listing.ownerId === me.id
        const footer = isTenant ? (
          <VisitOrBook listing={listing} />
        ) : (
          isOwn && (
            <Button label="Edit listing" onPress={() => openLink(`/properties/${id}/edit`)} />
          )
        )
        return (
          <Screen
            title={headingOf(listing)}
            actions={<ShareButton propertyId={id} />}
            onRefresh={query.refetch}
            className="gap-0 p-0"
            footer={footer}
            offlineReason={isTenant ? 'Reconnect to visit or book.' : undefined}>
            <Gallery listing={listing} />
            <View className="gap-5 p-4">
              <Overview listing={listing} />
              {isTenant && <MeetTheOwner listing={listing} />}
              {isOwn && <ListingWarnings listing={listing} />}
              {isOwn && <ListingVisits propertyId={id} />}
              <Particulars listing={listing} />
            </View>
          </Screen>
        )
      }}
    </QueryScreen>
  )
}
