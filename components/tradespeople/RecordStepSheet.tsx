import type { ReactElement } from 'react'

import { openCompletion } from '@/components/tickets/NextStepButton'
import { MenuSheet, type MenuItem } from '@/components/tickets/sheets/MenuSheet'
import { RepairTimeSheet } from '@/components/tickets/sheets/RepairTimeSheet'
import type { TicketSheetProps } from '@/components/tickets/sheets/types'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useCan } from '@/hooks/tickets/useCan'
import { useAcceptJobMutation, useSayOnMyWayMutation, useTurnDownJobMutation } from '@/lib/api/jobs'
import { useChangeTicketStatusMutation } from '@/lib/api/tickets'

interface Props extends TicketSheetProps {
  onQuote: () => void
}

/** For what a tradesperson says on the phone and never taps. */
export function RecordStepSheet({ ticket, onQuote, ...sheet }: Props): ReactElement {
  const { id } = ticket
  const can = useCan(ticket)
  const timing = useDisclosure()
  const [accept] = useAcceptJobMutation()
  const [turnDown] = useTurnDownJobMutation()
  const [sayOnMyWay] = useSayOnMyWayMutation()
  const [changeStatus] = useChangeTicketStatusMutation()
  const items: (MenuItem | false)[] = [
    can('accept') && {
      icon: 'thumbs-up-outline',
      title: 'Accepted',
      onPress: () => accept({ id })
    },
    { icon: 'calendar-outline', title: 'Gave a time', onPress: timing.open },
    !ticket.onMyWayAt && {
      icon: 'bicycle-outline',
      title: 'On the way',
      onPress: () => sayOnMyWay({ id })
    },
    can('quote') && { icon: 'pricetag-outline', title: 'Gave a quote', onPress: onQuote },
    can('start') && {
      icon: 'play-outline',
      title: 'Started',
      onPress: () => changeStatus({ id, status: 'in_progress' })
    },
    can('complete') && {
      icon: 'checkmark-circle-outline',
      title: 'Completed',
      onPress: () => openCompletion(id)
    },
    can('turnDown') && {
      icon: 'hand-left-outline',
      tone: 'danger',
      title: 'Turned it down',
      onPress: () => turnDown({ id })
    }
  ]
  return (
    <>
      <MenuSheet {...sheet} title={`Record for ${ticket.assigneeName}`} items={items} />
      <RepairTimeSheet forWorker ticket={ticket} {...timing} />
    </>
  )
}
