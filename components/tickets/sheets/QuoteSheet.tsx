import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { FormRupees, FormText } from '@/components/common/FormFields'
import { PhotoPicker } from '@/components/common/PhotoPicker'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Sheet } from '@/components/common/Sheet'
import { formatRupees } from '@/contract/money'
import { newQuote } from '@/contract/tickets/quotes'
import { MAX_TICKET_PHOTOS } from '@/contract/tickets/rules'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useMe } from '@/hooks/common/useMe'
import { usePhotoDraft } from '@/hooks/common/usePhotoDraft'
import { useSendQuoteMutation } from '@/lib/api/quotes'
import { photoDraftKey } from '@/lib/photos/photoDraft'
import { standingPrice } from '@/lib/tickets/standingPrice'
import { toast } from '@/lib/toast'

import type { TicketSheetProps } from './types'

const schema = newQuote.omit({ photos: true })

export function QuoteSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const { id, assigneeId, assigneeName } = ticket
  const isMine = useMe().id === assigneeId
  const [sendQuote] = useSendQuoteMutation()
  const draftKey = `ticket-quote:${id}`
  const photos = usePhotoDraft(draftKey, { max: MAX_TICKET_PHOTOS })
  const earlier = standingPrice(ticket)

  const form = useApiForm({
    schema,
    defaultValues: { note: '' },
    visible: sheet.visible,
    draftKey,
    async onSubmit(values): Promise<void> {
      const sent = await sendQuote({ id, ...values, photos: await photos.upload() }).unwrap()
      photos.clearSent()
      toast.success(sent.waitingQuoteId ? 'Quote sent' : 'Quote approved')
      sheet.onClose()
      form.discard()
    }
  })

  function discard(): void {
    form.discard()
    photos.clear()
  }

  return (
    <Sheet
      {...sheet}
      title={isMine ? 'Your quote' : `Quote from ${assigneeName}`}
      subtitle="The tenant never sees this"
      offlineReason="Reconnect to send this. What you write is kept."
      footer={
        <Button
          needsNetwork
          icon="paper-plane"
          label={isMine ? 'Send quote' : 'Save quote'}
          onPress={form.submit}
        />
      }>
      <RestoredDraft draftKeys={[draftKey, photoDraftKey(draftKey)]} onDiscard={discard} />
      <FormRupees
        form={form}
        name="amount"
        label="Total price"
        hint={
          earlier ? `For the whole job, in place of ${formatRupees(earlier)}` : 'Parts + labour'
        }
      />
      <FormText
        multiline
        form={form}
        name="note"
        label="Note (optional)"
        inputClassName="min-h-16"
      />
      <PhotoPicker draft={photos} label="Photos" />
    </Sheet>
  )
}
