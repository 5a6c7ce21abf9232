import type { ComponentProps, ReactElement } from 'react'
import { Controller } from 'react-hook-form'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { FormText } from '@/components/common/FormFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { InviteeFields } from '@/components/staff/InviteeFields'
import { useReplaceQuestion } from '@/components/staff/useReplaceQuestion'
import { formatPhone } from '@/contract/contacts'
import { newResident } from '@/contract/residents'
import { dayOf } from '@/contract/time'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useNow } from '@/hooks/common/useNow'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useInviteResidentMutation } from '@/lib/api/residents'
import { shareWithResident } from '@/lib/residents/messages'
import { toast } from '@/lib/toast'

import { FormDays } from './FormDays'
import { PropertyField } from './PropertyField'

interface Props {
  properties: ComponentProps<typeof PropertyField>['properties']
  propertyId?: string
  /** Someone already known, such as a visitor. The form is then for them alone. */
  person?: { name: string; phone: string; moveIn?: string }
}

export function ResidentForm({ properties, propertyId, person }: Props): ReactElement {
  const today = dayOf(useNow())
  const [invite] = useInviteResidentMutation()
  const replacing = useReplaceQuestion('Replacing ends that stay and frees its bed.')
  const draftKey = `resident:${propertyId ?? 'any'}${person ? `:${person.phone}` : ''}`
  const { goBack } = useScreenLinks()
  const form = useApiForm({
    schema: newResident,
    draftKey,
    defaultValues: {
      propertyId: propertyId ?? (properties.length === 1 ? properties[0]?.id : ''),
      name: person?.name ?? '',
      phone: person?.phone ?? '',
      room: '',
      startDate: person?.moveIn && person.moveIn > today ? person.moveIn : today,
      endDate: null
    },
    async onSubmit(resident): Promise<void> {
      const added = await replacing.send((replace) => invite({ ...resident, replace }).unwrap())
      toast.info(`${added.name} is added`, {
        body: 'Send them a message, so they know to sign in.',
        action: { label: 'Share', onPress: () => void shareWithResident(added) }
      })
      if (person) return goBack()
      // A PG has many residents to add, so the property and dates stay for the next one.
      form.reset({ ...resident, name: '', phone: '', room: '' })
    }
  })

  return (
    <Screen
      title="Add resident"
      offlineReason="Reconnect to add this resident."
      footer={<Button needsNetwork label="Add resident" onPress={form.submit} />}>
      <RestoredDraft draftKeys={[draftKey]} onDiscard={form.discard} />
      <Text variant="detail">
        They take their bed or home at once, and can report repairs once they sign in. Their rent
        stays outside the app.
      </Text>
      {person ? (
        <Row
          leading={<Avatar name={person.name} size={44} />}
          title={person.name}
          detail={`${formatPhone(person.phone)} · ${properties[0]?.title}`}
        />
      ) : (
        <>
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
        </>
      )}
      <FormText form={form} name="room" label="Room (optional)" icon="bed-outline" />
      <FormDays form={form} />
      {replacing.dialog}
    </Screen>
  )
}
