import type { ReactElement } from 'react'
import { Controller } from 'react-hook-form'

import { contactKinds } from '@/components/account/ContactStep'
import { RoleChoice } from '@/components/account/RoleChoice'
import { SetupExits } from '@/components/account/SetupExits'
import { Welcome } from '@/components/account/Welcome'
import { Button } from '@/components/common/Button'
import { FormText } from '@/components/common/FormFields'
import { Screen } from '@/components/common/Screen'
import { OwnJoinRequests } from '@/components/joining/OwnJoinRequests'
import { PendingInvitations } from '@/components/staff/PendingInvitations'
import { completeOnboarding } from '@/contract/accounts'
import { formatPhone } from '@/contract/contacts'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useMe } from '@/hooks/common/useMe'
import { useOnboarding } from '@/lib/api/account'

export default function OnboardingScreen(): ReactElement {
  const me = useMe()
  const [complete] = useOnboarding()
  const form = useApiForm({
    schema: completeOnboarding.body,
    defaultValues: { name: me.name, phone: me.phone ? formatPhone(me.phone) : '' },
    onSubmit: complete
  })

  return (
    <Screen
      className="gap-5 px-5 pt-8"
      offlineReason="Reconnect to continue."
      footer={<Button needsNetwork label="Continue" onPress={form.submit} />}>
      <Welcome title="About you" message="Three details, and you are in." />
      <OwnJoinRequests />
      <PendingInvitations />
      <Controller
        control={form.control}
        name="role"
        render={({ field, fieldState }) => (
          <RoleChoice
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormText
        form={form}
        name="name"
        label="Full name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormText
        form={form}
        name="phone"
        {...contactKinds.phone.field}
        readOnly={!!me.phone}
        hint={
          me.phone
            ? 'Confirmed by your code.'
            : 'We will send it a code. If it already has an account, you go on to that one.'
        }
      />
      <SetupExits />
    </Screen>
  )
}
