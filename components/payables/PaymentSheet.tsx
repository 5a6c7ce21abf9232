import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { FormRupees, FormText } from '@/components/common/FormFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Sheet } from '@/components/common/Sheet'
import type { Showing } from '@/components/tickets/sheets/types'
import { formatRupees } from '@/contract/money'
import { newWorkPayment, type Payable } from '@/contract/payables'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useRecordWorkPaymentMutation } from '@/lib/api/payables'
import { toast } from '@/lib/toast'

export function PaymentSheet({ payable, ...sheet }: Showing & { payable: Payable }): ReactElement {
  const { assigneeId, name, due } = payable
  const [record] = useRecordWorkPaymentMutation()
  const draftKey = `work-payment:${assigneeId}`
  const form = useApiForm({
    schema: newWorkPayment,
    defaultValues: { amount: Math.max(due, 0), reference: '' },
    visible: sheet.visible,
    draftKey,
    async onSubmit(values): Promise<void> {
      await record({ assigneeId, ...values }).unwrap()
      toast.success(`${formatRupees(values.amount)} recorded`)
      sheet.onClose()
      form.discard()
    }
  })

  return (
    <Sheet
      {...sheet}
      title={`Paid to ${name}`}
      subtitle="Pay as you always do, then record it here"
      offlineReason="Reconnect to record this."
      footer={
        // A second tap, as the sheet slides away, must not pay the rest.
        <Button needsNetwork label="Record" disabled={!sheet.visible} onPress={form.submit} />
      }>
      <RestoredDraft draftKeys={[draftKey]} onDiscard={form.discard} />
      <FormRupees
        form={form}
        name="amount"
        label="Amount"
        hint={`${formatRupees(Math.max(due, 0))} is due. A part goes to the oldest job first.`}
      />
      <FormText
        form={form}
        name="reference"
        label="Reference (optional)"
        placeholder="e.g. Cash, or the UPI number"
      />
    </Sheet>
  )
}
