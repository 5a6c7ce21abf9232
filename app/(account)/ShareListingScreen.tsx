import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Card } from '@/components/common/Card'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { QrCode } from '@/components/common/QrCode'
import { answerOf, QueryState } from '@/components/common/QueryState'
import { IconLine } from '@/components/common/Row'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { ListingStrip } from '@/components/listings/ListingStrip'
import type { Property } from '@/contract/properties'
import type { ListingLink } from '@/contract/sharing'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useParams } from '@/hooks/common/useParams'
import { usePropertyQuery } from '@/lib/api/properties'
import { useEndListingLinkMutation, useListingLinkQuery } from '@/lib/api/sharing'
import { shareGateSign, shareListingLink } from '@/lib/sharing/listing'
import { toast } from '@/lib/toast'

const TITLE = 'Share listing'

function CurrentLink({ id, url, signUrl }: ListingLink & { id: string }): ReactElement {
  const [end] = useEndListingLinkMutation()
  const ending = useDisclosure()

  async function replace(): Promise<void> {
    await end({ id }).unwrap()
    toast.success('The old link has ended')
  }

  return (
    <>
      <Card className="items-center gap-0 pt-1">
        <QrCode text={url} label="QR code of the listing’s link" />
        <Text selectable variant="detail" className="max-w-full text-center">
          {url}
        </Text>
      </Card>
      <IconLine
        icon="calendar-outline"
        text="Anyone can see the photos and rent, and pick a time to visit. No app is needed."
      />
      <IconLine
        icon="lock-closed-outline"
        text="The address and the exact pin show only after sign-in."
      />
      <Button small needsNetwork variant="dangerLink" label="End this link" onPress={ending.open} />
      <ConfirmDialog
        {...ending}
        danger
        needsNetwork
        title="End this link?"
        message={`${signUrl ? 'The link and its gate signs stop' : 'It stops'} working, and you get a new one. Visits stay as they are.`}
        confirmLabel="End link"
        onConfirm={replace}
      />
    </>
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
