import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import type { Booking } from '@/contract/bookings'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useDisownStayMutation } from '@/lib/api/residents'
import { toast } from '@/lib/toast'

/** For a tenant who accepted a stay that is not theirs. */
export function DisownStayButton({ booking }: { booking: Booking }): ReactElement {
  const { id, owner, property } = booking
  const dialog = useDisclosure()
  const { goBack } = useScreenLinks()
  const [disownStay] = useDisownStayMutation()

  async function disown(): Promise<void> {
    await disownStay({ id }).unwrap()
    toast.success('This stay is no longer on your account')
    goBack()
  }

  return (
    <>
      <Button needsNetwork variant="dangerLink" label="I don’t live here" onPress={dialog.open} />
      <ConfirmDialog
        {...dialog}
        danger
        needsNetwork
        title="Not your home?"
        message={`${property.title} leaves your account, and ${owner.name} is told. If you are moving out, ask them to end your stay instead.`}
        cancelLabel="Keep it"
        confirmLabel="Remove it"
        onConfirm={disown}
      />
    </>
  )
}
