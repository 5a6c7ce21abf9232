import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { can, type VisitSummary } from '@/contract/visits'
import { useNow } from '@/hooks/common/useNow'
import { useMarkCameMutation, useUnmarkCameMutation } from '@/lib/api/visitors'
import { useRecordNoShowMutation, useRetractNoShowMutation } from '@/lib/api/visits'

/** One tap records that the visitor came, and another takes it back. */
export function CameButton({
  visit,
  spelledOut = false
}: {
  visit: VisitSummary
  spelledOut?: boolean
}): ReactElement {
  const { id, came, counterpart } = visit
  const [mark] = useMarkCameMutation()
  const [unmark] = useUnmarkCameMutation()
  return (
    <Button
      small
      needsNetwork
      variant={came ? 'primary' : 'soft'}
      icon={came ? 'checkmark-circle' : undefined}
      label={spelledOut ? (came ? 'Recorded as came' : 'Record that they came') : 'Came'}
      spokenLabel={`${counterpart.name} came${came ? ', recorded. Take it back' : ''}`}
      onPress={() => (came ? unmark : mark)({ id })}
    />
  )
}

/** On the agenda, for a visit that is about to start or has started. */
export function Attendance({ visit }: { visit: VisitSummary }): ReactElement {
  const { id, side, noShows, counterpart } = visit
  const [record] = useRecordNoShowMutation()
  const [retract] = useRetractNoShowMutation()
  const isAbsent = noShows.includes('tenant')
  const canRecord = can('noShow', side, visit, useNow())
  return (
    <ButtonRow>
      <CameButton visit={visit} />
      {(isAbsent || canRecord) && (
        <Button
          small
          needsNetwork
          variant={isAbsent ? 'danger' : 'soft'}
          label="No-show"
          spokenLabel={`No-show for ${counterpart.name}${isAbsent ? ', recorded. Take it back' : ''}`}
          onPress={() => (isAbsent ? retract : record)({ id })}
        />
      )}
    </ButtonRow>
  )
}
