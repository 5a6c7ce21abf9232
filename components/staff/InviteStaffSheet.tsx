import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { FormChips } from '@/components/common/FormFields'
import { Sheet } from '@/components/common/Sheet'
import { CATEGORY_OPTIONS } from '@/components/tickets/looks'
import { inviteStaff } from '@/contract/invitations'
import { useApiForm } from '@/hooks/common/useApiForm'
import type { Disclosure } from '@/hooks/common/useDisclosure'
import { useInviteStaffMutation } from '@/lib/api/invitations'

import { announceInvited } from './invitationMessage'
import { InviteeFields } from './InviteeFields'
import { useReplaceQuestion } from './useReplaceQuestion'

export function InviteStaffSheet({ visible, onClose }: Omit<Disclosure, 'open'>): ReactElement {
  const [invite] = useInviteStaffMutation()
  const replacing = useReplaceQuestion()
  const form = useApiForm({
    schema: inviteStaff.body,
    defaultValues: { name: '', phone: '', trades: [] },
    async onSubmit(invitee): Promise<void> {
      announceInvited(await replacing.send((replace) => invite({ ...invitee, replace }).unwrap()))
      onClose()
      form.discard()
    }
  })

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Invite staff"
      subtitle="They see only the tickets that you give them. Once they join, you can make them a manager."
      offlineReason="Reconnect to send this invitation."
      footer={<Button needsNetwork label="Send invitation" onPress={form.submit} />}>
      <InviteeFields form={form} />
      <FormChips multiple form={form} name="trades" label="Trades" options={CATEGORY_OPTIONS} />
      {replacing.dialog}
    </Sheet>
  )
}
