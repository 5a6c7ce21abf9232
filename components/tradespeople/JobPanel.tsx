import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/common/Badge'
import { Button, ButtonRow } from '@/components/common/Button'
import { CallButton } from '@/components/common/CallButton'
import { Card } from '@/components/common/Card'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { SwitchRow } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { jobFlagOf } from '@/components/tickets/looks'
import type { TicketPartProps } from '@/components/tickets/sheets/TicketSheets'
import type { Showing } from '@/components/tickets/sheets/types'
import type { Ticket } from '@/contract/tickets/records'
import { isOpen, LINK_READABLE_DAYS } from '@/contract/tickets/rules'
import { useOnline } from '@/hooks/common/useOnline'
import { useCan } from '@/hooks/tickets/useCan'
import { useSendJobLinks } from '@/hooks/tickets/useSendJobLinks'
import { useShareResidentNumberMutation, useWithdrawJobLinkMutation } from '@/lib/api/jobs'
import { announceFailure } from '@/lib/failures'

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
      detail="On this job’s link, until it is done"
      value={!!ticket.sharesResidentNumber}
      disabled={!online || isLoading}
      onChange={set}
    />
  )
}

function OpenJob({
  ticket,
  show,
  onRecord
}: TicketPartProps & { onRecord: () => void }): ReactElement {
  const can = useCan(ticket)
  const sendLinks = useSendJobLinks()
  const { jobState, hasJobLink, people } = ticket
  const name = ticket.assigneeName ?? ''
  const flag = jobFlagOf(ticket)
  const isTurnedDown = jobState === 'turned_down'
  return (
    <>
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
          The link shows the reports’ photos, but not their words or rooms. Add a note for anything else.
        </Text>
      )}
      <ButtonRow>
        <Button small needsNetwork variant="soft" label="Record a step" onPress={onRecord} />
        {isTurnedDown ? (
          <Button small needsNetwork label="Reassign" onPress={() => show('assign')} />
        ) : (
          <Button
            small
            needsNetwork
            variant={hasJobLink ? 'soft' : 'primary'}
            icon="share-outline"
            label={hasJobLink ? 'Send again' : 'Send link'}
            onPress={() => sendLinks(name, [ticket])}
          />
        )}
      </ButtonRow>
    </>
  )
}

/** For the team: where an outside tradesperson stands with this job, and its link. */
export function JobPanel({ ticket, show }: TicketPartProps): ReactElement | null {
  const { id, jobState, hasJobLink, assigneeName } = ticket
  const [shown, setShown] = useState<'steps' | 'withdrawal'>()
  const [withdraw] = useWithdrawJobLinkMutation()
  const showing = (name: typeof shown): Showing => ({
    visible: shown === name,
    onClose: () => setShown(undefined)
  })
  const isUnderWay = isOpen(ticket.status)
  if (ticket.side !== 'team' || !jobState || !(isUnderWay || hasJobLink)) return null

  return (
    <View>
      <Card className="pb-2">
        {isUnderWay ? (
          <OpenJob ticket={ticket} show={show} onRecord={() => setShown('steps')} />
        ) : (
          <Text variant="detail">
            {assigneeName} can read this job for {LINK_READABLE_DAYS} days after completing it.
          </Text>
        )}
        {hasJobLink ? (
          <Button
            small
            needsNetwork
            variant="dangerLink"
            label="Withdraw the link"
            onPress={() => setShown('withdrawal')}
          />
        ) : (
          <View />
        )}
      </Card>
      <RecordStepSheet ticket={ticket} {...showing('steps')} />
      <ConfirmDialog
        {...showing('withdrawal')}
        danger
        needsNetwork
        title="Withdraw the link?"
        message={`It stops working at once, for anyone who has it.${isUnderWay ? ` The job stays with ${assigneeName}, and you can send a new link.` : ''}`}
        confirmLabel="Withdraw"
        onConfirm={() => withdraw({ id })}
      />
    </View>
  )
}
