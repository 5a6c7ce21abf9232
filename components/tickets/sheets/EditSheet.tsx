import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { FormChips, FormText } from '@/components/common/FormFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Sheet } from '@/components/common/Sheet'
import { ticketEdit } from '@/contract/tickets/inputs'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useEditTicketMutation } from '@/lib/api/tickets'

import { CATEGORY_OPTIONS } from '../looks'
import { RECONNECT, type TicketSheetProps } from './types'

const NAMES = { category: 'category', room: 'room' }

export function EditSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const { id, category, room } = ticket
  const draftKey = `ticket-edit:${id}`
  const [editTicket] = useEditTicketMutation()
  const form = useApiForm({
    schema: ticketEdit,
    defaultValues: { category, room: room ?? '' },
    editsRecord: true,
    visible: sheet.visible,
    draftKey,
    async onSubmit(_values, changes): Promise<void> {
      await editTicket({ id, ...changes }).unwrap()
      sheet.onClose()
    }
  })

  return (
    <Sheet
      {...sheet}
      title="Category and room"
      offlineReason={RECONNECT}
      footer={<Button needsNetwork label="Save" onPress={form.submit} />}>
      <RestoredDraft draftKeys={[draftKey]} names={NAMES} onDiscard={form.discard} />
      <FormChips form={form} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <FormText
        form={form}
        name="room"
        label="Room or spot (optional)"
        placeholder="e.g. 204 or Kitchen"
      />
    </Sheet>
  )
}
