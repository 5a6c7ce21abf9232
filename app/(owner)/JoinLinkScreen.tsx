import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { EmptyState } from '@/components/common/EmptyState'
import { LinkCard } from '@/components/common/LinkCard'
import { IconLine } from '@/components/common/Row'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { JoinRequestsNote } from '@/components/joining/JoinRequestsNote'
import type { JoinLink } from '@/contract/joining'
import { useParams } from '@/hooks/common/useParams'
import {
  useEndJoinLinkMutation,
  useJoinLinkQuery,
  useMakeJoinLinkMutation
} from '@/lib/api/joining'
import { shareJoinLink, sharePoster, type BuildingLink } from '@/lib/joining/sharing'

const TITLE = 'Building link'

const ShareButtons = (link: BuildingLink): ReactElement => (
  <ButtonRow>
    <Button
      variant="outline"
      icon="print-outline"
      label="Poster"
      onPress={() => sharePoster(link)}
    />
    <Button icon="share-outline" label="Share link" onPress={() => shareJoinLink(link)} />
  </ButtonRow>
)

function CurrentLink({ id, url }: { id: string; url: string }): ReactElement {
  const [end] = useEndJoinLinkMutation()
  return (
    <LinkCard
      url={url}
      label="QR code of the building’s link"
      endMessage="The link and its posters stop working. Residents and waiting requests stay, and you can make a new link."
      onEnd={() => end({ id })}>
      <IconLine
        icon="checkmark-circle-outline"
        text="Residents on your list confirm their phone, and are in."
      />
      <IconLine
        icon="person-add-outline"
        text="Anyone else asks to join, and you approve or decline."
      />
      <IconLine icon="lock-closed-outline" text="The link shows no one who lives here." />
    </LinkCard>
  )
}

function Loaded({ id, propertyTitle, url, isDraft }: JoinLink & { id: string }): ReactElement {
  const [make] = useMakeJoinLinkMutation()
  return (
    <Screen
      title={TITLE}
      subtitle={propertyTitle}
      offlineReason={url ? undefined : 'Reconnect to make the link.'}
      footer={
        url ? (
          <ShareButtons propertyTitle={propertyTitle} url={url} />
        ) : (
          <Button
            needsNetwork
            disabled={isDraft}
            label="Make the link"
            onPress={() => make({ id })}
          />
        )
      }>
      {isDraft && (
        <Callout
          tone="warning"
          message="This listing is a draft, so no one can join. It must be available or unavailable first."
        />
      )}
      <JoinRequestsNote propertyId={id} />
      {url ? (
        <CurrentLink id={id} url={url} />
      ) : (
        <EmptyState
          icon="qr-code-outline"
          title="One link for everyone"
          message="Post it in the building’s group, or put up its QR poster. Residents on your list join with their phone, and anyone else asks you first."
        />
      )}
    </Screen>
  )
}

export default function JoinLinkScreen(): ReactElement {
  const { id } = useParams()
  return (
    <QueryScreen title={TITLE} query={useJoinLinkQuery({ id })}>
      {(link) => <Loaded id={id} {...link} />}
    </QueryScreen>
  )
}
