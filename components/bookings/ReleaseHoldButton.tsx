import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import type { Booking } from '@/contract/bookings'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useReleaseHoldMutation } from '@/lib/api/bookings'
import { awaitsBank } from '@/lib/bookings/state'

interface Props {
  booking: Booking
  isHeld: boolean
}

/** The dialog outlasts the hold, so that it can close properly. */
export function ReleaseHoldButton({ booking, isHeld }: Props): ReactElement {
  const dialog = useDisclosure()
  const [release] = useReleaseHoldMutation()
  return (
    <>
      {isHeld && (
        <Button
          needsNetwork
          variant="outline"
          icon="lock-open-outline"
          label="Release hold"
          disabled={awaitsBank(booking)}
          onPress={dialog.open}
        />
      )}
      <ConfirmDialog
        {...dialog}
        danger
        needsNetwork
        title="Release these dates?"
        message={`Anyone else can then book them. We tell ${booking.tenant.name}, who cannot hold this listing again for an hour. If they are paying right now, the booking may still go through.`}
        cancelLabel="Keep it"
        confirmLabel="Release"
        onConfirm={() => release({ id: booking.id })}
      />
    </>
  )
}
