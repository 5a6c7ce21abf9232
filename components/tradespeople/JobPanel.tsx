import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/common/Badge'
import { Button, ButtonRow, type ButtonProps } from '@/components/common/Button'
import { CallButton } from '@/components/common/CallButton'
import { Card } from '@/components/common/Card'
import { Row, SwitchRow } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { jobFlagOf } from '@/components/tickets/looks'
import type { TicketPartProps } from '@/components/tickets/sheets/TicketSheets'
import type { Ticket } from '@/contract/tickets/records'
import { isOpen, LINK_READABLE_DAYS } from '@/contract/tickets/rules'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useOnline } from '@/hooks/common/useOnline'
import { useCan } from '@/hooks/tickets/useCan'
import { useSendJobLinks } from '@/hooks/tickets/useSendJobLinks'
import { useShareResidentNumberMutation } from '@/lib/api/jobs'
import { announceFailure } from '@/lib/failures'

import { JobLinkSheet } from './JobLinkSheet'
import { RecordStepSheet } from './RecordStepSheet'

function NumberSwitch({ ticket }: { ticket: Ticket }): ReactElement {
  const online = useOnline()
  const [share, { isLoading }] = useShareResidentNumberMutation()
  function set(sharesResidentNumber: boolean): void {
    share({ id: ticket.id, sharesResidentNumber })
      .unwrap()
      .catch((error) => announceFailure(error, () => set(sharesResidentNumber)))
  }
  return (
    <SwitchRow
      label="Show the tenant’s number"
      detail={
        ticket.entryPermission === 'call_first'
          ? 'They asked for a call before anyone comes'
          : 'On this job’s link, until it is done'
      }
      value={!!ticket.sharesResidentNumber}
      disabled={!online || isLoading}
      onChange={set}
    />
  )
}

interface JobCardProps {
  ticket: Ticket
  onRecord: () => void
  onLink: () => void
}

function JobCard({ ticket, onRecord, onLink }: JobCardProps): ReactElement {
  const can = useCan(ticket)
  const sendLinks = useSendJobLinks()
  const { jobState, hasJobLink, people } = ticket
  const name = ticket.assigneeName ?? ''
  const flag = jobFlagOf(ticket)
  const isTurnedDown = jobState === 'turned_down'

  function linkButton(): ButtonProps {
    if (hasJobLink) return { variant: 'soft', icon: 'link', label: 'Job link', onPress: onLink }
    return { icon: 'share-outline', label: 'Send link', onPress: () => sendLinks(name, [ticket]) }
  }

  return (
    <Card className="p-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={44} />
        <View className="flex-1 gap-1">
          <Text variant="strong">{name}</Text>
          {flag && <Badge {...flag} />}
        </View>
        {!!people?.assignee?.phone && <CallButton name={name} phone={people.assignee.phone} />}
      </View>
      {can('shareNumber') && !isTurnedDown && !!people?.tenant?.phone && (
        <NumberSwitch ticket={ticket} />
      )}
      {ticket.reportCount > 0 && (
        <Text variant="detail">
          The link shows the reports’ photos, but not their words or rooms. Add a note for anything
          else.
        </Text>
      )}
      <ButtonRow>
        <Button small needsNetwork variant="soft" label="Record a step" onPress={onRecord} />
        {(hasJobLink || !isTurnedDown) && <Button small needsNetwork {...linkButton()} />}
      </ButtonRow>
    </Card>
  )
}

/** For the team: where an outside tradesperson stands with this job, and its link. */
export function JobPanel({ ticket, show }: TicketPartProps): ReactElement | null {
  const steps = useDisclosure()
  const link = useDisclosure()
  const isUnderWay = isOpen(ticket.status)
  if (ticket.side !== 'team' || !ticket.jobState || !(isUnderWay || ticket.hasJobLink)) return null

  return (
    <View>
      {isUnderWay ? (
        <JobCard ticket={ticket} onRecord={steps.open} onLink={link.open} />
      ) : (
        <Row
          icon="link"
          title="Job link"
          detail={`Read-only for ${LINK_READABLE_DAYS} days after the job`}
          onPress={link.open}
        />
      )}
      <RecordStepSheet ticket={ticket} onQuote={() => show('quote')} {...steps} />
      <JobLinkSheet ticket={ticket} {...link} />
    </View>
  )
}
