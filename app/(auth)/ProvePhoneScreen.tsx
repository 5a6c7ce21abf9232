import type { ReactElement } from 'react'

import { AddContact } from '@/components/account/AddContact'
import { Welcome } from '@/components/account/Welcome'
import { Button } from '@/components/common/Button'
import { Screen } from '@/components/common/Screen'
import { useMe } from '@/hooks/common/useMe'
import { signOut } from '@/lib/session/lifecycle'

export function ProvePhoneScreen(): ReactElement {
  return (
    <Screen className="px-5 pt-8">
      <Welcome
        title="Confirm your phone"
        message="It is how an owner and a tenant reach each other once a visit or stay is agreed."
      />
      <AddContact kind="phone" given={useMe().unprovenPhone} />
      <Button small variant="link" label="Use another account" onPress={signOut} />
    </Screen>
  )
}
