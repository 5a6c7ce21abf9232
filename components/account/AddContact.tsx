import type { ReactElement } from 'react'

import { requestContactCode } from '@/contract/accounts'
import { useMe } from '@/hooks/common/useMe'
import { useVerifyContactMutation } from '@/lib/api/account'
import { call } from '@/lib/api/call'
import { currentCredentials } from '@/lib/session/credentials'
import { withDeviceKey } from '@/lib/session/deviceKey'

import { ContactProof, type ContactProofProps } from './ContactProof'

interface Props extends Omit<ContactProofProps, 'request' | 'verify'> {
  kind: 'phone' | 'email'
  onAdded?: () => void
}

/** Adds a phone or e-mail to the signed-in account, or replaces the one it has. */
export function AddContact({ onAdded, ...proof }: Props): ReactElement {
  const { id } = useMe()
  const [verifyContact] = useVerifyContactMutation()
  async function verify(identifier: string, code: string): Promise<void> {
    const { error } = await verifyContact(await withDeviceKey({ identifier, code }))
    // The sign-in has passed to the number's own account, which cuts this call short.
    if (currentCredentials()?.userId !== id) return
    if (error) throw error
    onAdded?.()
  }
  return (
    <ContactProof
      {...proof}
      request={async (identifier) => call(requestContactCode, await withDeviceKey({ identifier }))}
      verify={verify}
    />
  )
}
