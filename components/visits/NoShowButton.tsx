import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { can, otherSide, type Visit } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useNow } from '@/hooks/common/useNow'
import { useRecordNoShowMutation, useRetractNoShowMutation } from '@/lib/api/visits'
import { firstName } from '@/lib/visits/wording'

export function NoShowButton({ visit }: { visit: Visit }): ReactElement | null {
  const { id, noShows, counterpart, side } = visit
  const [record] = useRecordNoShowMutation()
  const [retract] = useRetractNoShowMutation()
  const dialog = useDisclosure()
  const name = firstName(counterpart.name)
  const isRecorded = noShows.includes(otherSide(side))
  const canRecord = can('noShow', side, visit, useNow())
  if (!isRecorded && !canRecord) return null

  return (
    <>
      <Button
        small
        needsNetwork
        variant="soft"
        icon={isRecorded ? 'arrow-undo-outline' : 'person-remove-outline'}
        label={isRecorded ? 'Take back the no-show' : 'Record a no-show'}
        onPress={isRecorded ? () => retract({ id }) : dialog.open}
      />
      <ConfirmDialog
        {...dialog}
        danger
        needsNetwork
        title={`Did ${name} not come?`}
        message={`${visit.isGuest ? '' : `${name} will be told. `}You can take it back if they turn up.`}
        confirmLabel="Record it"
        onConfirm={() => record({ id })}
      />
    </>
  )
}
