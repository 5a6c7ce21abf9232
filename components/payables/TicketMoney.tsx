import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/common/Badge'
import { Button, ButtonRow } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Row, Rows } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { TicketPartProps } from '@/components/tickets/sheets/TicketSheets'
import { formatRupees } from '@/contract/money'
import { payableLink } from '@/contract/payables'
import type { Ticket } from '@/contract/tickets/records'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useMe } from '@/hooks/common/useMe'
import { useCan } from '@/hooks/tickets/useCan'
import { usePayableJobsInfiniteQuery, useSettleResidentShareMutation } from '@/lib/api/payables'
import { openLink } from '@/lib/navigation'
import { balanceLabel, dateOf } from '@/lib/payables/wording'

import { ShareSheet } from './ShareSheet'

type Share = NonNullable<Ticket['residentShare']>

function PayRow({ ticket, assigneeId }: { ticket: Ticket; assigneeId: string }): ReactElement {
  const latest = usePayableJobsInfiniteQuery({ assigneeId }).data?.pages[0]?.items ?? []
  const job = latest.find(({ id }) => id === ticket.id)
  // The oldest are paid first, so a job before these is paid once any of these is, even in part.
  const isPaid = job ? !job.due : latest.some(({ due, earned }) => due < earned)
  return (
    <Row
      icon={isPaid ? 'checkmark' : 'wallet-outline'}
      tone={isPaid ? 'success' : 'warning'}
      title={`${isPaid ? 'Paid to' : 'Pay'} ${ticket.assigneeName}`}
      detail={job?.due ? balanceLabel(job.due) : null}
      onPress={() => openLink(payableLink(assigneeId))}
    />
  )
}

function ShareCard({
  ticket,
  share: { amount, reason, chargedAt, settledAt },
  actions
}: {
  ticket: Ticket
  share: Share
  actions: ReactElement | false
}): ReactElement {
  const isTenant = ticket.side === 'tenant'
  return (
    <Card actions={actions}>
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View accessible>
          <Text variant="detail">
            {isTenant ? 'Your share of this repair' : 'The resident’s share'}
          </Text>
          <Text variant="title">{formatRupees(amount)}</Text>
        </View>
        {settledAt ? (
          <Badge tone="success" icon="checkmark-circle" label={`Settled ${dateOf(settledAt)}`} />
        ) : (
          <Badge tone="warning" icon="time-outline" label={`Due since ${dateOf(chargedAt)}`} />
        )}
      </View>
      <Text selectable>{reason}</Text>
      {isTenant && !settledAt && (
        <Text variant="detail">Settle it with the owner. No money moves through the app.</Text>
      )}
    </Card>
  )
}

function OwnersMoney({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { id, assigneeId, parentId, residentShare: share } = ticket
  const { partsCost = 0, labourCost = 0, earned } = ticket
  const sheet = useDisclosure()
  const [settle] = useSettleResidentShareMutation()
  const hasCost = partsCost + labourCost > 0
  const owedTo = !!earned && assigneeId
  const offersShare = useCan(ticket)('chargeResident') && !share && (hasCost || !!parentId)
  if (!owedTo && !offersShare && !share) return null

  const small = { small: true, needsNetwork: true }
  const mark = (settled: boolean) => () => settle({ id, settled })
  return (
    <>
      {(owedTo || offersShare) && (
        <Rows>
          {owedTo && <PayRow ticket={ticket} assigneeId={owedTo} />}
          {offersShare && (
            <Row icon="receipt-outline" title="Charge the resident a share" onPress={sheet.open} />
          )}
        </Rows>
      )}
      {share && (
        <ShareCard
          {...{ ticket, share }}
          actions={
            share.settledAt ? (
              <Button {...small} variant="soft" label="Mark unsettled" onPress={mark(false)} />
            ) : (
              <ButtonRow>
                <Button {...small} variant="outline" label="Change" onPress={sheet.open} />
                <Button {...small} label="Mark settled" onPress={mark(true)} />
              </ButtonRow>
            )
          }
        />
      )}
      <ShareSheet ticket={ticket} {...sheet} />
    </>
  )
}

/** Who is to be paid for a completed repair, and any part of it that is the resident's. */
export function TicketMoney({ ticket, show }: TicketPartProps): ReactElement | null {
  const isOwner = useMe().role === 'owner'
  const { status, side, residentShare: share } = ticket
  if (status !== 'completed') return null
  if (isOwner) return <OwnersMoney ticket={ticket} />
  if (!share) return null
  const comment = (
    <Button small variant="soft" label="Comment on this" onPress={() => show('note')} />
  )
  return <ShareCard {...{ ticket, share }} actions={side === 'tenant' && comment} />
}
