import uniqBy from 'lodash/uniqBy'
import type { ReactElement } from 'react'

import { Avatar } from '@/components/common/Avatar'
import { IconButton } from '@/components/common/IconButton'
import { Row, Rows } from '@/components/common/Row'
import type { Ticket, TicketContact } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'
import { useMe } from '@/hooks/common/useMe'
import { callPhone, openDirections } from '@/lib/device/otherApps'
import { entryLabel, formatHours } from '@/lib/tickets/phrases'

function Contact({
  person: { name, phone },
  part
}: {
  person: TicketContact
  part: string
}): ReactElement {
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name || 'Deleted account'}
      detail={part}
      trailing={
        !!phone && (
          <IconButton
            variant="soft"
            icon="call"
            label={`Call ${name}`}
            onPress={() => callPhone(phone)}
          />
        )
      }
    />
  )
}

/** The address, how to get in and whom to call. A tenant sees their entry rules and the worker. */
export function GettingThere({ ticket }: { ticket: Ticket }): ReactElement | null {
  const me = useMe()
  const { place, people, worker, entryPermission, entryHours } = ticket
  const hasJobCard = ticket.side === 'team' && !!ticket.jobState && isOpen(ticket.status)
  const contacts = uniqBy(
    [
      { part: 'Tenant', person: people?.tenant },
      { part: 'Doing the repair', person: !hasJobCard && (people?.assignee ?? worker) },
      ...(people?.managers ?? []).map((person) => ({ part: 'Manager', person })),
      { part: 'Owner', person: people?.owner }
    ],
    'person.id'
  )
  const showsEntry = entryPermission && isOpen(ticket.status)
  if (!people && !worker && !showsEntry) return null
  return (
    <Rows>
      {people && (
        <Row
          icon="location-outline"
          title={ticket.propertyTitle}
          detail={place.address}
          trailing={
            <IconButton
              variant="soft"
              icon="navigate"
              label="Directions"
              onPress={() => openDirections(place)}
            />
          }
        />
      )}
      {showsEntry && (
        <Row
          icon="key-outline"
          title={entryLabel(ticket)}
          detail={entryHours ? `Preferred hours: ${formatHours(entryHours)}` : 'At any hour'}
        />
      )}
      {contacts.map(
        ({ part, person }) =>
          person && person.id !== me.id && <Contact key={person.id} person={person} part={part} />
      )}
    </Rows>
  )
}
