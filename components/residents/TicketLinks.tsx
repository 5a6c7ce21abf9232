import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import type { Resident } from '@/contract/residents'
import { roomLabel } from '@/contract/tickets/wording'
import { openLink } from '@/lib/navigation'
import { logTicketLink, residentTicketsLink, roomTicketsLink } from '@/lib/tickets/links'

export const TicketLinks = ({
  resident: { id, propertyId, room, status }
}: {
  resident: Resident
}): ReactElement => (
  <Section
    ruled
    title="Tickets"
    className="gap-1 pt-4"
    action={
      status === 'active' && (
        <Button
          small
          variant="link"
          label="New ticket"
          onPress={() => openLink(logTicketLink(id))}
          className="-my-2.5"
        />
      )
    }>
    <Rows>
      <Row
        icon="construct-outline"
        title="Their tickets"
        onPress={() => openLink(residentTicketsLink(id))}
      />
      {!!room && (
        <Row
          icon="time-outline"
          title={`All tickets for ${roomLabel(room)}`}
          onPress={() => openLink(roomTicketsLink(propertyId, room))}
        />
      )}
    </Rows>
  </Section>
)
