import type { ReactElement } from 'react'
import type { Control, Path } from 'react-hook-form'

import { FormText } from '@/components/common/FormFields'

export function InviteeFields<Values extends { name?: string; phone?: string }>({
  form,
  phoneHint = 'They see your invitation when they sign in with this number.'
}: {
  form: { control: Control<Values> }
  phoneHint?: string
}): ReactElement {
  return (
    <>
      <FormText
        form={form}
        name={'name' as Path<Values>}
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormText
        form={form}
        name={'phone' as Path<Values>}
        label="Phone number"
        icon="call-outline"
        keyboardType="phone-pad"
        autoComplete="off"
        hint={phoneHint}
      />
    </>
  )
}
