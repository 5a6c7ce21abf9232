import type { ReactElement } from 'react'
import { View } from 'react-native'

import { PhotoStrip } from '@/components/common/PhotoStrip'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { Ticket } from '@/contract/tickets/records'
import { placeLabel } from '@/contract/tickets/wording'
import { useViewer } from '@/hooks/tickets/useViewer'
import { useNow } from '@/hooks/common/useNow'

import { flagsOf, TicketFlags } from '../TicketFlags'

/** Longer words than this read better as a paragraph than as a heading. */
const HEADLINE_LENGTH = 110

export function FaultSummary({ ticket }: { ticket: Ticket }): ReactElement {
  const { title, description, photos } = ticket
  const headline = title ?? description
  // The hold-up has a fuller line of its own, beneath the progress.
  const flags = flagsOf({ ...ticket, waitingOn: null }, useViewer().role, useNow())
  return (
    <View className="gap-3">
      <TicketFlags flags={flags} />
      <View className="gap-1.5">
        <Text selectable variant={headline.length > HEADLINE_LENGTH ? 'body' : 'title'}>
          {headline}
        </Text>
        {headline !== description && <Text selectable>{description}</Text>}
        <IconLine icon="location-outline" text={placeLabel(ticket.propertyTitle, ticket.room)} />
      </View>
      <PhotoStrip
        photos={photos.filter(({ stage }) => stage === 'fault')}
        label="Photo of the fault"
        size={112}
      />
    </View>
  )
}
