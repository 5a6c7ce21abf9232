import type { ReactElement } from 'react'

import { AddContact } from '@/components/account/AddContact'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { useParams } from '@/hooks/common/useParams'
import { goBack } from '@/lib/navigation'
import { toast } from '@/lib/toast'

const NAMES = { phone: 'phone number', email: 'e-mail address' }

export default function ContactScreen(): ReactElement {
  const { contact } = useParams<{ contact: keyof typeof NAMES }>()
  function onAdded(): void {
    toast.success(`Your ${NAMES[contact]} is saved`)
    goBack()
  }
  return (
    <Screen title={`New ${NAMES[contact]}`}>
      <Text className="text-muted">
        Nothing changes until you enter the code that we send to it. You can then sign in with it.
      </Text>
      <AddContact kind={contact} onAdded={onAdded} />
    </Screen>
  )
}
