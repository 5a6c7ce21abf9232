import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Sheet } from '@/components/common/Sheet'
import { InviteeFields } from '@/components/staff/InviteeFields'
import { formatPhone } from '@/contract/contacts'
import { visitor, type Visit } from '@/contract/visits'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useCorrectVisitorMutation } from '@/lib/api/visitors'

/** A caller's name and number are typed while on the phone, and often wrongly. */
export function EditVisitor({ visit: { id, counterpart } }: { visit: Visit }): ReactElement {
  const [correct] = useCorrectVisitorMutation()
  const sheet = useDisclosure()
  const form = useApiForm({
    schema: visitor,
    defaultValues: { name: counterpart.name, phone: formatPhone(counterpart.phone ?? '') },
    editsRecord: true,
    visible: sheet.visible,
    async onSubmit(values): Promise<void> {
      await correct({ id, ...values }).unwrap()
      sheet.onClose()
    }
  })
  return (
    <>
      <Button
        small
        needsNetwork
        variant="soft"
        label="Edit"
        spokenLabel="Edit the visitor’s name or number"
        onPress={sheet.open}
      />
      <Sheet
        {...sheet}
        title="Visitor"
        offlineReason="Reconnect to save."
        footer={<Button needsNetwork label="Save" onPress={form.submit} />}>
        <InviteeFields form={form} phoneHint="A new number ends the link that was sent." />
      </Sheet>
    </>
  )
}
