import type { ReactElement } from 'react'

import { Avatar } from '@/components/common/Avatar'
import { Badge } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { Row } from '@/components/common/Row'
import { CATEGORY_ICONS, CATEGORY_TONES } from '@/components/tickets/looks'
import { formatRupees } from '@/contract/money'
import { payableLink, type Payable, type PayableJob, type WorkPayment } from '@/contract/payables'
import type { UnsettledShare } from '@/contract/tickets/shares'
import { ticketLink, ticketName } from '@/contract/tickets/wording'
import { openLink } from '@/lib/navigation'
import { balanceLabel, dateOf } from '@/lib/payables/wording'

import { Amount } from './Amount'

export const PayableRow = ({ assigneeId, name, due }: Payable): ReactElement => (
  <Row
    leading={<Avatar name={name} />}
    title={name}
    detail={due > 0 ? null : balanceLabel(due)}
    aside={due > 0 && <Amount paise={due} />}
    onPress={() => openLink(payableLink(assigneeId))}
  />
)

function jobState({ earned, due }: PayableJob): string {
  if (!due) return 'Paid'
  return due < earned ? `${formatRupees(due)} left` : 'Unpaid'
}

export const JobRow = ({ job }: { job: PayableJob }): ReactElement => (
  <>
    <Row
      icon={CATEGORY_ICONS[job.category]}
      tone={CATEGORY_TONES[job.category]}
      title={ticketName(job)}
      detail={`${dateOf(job.completedAt)} · ${job.propertyTitle}`}
      aside={
        <Amount paise={job.earned} state={jobState(job)} tone={job.due ? 'warning' : 'success'} />
      }
      onPress={() => openLink(ticketLink(job.id))}
    />
    {job.aboveQuote > 0 && (
      <Badge
        tone="warning"
        icon="alert-circle"
        label={`${formatRupees(job.aboveQuote)} not approved`}
        className="mb-2.5"
      />
    )}
  </>
)

export function PaymentRow({
  payment: { amount, reference, paidAt, undoneAt },
  onUndo
}: {
  payment: WorkPayment
  onUndo?: () => void
}): ReactElement {
  const paid = formatRupees(amount)
  return (
    <Row
      icon={undoneAt ? 'arrow-undo-outline' : 'checkmark'}
      tone={undoneAt ? 'neutral' : 'success'}
      title={undoneAt ? `${paid}, undone` : paid}
      detail={[dateOf(paidAt), reference].filter(Boolean).join(' · ')}
      trailing={
        onUndo &&
        !undoneAt && (
          <Button
            small
            needsNetwork
            variant="link"
            label="Undo"
            spokenLabel={`Undo the payment of ${paid}`}
            onPress={onUndo}
          />
        )
      }
    />
  )
}

export const ShareRow = ({ share }: { share: UnsettledShare }): ReactElement => (
  <Row
    leading={<Avatar name={share.tenantName ?? ''} />}
    title={share.tenantName ?? 'A resident'}
    detail={`${ticketName(share)} · ${share.propertyTitle}`}
    aside={<Amount paise={share.amount} />}
    onPress={() => openLink(ticketLink(share.id))}
  />
)
