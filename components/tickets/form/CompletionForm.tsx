import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { FormText } from '@/components/common/FormFields'
import { PhotoPicker } from '@/components/common/PhotoPicker'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Screen } from '@/components/common/Screen'
import { completion } from '@/contract/tickets/inputs'
import type { Ticket } from '@/contract/tickets/records'
import { MAX_TICKET_PHOTOS, whyNot } from '@/contract/tickets/rules'
import { ticketName } from '@/contract/tickets/wording'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { usePhotoDraft } from '@/hooks/common/usePhotoDraft'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useChangeTicketStatusMutation, useFixTicketMyselfMutation } from '@/lib/api/tickets'
import { photoDraftKey } from '@/lib/photos/photoDraft'
import { whoReads } from '@/lib/tickets/readers'
import { standingPrice } from '@/lib/tickets/standingPrice'
import { toast } from '@/lib/toast'

import { costsOf, typedCosts } from '../CostFields'
import { PaidDirectlyField } from '../PaidDirectlyField'
import { Bill } from './Bill'

const schema = typedCosts.extend(completion.pick({ note: true, paidDirectly: true }).shape)

interface Props {
  ticket: Ticket
  /** Someone of the team takes the ticket and walks it through its statuses. */
  byMyself: boolean
}

export function CompletionForm({ ticket, byMyself }: Props): ReactElement {
  const { id, number, approvedAmount } = ticket
  const { goBack } = useScreenLinks()
  const draftKey = `ticket-completion:${id}`
  const photoKey = (stage: string): string => `${draftKey}:${stage}`
  const before = usePhotoDraft(photoKey('before'), { max: MAX_TICKET_PHOTOS })
  const after = usePhotoDraft(photoKey('after'), { max: MAX_TICKET_PHOTOS })
  const bill = usePhotoDraft(photoKey('bill'), { max: MAX_TICKET_PHOTOS })
  const drafts = [before, after, bill]
  const [changeStatus] = useChangeTicketStatusMutation()
  const [fixMyself] = useFixTicketMyselfMutation()
  const refusal = whyNot(byMyself ? 'fixMyself' : 'complete', ticket.side, ticket, useNow())

  const me = useMe()
  const workerId = byMyself ? me.id : ticket.assigneeId
  const asksWhoPaid = ticket.side === 'team' && workerId !== ticket.ownerId

  const quoted = (!byMyself && standingPrice(ticket)) || null

  const form = useApiForm({
    schema,
    // Someone who has given a price should not be owed nothing for leaving the bill alone.
    defaultValues: {
      note: '',
      partsCost: null,
      labourCost: quoted,
      paidDirectly: asksWhoPaid ? 'nothing' : undefined
    },
    draftKey,
    async onSubmit(values): Promise<void> {
      const [beforePhotos, photos, billPhotos] = await Promise.all(
        drafts.map((each) => each.upload())
      )
      const { note, paidDirectly } = values
      const done = { id, note, paidDirectly, ...costsOf(values), beforePhotos, photos, billPhotos }
      await (byMyself ? fixMyself(done) : changeStatus({ ...done, status: 'completed' })).unwrap()
      drafts.forEach((each) => each.clearSent())
      toast.success(`#${number} completed`)
      goBack()
    }
  })

  function discard(): void {
    form.discard()
    drafts.forEach((each) => each.clear())
  }

  return (
    <Screen
      title={byMyself ? 'I fixed it myself' : 'Complete the job'}
      subtitle={ticketName(ticket)}
      offlineReason="Reconnect to complete this. What you add is kept."
      footer={
        <Button
          needsNetwork
          icon="checkmark-circle"
          label="Mark completed"
          disabled={!!refusal}
          onPress={form.submit}
        />
      }>
      <RestoredDraft
        draftKeys={[draftKey, ...['before', 'after', 'bill'].map(photoKey).map(photoDraftKey)]}
        onDiscard={discard}
      />
      {!!refusal && !form.formState.isSubmitting && !form.formState.isSubmitSuccessful && (
        <Callout tone="warning" message={refusal} />
      )}
      <PhotoPicker draft={before} label="Before photos" />
      <PhotoPicker draft={after} label="After photos" />
      <FormText
        multiline
        form={form}
        name="note"
        label="What was done? (optional)"
        placeholder="e.g. Replaced the washer and tested it"
        hint={whoReads(ticket)}
        inputClassName="min-h-20"
      />
      <Bill
        form={form}
        photos={bill}
        approvedAmount={approvedAmount}
        quoted={quoted}
        setLabour={(amount) => form.setValue('labourCost', amount)}
      />
      {asksWhoPaid && (
        <PaidDirectlyField form={form} owedTo={workerId === me.id ? 'you' : ticket.assigneeName} />
      )}
    </Screen>
  )
}
