import type { ReactElement } from 'react'

import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import type { Ticket } from '@/contract/tickets/records'
import { roomLabel, ticketLink } from '@/contract/tickets/wording'
import { useMe } from '@/hooks/common/useMe'
import { openLink } from '@/lib/navigation'

const opener = (id: string) => (): void => openLink(ticketLink(id))

/** The group that a ticket follows, and the tickets before and after a "Not fixed". */
export function LinkedTickets({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { role } = useMe()
  const { parentId, parentTitle, followUpId, followUpOfId } = ticket
  if (!parentId && !followUpId && !followUpOfId) return null
  // The other attempt may have been someone else's task.
  const toAttempt = (id: string) => (role === 'staff' ? undefined : opener(id))
  return (
    <Rows>
      {!!parentId && (
        <Row
          icon="people"
          tone="info"
          title={parentTitle ?? 'A common-area repair'}
          detail="This ticket follows that repair"
          onPress={role === 'tenant' ? undefined : opener(parentId)}
        />
      )}
      {!!followUpOfId && (
        <Row
          icon="return-up-back"
          tone="accent"
          title="The first attempt"
          detail="That repair did not hold"
          onPress={toAttempt(followUpOfId)}
        />
      )}
      {!!followUpId && (
        <Row
          icon="return-down-forward"
          tone="accent"
          title="The follow-up ticket"
          detail="Opened because this was not fixed"
          onPress={toAttempt(followUpId)}
        />
      )}
    </Rows>
  )
}

export const GroupedReports = ({ ticket: { reports } }: { ticket: Ticket }): ReactElement | null =>
  reports?.length ? (
    <Section ruled title="Reported by" className="gap-1">
      <Rows>
        {reports.map(({ id, number, room, tenantName, description }) => (
          <Row
            key={id}
            title={room ? `${tenantName} · ${roomLabel(room)}` : tenantName}
            detail={`#${number} ${description}`}
            onPress={opener(id)}
          />
        ))}
      </Rows>
    </Section>
  ) : null
