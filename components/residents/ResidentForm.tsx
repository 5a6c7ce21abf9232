import type { ReactElement } from 'react'
import { Controller } from 'react-hook-form'

import { Button } from '@/components/common/Button'
import { FormText } from '@/components/common/FormFields'
import { DayField } from '@/components/common/PickerFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { announceInvited } from '@/components/staff/invitationMessage'
import { InviteeFields } from '@/components/staff/InviteeFields'
import { useReplaceQuestion } from '@/components/staff/useReplaceQuestion'
import { endOfStay } from '@/contract/bookings/stays'
import type { PropertySummary } from '@/contract/properties/records'
import { newResident } from '@/contract/residents'
import { dayOf } from '@/contract/time'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useNow } from '@/hooks/common/useNow'
import { useInviteResidentMutation } from '@/lib/api/invitations'

import { PropertyField } from './PropertyField'
import { WaitingResidents } from './WaitingResidents'

/** The usual length of a rental agreement in India. */
const AGREEMENT_MONTHS = 11

interface Props {
  properties: PropertySummary[]
  propertyId?: string
}

export function ResidentForm({ properties, propertyId }: Props): ReactElement {
  const today = dayOf(useNow())
  const [invite] = useInviteResidentMutation()
  const replacing = useReplaceQuestion()
  const draftKey = `resident:${propertyId ?? 'any'}`
  const form = useApiForm({
    schema: newResident,
    draftKey,
    defaultValues: {
      propertyId: propertyId ?? (properties.length === 1 ? properties[0]?.id : ''),
      name: '',
      phone: '',
      room: '',
      startDate: today,
      endDate: endOfStay(today, 'month', AGREEMENT_MONTHS)
    },
    async onSubmit(resident): Promise<void> {
      announceInvited(await replacing.send((replace) => invite({ ...resident, replace }).unwrap()))
      // A PG has many residents to add, so the property and dates stay for the next one.
      form.reset({ ...resident, name: '', phone: '', room: '' })
    }
  })

  return (
    <Screen
      title="Add resident"
      offlineReason="Reconnect to send this invitation."
      footer={<Button needsNetwork label="Send invitation" onPress={form.submit} />}>
      <RestoredDraft draftKeys={[draftKey]} onDiscard={form.discard} />
      <Text variant="detail">
        Once they accept, they take a bed and can report repairs. Their rent stays outside the app.
      </Text>
      <WaitingResidents />
      <Controller
        control={form.control}
        name="propertyId"
        render={({ field, fieldState }) => (
          <PropertyField
            properties={properties}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <InviteeFields form={form} />
      <FormText form={form} name="room" label="Room (optional)" icon="bed-outline" />
      <Controller
        control={form.control}
        name="startDate"
        render={({ field, fieldState }) => (
          <DayField
            label="Living there from"
            hint="Today is fine if you do not have the date."
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="endDate"
        render={({ field, fieldState }) => (
          <DayField
            label="Last day"
            hint="You can end the stay sooner."
            min={today}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {replacing.dialog}
    </Screen>
  )
}
