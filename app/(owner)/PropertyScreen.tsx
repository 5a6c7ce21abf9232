import type { ReactElement } from 'react'

import { PropertyNotices } from '@/components/building-notices/PropertyNotices'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { Touchable } from '@/components/common/Touchable'
import { ListingBadges } from '@/components/listings/ListingBadges'
import { ListingStrip } from '@/components/listings/ListingStrip'
import { ListingWarnings } from '@/components/listings/ListingWarnings'
import { Counts } from '@/components/listings/property/Counts'
import { PropertyActions } from '@/components/listings/property/PropertyActions'
import { OpenTickets, Residents, UpcomingVisits } from '@/components/listings/property/sections'
import { ShareButton } from '@/components/sharing/ShareButton'
import { useMe } from '@/hooks/common/useMe'
import { useParams } from '@/hooks/common/useParams'
import { useOwnProperty } from '@/hooks/listings/useOwnProperty'
import { everythingChanged } from '@/lib/api/base'
import { headingOf, spokenSummary } from '@/lib/listings/wording'
import { openLink } from '@/lib/navigation'
import { store } from '@/lib/store'

import ListingScreen from '../(account)/ListingScreen'

/** An owner's page for one property. Someone else's opens as its listing. */
export default function PropertyScreen(): ReactElement {
  const me = useMe()
  const { id } = useParams<{ id: string }>()
  const query = useOwnProperty(id)

  function refresh(): unknown {
    store.dispatch(everythingChanged())
    return query.refetch()
  }

  return (
    <QueryScreen title="Property" query={query}>
      {(listing) =>
        listing.ownerId === me.id ? (
          <Screen
            title={headingOf(listing)}
            actions={<ShareButton propertyId={id} />}
            onRefresh={refresh}
            className="gap-3"
            footer={<PropertyActions listing={listing} />}>
            <Touchable
              aria-label={`View listing: ${spokenSummary(listing)}`}
              onPress={() => openLink(`/properties/${id}/listing`)}
              className="gap-3 pb-1">
              <ListingStrip listing={listing} />
              <ListingBadges listing={listing} />
            </Touchable>
            <ListingWarnings listing={listing} />
            <Counts propertyId={id} />
            <Residents listing={listing} />
            <OpenTickets listing={listing} />
            <PropertyNotices propertyId={id} />
            <UpcomingVisits listing={listing} />
          </Screen>
        ) : (
          <ListingScreen />
        )
      }
    </QueryScreen>
  )
}
