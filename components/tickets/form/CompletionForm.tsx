import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { FormText } from '@/components/common/FormFields'
import { PhotoPicker } from '@/components/common/PhotoPicker'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { completion } from '@/contract/tickets/inputs'
import type { Ticket } from '@/contract/tickets/records'
import { MAX_TICKET_PHOTOS, whyNot } from '@/contract/tickets/rules'
import { ticketName } from '@/contract/tickets/wording'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useNow } from '@/hooks/common/useNow'
import { usePhotoDraft } from '@/hooks/common/usePhotoDraft'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useChangeTicketStatusMutation, useFixTicketMyselfMutation } from '@/lib/api/tickets'
import { photoDraftKey } from '@/lib/photos/photoDraft'
import { whoReads } from '@/lib/tickets/readers'
import { toast } from '@/lib/toast'

import { CostFields, costsOf, typedCosts } from '../CostFields'

const schema = typedCosts.extend({ note: completion.shape.note })

interface Props {
  ticket: Ticket
  /** Someone of the team takes the ticket and walks it through its statuses. */
  byMyself: boolean
}

export function CompletionForm({ ticket, byMyself }: Props): ReactElement {
  const { id, number } = ticket
  const { goBack } = useScreenLinks()
  const draftKey = `ticket-completion:${id}`
  const [beforeKey, afterKey] = [`${draftKey}:before`, `${draftKey}:after`]
  const before = usePhotoDraft(beforeKey, { max: MAX_TICKET_PHOTOS })
  const after = usePhotoDraft(afterKey, { max: MAX_TICKET_PHOTOS })
  const [changeStatus] = useChangeTicketStatusMutation()
  const [fixMyself] = useFixTicketMyselfMutation()
  const refusal = whyNot(byMyself ? 'fixMyself' : 'complete', ticket.side, ticket, useNow())

  const form = useApiForm({
    schema,
    defaultValues: { note: '', partsCost: null, labourCost: null },
    draftKey,
    async onSubmit(values): Promise<void> {
      const [beforePhotos, photos] = await Promise.all([before.upload(), after.upload()])
      const done = { id, note: values.note, ...costsOf(values), beforePhotos, photos }
      await (byMyself ? fixMyself(done) : changeStatus({ ...done, status: 'completed' })).unwrap()
      before.clearSent()
      after.clearSent()
      toast.success(`#${number} completed`)
      goBack()
    }
  })

  function discard(): void {
    form.discard()
    before.clear()
    after.clear()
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
        draftKeys={[draftKey, photoDraftKey(beforeKey), photoDraftKey(afterKey)]}
        onDiscard={discard}
      />
      {!!refusal && !form.formState.isSubmitting && !form.formState.isSubmitSuccessful && (
        <Callout tone="warning" message={refusal} />
      )}
      <FormText
        multiline
        form={form}
        name="note"
        label="What was done? (optional)"
        placeholder="e.g. Replaced the washer and tested it"
        hint={whoReads(ticket)}
        inputClassName="min-h-20"
      />
      <PhotoPicker draft={before} label="Before photos" />
      <PhotoPicker draft={after} label="After photos" />
      <Section ruled title="Costs">
        <CostFields form={form} />
        <Text variant="detail">Tenants never see costs.</Text>
      </Section>
    </Screen>
  )
}
