import type { ReactElement, ReactNode } from 'react'
import { useController, useFormState } from 'react-hook-form'

import { Button, type ButtonProps } from '@/components/common/Button'
import { FormChips, FormText } from '@/components/common/FormFields'
import { PhotoPicker } from '@/components/common/PhotoPicker'
import { IconLine } from '@/components/common/Row'
import type { NewTicket } from '@/hooks/tickets/useNewTicket'

import { CATEGORY_OPTIONS } from '../looks'
import { UrgencyChoice } from '../UrgencyChoice'

// What the resident's report and the team's new ticket share.

type FormProps = Pick<NewTicket, 'form'>

export const OFFLINE_REASON = 'Reconnect to send this. Your draft is kept.'

interface FaultProps extends Pick<NewTicket, 'form' | 'photos'> {
  /** Who reads the description. */
  readers: string
  underDescription?: ReactNode
}

export const FaultFields = ({
  form,
  photos,
  readers,
  underDescription
}: FaultProps): ReactElement => (
  <>
    <FormText
      multiline
      form={form}
      name="description"
      label="What is wrong?"
      placeholder="e.g. The kitchen tap has been dripping since Monday"
      hint={readers}
    />
    {underDescription}
    <FormChips form={form} name="category" label="Category" options={CATEGORY_OPTIONS} />
    <PhotoPicker draft={photos} label="Photos (optional)" />
    <FormText
      form={form}
      name="room"
      label="Room or spot (optional)"
      placeholder="e.g. 204 or Kitchen"
    />
  </>
)

export function UrgencyField({ form }: FormProps): ReactElement {
  const { value, onChange } = useController({ control: form.control, name: 'urgency' }).field
  return <UrgencyChoice value={value} onChange={onChange} />
}

export function SubmitTicket({
  form,
  label
}: FormProps & Pick<ButtonProps, 'label'>): ReactElement {
  const { errors } = useFormState({ control: form.control })
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <IconLine icon="alert-circle" tone="danger" text="Check the fields marked in red" />
      )}
      <Button needsNetwork label={label} onPress={form.submit} />
    </>
  )
}
