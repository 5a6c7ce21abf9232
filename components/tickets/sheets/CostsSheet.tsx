import { useEffect, type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Sheet } from '@/components/common/Sheet'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useSetTicketCostsMutation } from '@/lib/api/tickets'

import { CostFields, costsOf, typedCosts } from '../CostFields'
import { RECONNECT, type TicketSheetProps } from './types'

export function CostsSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const { id, partsCost, labourCost } = ticket
  const [setCosts] = useSetTicketCostsMutation()
  const form = useApiForm({
    schema: typedCosts,
    defaultValues: { partsCost: null, labourCost: null },
    async onSubmit(values): Promise<void> {
      await setCosts({ id, ...costsOf(values) }).unwrap()
      sheet.onClose()
    }
  })
  const { reset } = form
  useEffect(
    () => reset({ partsCost: partsCost || null, labourCost: labourCost || null }),
    [reset, partsCost, labourCost]
  )

  return (
    <Sheet
      {...sheet}
      title="Costs"
      subtitle="The tenant never sees these"
      offlineReason={RECONNECT}
      footer={<Button needsNetwork label="Save" onPress={form.submit} />}>
      <CostFields form={form} />
    </Sheet>
  )
}
