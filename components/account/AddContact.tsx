import type { ReactElement } from 'react'

import { requestContactCode } from '@/contract/accounts'
import { useVerifyContactMutation } from '@/lib/api/account'
import { call } from '@/lib/api/call'

import { ContactProof } from './ContactProof'

interface Props {
  kind: 'phone' | 'email'
  given?: string | null
  onAdded?: () => void
}

/** Adds a phone or e-mail to the signed-in account, or replaces the one it has. */
export function AddContact({ kind, given, onAdded }: Props): ReactElement {
  const [verifyContact] = useVerifyContactMutation()
  return (
    <ContactProof
      kind={kind}
      given={given}
      request={(identifier) => call(requestContactCode, { identifier })}
      verify={(identifier, code) => verifyContact({ identifier, code }).unwrap().then(onAdded)}
    />
  )
}
