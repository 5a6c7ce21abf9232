import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { BadgeProps } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Row, Rows } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import type { Ticket } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'
import { groupName, ticketLink } from '@/contract/tickets/wording'
import { useCan } from '@/hooks/tickets/useCan'
import { openLink } from '@/lib/navigation'
import { residentOf } from '@/lib/tickets/readers'

import type { TicketPartProps } from '../sheets/TicketSheets'
import { TicketFlags, verdictFlags } from '../TicketFlags'

const AWAITED: BadgeProps = { label: 'Waiting for them', icon: 'pause-circle', tone: 'warning' }

const opener = (id: string) => (): void => openLink(ticketLink(id))

/** The group that a ticket follows, and the tickets before and after a "Not fixed". */
export function LinkedTickets({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { side, parentId, parentTitle, followUpId, followUpOfId, followUpOfGroup: group } = ticket
  if (!parentId && !followUpId && !followUpOfId) return null
  // The other attempt may have been someone else's task.
  const toAttempt = (id: string) => (side === 'assignee' ? undefined : opener(id))
  return (
    <Rows>
      {!!parentId && (
        <Row
          icon="people"
          tone="info"
          title={parentTitle ?? 'A common-area repair'}
          detail="This ticket follows that repair"
          onPress={side === 'tenant' ? undefined : opener(parentId)}
        />
      )}
      {!!followUpOfId && (
        <Row
          icon="return-up-back"
          tone="accent"
          title={group ? groupName(group) : 'The first attempt'}
          detail={`That ${group ? 'common-area ' : ''}repair did not hold`}
          onPress={toAttempt(group && side === 'team' ? group.id : followUpOfId)}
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
        {reports.map((report) => {
          const flags = [
            ...(report.waitingOn === 'tenant' ? [AWAITED] : []),
            ...verdictFlags(report)
          ]
          return (
            <View key={report.id} className={flags.length ? 'pb-2.5' : undefined}>
              <Row
                title={residentOf(report)}
                detail={`#${report.number} ${report.description}`}
                onPress={opener(report.id)}
              />
              <TicketFlags flags={flags} />
            </View>
          )
        })}
      </Rows>
    </Section>
  ) : null

/** A group stays open when its reports go, since the fault may still be there. */
export function LostReports({ ticket, show }: TicketPartProps): ReactElement | null {
  const can = useCan(ticket)
  if (!ticket.hasLostReports || !isOpen(ticket.status)) return null
  return (
    <Callout
      tone="warning"
      title="No reports left"
      message="Every report in this group was cancelled or taken out. Check whether the fault is still there.">
      {can('cancel') && (
        <Button
          small
          needsNetwork
          variant="link"
          label="Cancel this ticket"
          onPress={() => show('cancel')}
          className="-my-2 -ml-2 self-start"
        />
      )}
    </Callout>
  )
}
