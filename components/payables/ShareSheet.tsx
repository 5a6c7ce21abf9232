import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { FormRupees, FormText } from '@/components/common/FormFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Sheet } from '@/components/common/Sheet'
import { RECONNECT, type TicketSheetProps } from '@/components/tickets/sheets/types'
import { formatRupees } from '@/contract/money'
import { newShare } from '@/contract/tickets/shares'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useRemoveResidentShareMutation, useSetResidentShareMutation } from '@/lib/api/payables'

const FIELD_NAMES = { amount: 'the amount', reason: 'the reason' }

export function ShareSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const { id, tenantId, tenantName, parentId, residentShare: share } = ticket
  const [setShare] = useSetResidentShareMutation()
  const [removeShare] = useRemoveResidentShareMutation()
  const cost = (ticket.partsCost ?? 0) + (ticket.labourCost ?? 0)
  const draftKey = `resident-share:${id}`
  const form = useApiForm({
    schema: newShare,
    defaultValues: { amount: share?.amount, reason: share?.reason ?? '' },
    editsRecord: !!share,
    visible: sheet.visible,
    draftKey,
    async onSubmit(values): Promise<void> {
      await setShare({ id, ...values }).unwrap()
      sheet.onClose()
    }
  })

  async function remove(): Promise<void> {
    await removeShare({ id }).unwrap()
    sheet.onClose()
    form.discard()
  }

  return (
    <Sheet
      {...sheet}
      title="The resident’s share"
      subtitle={
        tenantId
          ? `${tenantName} sees this amount and your reason, never the full cost`
          : `${tenantName} has not joined, so tell them yourself`
      }
      offlineReason={RECONNECT}
      footer={
        <ButtonRow>
          {share && <Button needsNetwork variant="outline" label="Remove" onPress={remove} />}
          <Button needsNetwork label="Save" onPress={form.submit} />
        </ButtonRow>
      }>
      <RestoredDraft draftKeys={[draftKey]} names={share && FIELD_NAMES} onDiscard={form.discard} />
      <FormRupees
        form={form}
        name="amount"
        label="Amount"
        hint={parentId ? 'Part of the group’s cost.' : `The repair cost ${formatRupees(cost)}.`}
      />
      <FormText
        multiline
        form={form}
        name="reason"
        label="Reason"
        placeholder="e.g. The drain was blocked with cloth"
        inputClassName="min-h-20"
      />
    </Sheet>
  )
}
