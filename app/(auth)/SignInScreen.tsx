import type { ReactElement } from 'react'

import { ContactProof } from '@/components/account/ContactProof'
import { DemoAccounts } from '@/components/account/DemoAccounts'
import { Street } from '@/components/account/Street'
import { Welcome } from '@/components/account/Welcome'
import { Screen } from '@/components/common/Screen'
import { useKeyboardOpen } from '@/hooks/common/useKeyboardOpen'
import { requestSignInCode, signIn } from '@/lib/session/lifecycle'

export function SignInScreen(): ReactElement {
  const keyboardOpen = useKeyboardOpen()
  return (
    <Screen className="px-5">
      {!keyboardOpen && <Street />}
      <Welcome
        title="Welcome home"
        message="Rent or let a PG, flat, house or mansion. Sign in or sign up with a one-time code."
      />
      <ContactProof kind="either" request={requestSignInCode} verify={signIn}>
        <DemoAccounts />
      </ContactProof>
    </Screen>
  )
}
