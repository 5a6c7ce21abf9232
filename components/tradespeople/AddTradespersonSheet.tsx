import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Sheet } from '@/components/common/Sheet'
import type { Showing } from '@/components/tickets/sheets/types'
import type { TicketCategory } from '@/contract/ticket-categories'
import { addTradesperson, type Tradesperson } from '@/contract/tradespeople'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useAddTradespersonMutation } from '@/lib/api/jobs'

import { TradespersonFields } from './TradespersonFields'

interface Props extends Showing {
  /** Chosen to begin with. */
  trade?: TicketCategory
  saveLabel: string
  onSaved: (person: Tradesperson) => unknown
}

export function AddTradespersonSheet({ trade, saveLabel, onSaved, ...sheet }: Props): ReactElement {
  const [add] = useAddTradespersonMutation()
  const form = useApiForm({
    schema: addTradesperson.body,
    defaultValues: { name: '', phone: '', trades: trade ? [trade] : [] },
    async onSubmit(details): Promise<void> {
      await onSaved(await add(details).unwrap())
      form.discard()
    }
  })
  return (
    <Sheet
      {...sheet}
      title="Add a tradesperson"
      subtitle="They get each job as a link, with no app or account."
      offlineReason="Reconnect to save a tradesperson."
      footer={<Button needsNetwork label={saveLabel} onPress={form.submit} />}>
      <TradespersonFields form={form} phoneHint="You send the link yourself, by WhatsApp or SMS." />
    </Sheet>
  )
}
