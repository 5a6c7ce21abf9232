import type { ReactElement } from 'react'

import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { Row } from '@/components/common/Row'
import { deleteMe } from '@/contract/accounts'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { call } from '@/lib/api/call'
import { signOut } from '@/lib/session/lifecycle'
import { toast } from '@/lib/toast'

export function SignOutRow(): ReactElement {
  const dialog = useDisclosure()
  return (
    <>
      <Row icon="log-out-outline" title="Sign out" trailing={null} onPress={dialog.open} />
      <ConfirmDialog
        {...dialog}
        title="Sign out?"
        message="Drafts and unsent messages on this device will be cleared."
        confirmLabel="Sign out"
        onConfirm={signOut}
      />
    </>
  )
}

async function deleteAccount(): Promise<void> {
  await call(deleteMe, undefined)
  await signOut()
  toast.success('Your account is deleted')
}

export function DeleteAccountRow(): ReactElement {
  const dialog = useDisclosure()
  return (
    <>
      <Row
        icon="trash-outline"
        tone="danger"
        title="Delete account"
        trailing={null}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog}
        danger
        needsNetwork
        title="Delete your account?"
        message="Your personal details and photos are erased for good. Records of payments stay, without your name."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        onConfirm={deleteAccount}
      />
    </>
  )
}
