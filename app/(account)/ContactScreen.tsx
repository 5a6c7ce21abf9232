import { useState, type ReactElement } from 'react'

import { AddContact } from '@/components/account/AddContact'
import { Button } from '@/components/common/Button'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useMe } from '@/hooks/common/useMe'
import { useParams } from '@/hooks/common/useParams'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useRemoveEmailMutation } from '@/lib/api/account'
import { signOutOthers } from '@/lib/session/lifecycle'
import { toast } from '@/lib/toast'

const HOW_IT_WORKS = (
  <Text className="text-muted">
    Nothing changes until you enter the code that we send to it. You can then sign in with it.
  </Text>
)

function PhoneScreen(): ReactElement {
  const { goBack } = useScreenLinks()
  const [isSaved, setSaved] = useState(false)
  if (!isSaved) {
    return (
      <Screen title="New phone number">
        {HOW_IT_WORKS}
        <AddContact kind="phone" onAdded={() => setSaved(true)} />
      </Screen>
    )
  }
  return (
    <Screen title="New phone number">
      <Text variant="title" role="heading" aria-level={2}>
        Your new number is saved
      </Text>
      <Text className="text-muted">
        Your other phones, if any, stay signed in. Sign them out if you lost one or gave it away.
      </Text>
      <Button
        needsNetwork
        label="Sign out other devices"
        onPress={() => signOutOthers().then(goBack)}
      />
      <Button variant="outline" label="Keep them signed in" onPress={goBack} />
    </Screen>
  )
}

function EmailScreen(): ReactElement {
  const { goBack } = useScreenLinks()
  const { email } = useMe()
  const [removeEmail] = useRemoveEmailMutation()
  const dialog = useDisclosure()
  function finish(message: string): void {
    toast.success(message)
    goBack()
  }
  return (
    <Screen title="New e-mail address">
      {HOW_IT_WORKS}
      <AddContact kind="email" onAdded={() => finish('Your e-mail address is saved')}>
        {!!email && <Button small variant="link" label="Remove my e-mail" onPress={dialog.open} />}
      </AddContact>
      <ConfirmDialog
        {...dialog}
        danger
        needsNetwork
        title="Remove your e-mail?"
        message="You will then sign in with your phone number only."
        confirmLabel="Remove"
        onConfirm={() =>
          removeEmail()
            .unwrap()
            .then(() => finish('Your e-mail address is removed'))
        }
      />
    </Screen>
  )
}

export default function ContactScreen(): ReactElement {
  return useParams<{ contact: 'phone' | 'email' }>().contact === 'phone' ? (
    <PhoneScreen />
  ) : (
    <EmailScreen />
  )
}
