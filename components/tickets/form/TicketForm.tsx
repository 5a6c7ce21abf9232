import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'

import { Button } from '@/components/common/Button'
import { FormChips, FormText } from '@/components/common/FormFields'
import { PhotoPicker } from '@/components/common/PhotoPicker'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { IconLine } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { PropertyField } from '@/components/residents/PropertyField'
import { MAX_TITLE, newTicket, type TypedTicket } from '@/contract/tickets/inputs'
import type { Site } from '@/contract/tickets/records'
import { MAX_TICKET_PHOTOS } from '@/contract/tickets/rules'
import { ticketLink } from '@/contract/tickets/wording'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useMe } from '@/hooks/common/useMe'
import { usePhotoDraft } from '@/hooks/common/usePhotoDraft'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useCreateTicketMutation } from '@/lib/api/tickets'
import { photoDraftKey } from '@/lib/photos/photoDraft'
import { TEAM_ONLY, TENANTS_READERS } from '@/lib/tickets/readers'
import { toast } from '@/lib/toast'

import { CATEGORY_OPTIONS } from '../looks'
import { UrgencyChoice } from '../UrgencyChoice'
import { CommonFaults } from './CommonFaults'
import { EntryFields } from './EntryFields'

const DRAFT = 'ticket:new'

export function TicketForm({ title, sites }: { title: string; sites: Site[] }): ReactElement {
  const isTenant = useMe().role === 'tenant'
  const photos = usePhotoDraft(DRAFT, { max: MAX_TICKET_PHOTOS })
  const [create] = useCreateTicketMutation()
  const { replaceLink } = useScreenLinks()
  const only = sites.length === 1 ? sites[0] : undefined

  const form = useApiForm<TypedTicket>({
    schema: newTicket,
    defaultValues: {
      propertyId: only?.id ?? '',
      description: '',
      room: only?.room ?? '',
      urgency: 'normal',
      entryPermission: 'call_first',
      entryHours: null
    },
    draftKey: DRAFT,
    async onSubmit(values): Promise<void> {
      const ticket = await create({ ...values, photos: await photos.upload() }).unwrap()
      photos.clearSent()
      toast.success(`Ticket #${ticket.number} ${isTenant ? 'sent to the owner' : 'created'}`)
      replaceLink(ticketLink(ticket.id))
    }
  })
  const [propertyId, urgency] = useWatch({
    control: form.control,
    name: ['propertyId', 'urgency']
  })
  // A draft can name a home that its author has since left, so the picker then shows again.
  const site = sites.find(({ id }) => id === propertyId)
  const { errors } = form.formState

  function discard(): void {
    form.discard()
    photos.clear()
  }

  function moveTo(id: string): void {
    const { room } = sites.find((each) => each.id === id) ?? {}
    form.setValue('propertyId', id, { shouldValidate: true })
    if (room) form.setValue('room', room)
  }

  return (
    <Screen
      title={title}
      subtitle={only?.title}
      className="gap-5"
      offlineReason="Reconnect to send this. Your draft is kept."
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <IconLine icon="alert-circle" tone="danger" text="Check the fields marked in red" />
          )}
          <Button
            needsNetwork
            label={isTenant ? 'Submit ticket' : 'Create ticket'}
            onPress={form.submit}
          />
        </>
      }>
      <RestoredDraft draftKeys={[DRAFT, photoDraftKey(DRAFT)]} onDiscard={discard} />
      {!(only && site) && (
        <PropertyField
          properties={sites}
          value={propertyId}
          onChange={moveTo}
          error={errors.propertyId?.message}
        />
      )}
      {isTenant && site && <CommonFaults faults={site.commonFaults} />}
      <FormChips form={form} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <FormText
        multiline
        form={form}
        name="description"
        label="What is wrong?"
        placeholder="e.g. The kitchen tap has been dripping since Monday"
        hint={isTenant ? TENANTS_READERS : TEAM_ONLY}
      />
      <PhotoPicker draft={photos} label="Photos (optional)" />
      <FormText
        form={form}
        name="room"
        label="Room or spot (optional)"
        placeholder="e.g. 204 or Kitchen"
      />
      {!isTenant && (
        <FormText
          form={form}
          name="title"
          label="Title that residents see (optional)"
          placeholder="e.g. The lift is out of order"
          hint="Give a common-area fault a title, and residents can tap “Me too” instead of reporting it again."
          maxLength={MAX_TITLE}
        />
      )}
      <UrgencyChoice value={urgency} onChange={(next) => form.setValue('urgency', next)} />
      {isTenant && <EntryFields control={form.control} />}
    </Screen>
  )
}
