import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { LinkCard } from '@/components/common/LinkCard'
import { answerOf, QueryState } from '@/components/common/QueryState'
import { IconLine } from '@/components/common/Row'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { ListingStrip } from '@/components/listings/ListingStrip'
import type { Property } from '@/contract/properties'
import type { ListingLink } from '@/contract/sharing'
import { useParams } from '@/hooks/common/useParams'
import { usePropertyQuery } from '@/lib/api/properties'
import { useEndListingLinkMutation, useListingLinkQuery } from '@/lib/api/sharing'
import { shareGateSign, shareListingLink } from '@/lib/sharing/listing'
import { toast } from '@/lib/toast'

const TITLE = 'Share listing'

function CurrentLink({ id, url, signUrl }: ListingLink & { id: string }): ReactElement {
  const [end] = useEndListingLinkMutation()

  async function replace(): Promise<void> {
    await end({ id }).unwrap()
    toast.success('The old link has ended')
  }

  return (
    <LinkCard
      url={url}
      label="QR code of the listing’s link"
      endMessage={`${signUrl ? 'The link and its gate signs stop' : 'It stops'} working, and you get a new one. Visits stay as they are.`}
      onEnd={replace}>
      <IconLine
        icon="calendar-outline"
        text="Anyone can see the photos and rent, and pick a time to visit. No app is needed."
      />
      <IconLine
        icon="lock-closed-outline"
        text="The address and the exact pin show only after sign-in."
      />
    </LinkCard>
  )
}

function Loaded({ listing }: { listing: Property }): ReactElement {
  const query = useListingLinkQuery({ id: listing.id }, { refetchOnMountOrArgChange: true })
  const { url, signUrl } = answerOf(query) ?? {}
  return (
    <Screen
      title={TITLE}
      footer={
        !!url && (
          <ButtonRow>
            {!!signUrl && (
              <Button
                variant="outline"
                icon="print-outline"
                label="Gate sign"
                onPress={() => shareGateSign(listing, signUrl)}
              />
            )}
            <Button
              icon="share-outline"
              label="Share link"
              onPress={() => shareListingLink(listing, url)}
            />
          </ButtonRow>
        )
      }>
      <ListingStrip listing={listing} />
      {listing.status === 'draft' && (
        <Callout tone="warning" message="This listing is a draft, so its link shows nothing yet." />
      )}
      <QueryState query={query}>{(link) => <CurrentLink id={listing.id} {...link} />}</QueryState>
    </Screen>
  )
}

export default function ShareListingScreen(): ReactElement {
  return (
    <QueryScreen title={TITLE} query={usePropertyQuery({ id: useParams().id })}>
      {(listing) => <Loaded listing={listing} />}
    </QueryScreen>
  )
}
