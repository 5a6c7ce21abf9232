import isEmpty from 'lodash/isEmpty'
import pick from 'lodash/pick'
import type { ReactElement, ReactNode } from 'react'
import type { z } from 'zod'

import { Button } from '@/components/common/Button'
import { FormText } from '@/components/common/FormFields'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { InviteeFields } from '@/components/staff/InviteeFields'
import { formatPhone } from '@/contract/contacts'
import { residentChanges, type Resident } from '@/contract/residents'
import { useApiForm, type ApiForm } from '@/hooks/common/useApiForm'
import { useEditResidentMutation } from '@/lib/api/residents'

import { FormDays } from './FormDays'

type Edit = z.input<typeof residentChanges>

const NAMES = {
  room: 'room',
  startDate: 'first day',
  endDate: 'last day',
  name: 'name',
  phone: 'phone number'
}

interface SheetProps {
  resident: Resident
  visible: boolean
  onClose: () => void
}

interface Props extends SheetProps {
  title: string
  fields: (keyof typeof NAMES)[]
  children: (form: ApiForm<Edit>) => ReactNode
}

function EditSheet({ resident, fields, children, ...sheet }: Props): ReactElement {
  const { id, name, room, phone } = resident
  const draftKey = `resident-edit:${id}:${fields[0]}`
  const [edit] = useEditResidentMutation()
  const saved = { ...resident, room: room ?? '', phone: phone ? formatPhone(phone) : '' }
  const form = useApiForm<Edit>({
    schema: residentChanges,
    defaultValues: pick(saved, fields),
    editsRecord: true,
    visible: sheet.visible,
    draftKey,
    async onSubmit(_values, changes): Promise<void> {
      if (!isEmpty(changes)) await edit({ id, ...changes }).unwrap()
      sheet.onClose()
    }
  })

  return (
    <Sheet
      {...sheet}
      subtitle={name}
      offlineReason="Reconnect to save this."
      footer={<Button needsNetwork label="Save" onPress={form.submit} />}>
      <RestoredDraft draftKeys={[draftKey]} names={NAMES} onDiscard={form.discard} />
      {children(form)}
    </Sheet>
  )
}

export const RoomSheet = (props: SheetProps): ReactElement => (
  <EditSheet {...props} title="Change the room" fields={['room']}>
    {(form) => (
      <FormText
        form={form}
        name="room"
        label="Room"
        icon="bed-outline"
        hint="Tickets that were already raised keep their room."
        onSubmitEditing={form.submit}
      />
    )}
  </EditSheet>
)

export const DatesSheet = (props: SheetProps): ReactElement => (
  <EditSheet {...props} title="Extend or change the stay" fields={['endDate', 'startDate']}>
    {(form) => <FormDays form={form} />}
  </EditSheet>
)

export const ContactSheet = (props: SheetProps): ReactElement => (
  <EditSheet {...props} title="Correct the name or number" fields={['phone', 'name']}>
    {(form) => (
      <>
        <InviteeFields form={form} />
        <Text variant="detail">
          Tickets logged for them go to whoever joins on this number. For a new person, end this
          stay and add them.
        </Text>
      </>
    )}
  </EditSheet>
)
