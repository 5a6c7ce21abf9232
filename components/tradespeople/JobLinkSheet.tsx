import type { ReactElement } from 'react'

import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { MenuSheet } from '@/components/tickets/sheets/MenuSheet'
import type { TicketSheetProps } from '@/components/tickets/sheets/types'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useCan } from '@/hooks/tickets/useCan'
import { useSendJobLinks } from '@/hooks/tickets/useSendJobLinks'
import { useWithdrawJobLinkMutation } from '@/lib/api/jobs'

/** For a job whose link has been made. */
export function JobLinkSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const name = ticket.assigneeName ?? ''
  const canSend = useCan(ticket)('sendLink')
  const sendLinks = useSendJobLinks()
  const withdrawing = useDisclosure()
  const [withdraw] = useWithdrawJobLinkMutation()
  const afterwards = canSend ? ` The job stays with ${name}, and you can send a new link.` : ''
  return (
    <>
      <MenuSheet
        {...sheet}
        title={`${name}’s link`}
        items={[
          canSend && {
            icon: 'share-outline',
            title: 'Send it again',
            onPress: () => sendLinks(name, [ticket])
          },
          { icon: 'unlink', tone: 'danger', title: 'Withdraw the link', onPress: withdrawing.open }
        ]}
      />
      <ConfirmDialog
        {...withdrawing}
        danger
        needsNetwork
        title="Withdraw the link?"
        message={`It stops working at once, for anyone who has it.${afterwards}`}
        confirmLabel="Withdraw"
        onConfirm={() => withdraw({ id: ticket.id })}
      />
    </>
  )
}
