import type { ReactElement } from 'react'

import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { Row } from '@/components/common/Row'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useMe } from '@/hooks/common/useMe'
import { deleteAccount, signOut, signOutOthers } from '@/lib/session/lifecycle'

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

export function SignOutOthersRow(): ReactElement {
  const dialog = useDisclosure()
  return (
    <>
      <Row
        icon="phone-portrait-outline"
        title="Sign out other devices"
        trailing={null}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog}
        needsNetwork
        title="Sign out other devices?"
        message="Every other phone and browser will need a new code. You stay signed in here."
        confirmLabel="Sign them out"
        onConfirm={signOutOthers}
      />
    </>
  )
}

export function DeleteAccountDialog(dialog: {
  visible: boolean
  onClose: () => void
}): ReactElement {
  const receipts =
    useMe().role === 'owner' ? ' Your tenants’ receipts keep the home’s title and address.' : ''
  return (
    <ConfirmDialog
      {...dialog}
      danger
      needsNetwork
      title="Delete your account?"
      message={`Your personal details and photos are erased for good. Records of payments stay, without your name.${receipts}`}
      confirmLabel="Delete"
      cancelLabel="Keep it"
      onConfirm={deleteAccount}
    />
  )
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
      <DeleteAccountDialog {...dialog} />
    </>
  )
}
