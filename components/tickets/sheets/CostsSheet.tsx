import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Sheet } from '@/components/common/Sheet'
import { costs } from '@/contract/tickets/inputs'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useSetTicketCostsMutation } from '@/lib/api/tickets'

import { CostFields, costsOf, typedCosts } from '../CostFields'
import { PaidDirectlyField } from '../PaidDirectlyField'
import { RECONNECT, type TicketSheetProps } from './types'

const FIELD_NAMES = { partsCost: 'parts', labourCost: 'labour', paidDirectly: 'who paid' }

const schema = typedCosts.extend({ paidDirectly: costs.shape.paidDirectly })

export function CostsSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const { id, partsCost, labourCost, paidDirectly } = ticket
  const [setCosts] = useSetTicketCostsMutation()
  const draftKey = `ticket-costs:${id}`
  const form = useApiForm({
    schema,
    defaultValues: { partsCost: partsCost || null, labourCost: labourCost || null, paidDirectly },
    editsRecord: true,
    visible: sheet.visible,
    draftKey,
    async onSubmit(_values, changes): Promise<void> {
      await setCosts({ id, ...costsOf(changes), paidDirectly: changes.paidDirectly }).unwrap()
      sheet.onClose()
    }
  })

  return (
    <Sheet
      {...sheet}
      title="Costs"
      subtitle="The tenant never sees these"
      offlineReason={RECONNECT}
      footer={<Button needsNetwork label="Save" onPress={form.submit} />}>
      <RestoredDraft draftKeys={[draftKey]} names={FIELD_NAMES} onDiscard={form.discard} />
      <CostFields form={form} />
      {ticket.assigneeId !== ticket.ownerId && (
        <PaidDirectlyField form={form} owedTo={ticket.assigneeName} />
      )}
    </Sheet>
  )
}
