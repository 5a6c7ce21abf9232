import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { FormText } from '@/components/common/FormFields'
import { Text } from '@/components/common/Text'
import { formatPhone } from '@/contract/contacts'
import { askToJoin } from '@/contract/joining'
import { useApiForm } from '@/hooks/common/useApiForm'
import { useMe } from '@/hooks/common/useMe'
import { useAskToJoinMutation } from '@/lib/api/joining'

export function AskForm({ token }: { token: string }): ReactElement {
  const { name, phone, role } = useMe()
  const [ask] = useAskToJoinMutation()
  const form = useApiForm({
    schema: askToJoin.body,
    defaultValues: { name, room: '' },
    draftKey: `join-request:${token}`,
    onSubmit: (values) => ask({ token, ...values })
  })
  return (
    <>
      <Text className="text-muted">
        {`${formatPhone(phone ?? '')} is not on this building’s list. If you live here, ask to join.`}
      </Text>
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
        name="room"
        label="Room or flat"
        icon="bed-outline"
        placeholder="Such as 204"
        autoCapitalize="characters"
      />
      <Button needsNetwork label="Ask to join" loading={form.submitting} onPress={form.submit} />
      <Text variant="detail" className="text-center">
        {`The owner and managers will see your name, room and number.${role ? '' : ' Once they approve, this becomes a tenant’s account.'}`}
      </Text>
    </>
  )
}
