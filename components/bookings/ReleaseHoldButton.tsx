import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import type { Booking } from '@/contract/bookings'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useReleaseHoldMutation } from '@/lib/api/bookings'
import { awaitsBank } from '@/lib/bookings/state'

export function ReleaseHoldButton({ booking }: { booking: Booking }): ReactElement {
  const dialog = useDisclosure()
  const [release] = useReleaseHoldMutation()
  return (
    <>
      <Button
        needsNetwork
        variant="outline"
        icon="lock-open-outline"
        label="Release hold"
        disabled={awaitsBank(booking)}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog}
        danger
        needsNetwork
        title="Release these dates?"
        message={`Anyone else can then book them. We tell ${booking.tenant.name}, who cannot hold this listing again for an hour.`}
        cancelLabel="Keep it"
        confirmLabel="Release"
        onConfirm={() => release({ id: booking.id })}
      />
    </>
  )
}
