import type { ReactElement } from 'react'

import { AddContact } from '@/components/account/AddContact'
import { SetupExits } from '@/components/account/SetupExits'
import { Welcome } from '@/components/account/Welcome'
import { Screen } from '@/components/common/Screen'
import { useMe } from '@/hooks/common/useMe'
import { useOnboarding } from '@/lib/api/account'

export default function ProvePhoneScreen(): ReactElement {
  const [, onboarding] = useOnboarding()
  return (
    <Screen className="px-5 pt-8">
      <Welcome
        title="Confirm your phone"
        message="It is how an owner and a tenant reach each other once a visit or stay is agreed."
      />
      <AddContact
        kind="phone"
        given={useMe().unprovenPhone}
        sendAtOnce={!onboarding.isUninitialized}
      />
      <SetupExits />
    </Screen>
  )
}
