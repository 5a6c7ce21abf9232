import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Sheet } from '@/components/common/Sheet'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useSetTicketCostsMutation } from '@/lib/api/tickets'

import { CostFields, costsOf, typedCosts } from '../CostFields'
import { RECONNECT, type TicketSheetProps } from './types'

const FIELD_NAMES = { partsCost: 'parts', labourCost: 'labour' }

export function CostsSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const { id, partsCost, labourCost } = ticket
  const [setCosts] = useSetTicketCostsMutation()
  const draftKey = `ticket-costs:${id}`
  const form = useApiForm({
    schema: typedCosts,
    defaultValues: { partsCost: partsCost || null, labourCost: labourCost || null },
    editsRecord: true,
    visible: sheet.visible,
    draftKey,
    async onSubmit(_values, changes): Promise<void> {
      await setCosts({ id, ...costsOf(changes) }).unwrap()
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
    </Sheet>
  )
}
