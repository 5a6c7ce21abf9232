import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Callout } from '@/components/common/Callout'
import { PhotoStrip } from '@/components/common/PhotoStrip'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { Ticket } from '@/contract/tickets/records'
import { placeLabel } from '@/contract/tickets/wording'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { complaintOf } from '@/lib/tickets/phrases'

import { flagsOf, TicketFlags } from '../TicketFlags'

/** Longer words than this read better as a paragraph than as a heading. */
const HEADLINE_LENGTH = 110

export function FaultSummary({ ticket }: { ticket: Ticket }): ReactElement {
  const { title, description, photos, fromReports, reports = [] } = ticket
  const complaint = complaintOf(ticket)
  const headline = title ?? description
  // These have fuller lines of their own further down.
  const untold = {
    waitingOn: null,
    hasLostReports: false,
    followUpOfGroup: null,
    jobState: undefined
  }
  // A group is not fixed while any of its residents says so.
  const followUpId =
    ticket.followUpId ?? reports.find((each) => each.followUpId)?.followUpId ?? null
  const flags = flagsOf({ ...ticket, ...untold, followUpId }, useMe().role, useNow())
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
      {!!complaint && (
        <Callout tone="accent" icon="thumbs-down" title="Not fixed last time" message={complaint} />
      )}
      <PhotoStrip
        photos={[...photos, ...(fromReports?.photos ?? [])].filter(
          ({ stage }) => stage === 'fault'
        )}
        label="Photo of the fault"
        size={112}
      />
    </View>
  )
}
