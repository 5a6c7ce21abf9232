import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { TurnAwaySheet } from '@/components/visits/TurnAwaySheet'
import { OneTime, OneTimeLost } from '@/components/visits/visitors/OneTime'
import { visitPath, type Visit } from '@/contract/visits'
import { useParams } from '@/hooks/common/useParams'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useOffering } from '@/hooks/visits/useOffering'
import { useTurningAway } from '@/hooks/visits/useTurningAway'
import { useMoveVisitMutation } from '@/lib/api/visitors'
import { useVisitQuery } from '@/lib/api/visits'
import { dayAndTime } from '@/lib/visits/times'

const TITLE = 'Change time'

function Loaded({ visit }: { visit: Visit }): ReactElement {
  const { id, slotStart: was, counterpart } = visit
  const [move, { isLoading, isSuccess }] = useMoveVisitMutation()
  const { replaceLink } = useScreenLinks()
  const turning = useTurningAway()
  const offering = useOffering({
    ...visit,
    shownBy: visit.hostId,
    insteadOf: [was],
    isShown: true,
    opensOnSameDay: true
  })
  const [slotStart = ''] = offering.choice.times

  async function submit(): Promise<void> {
    const moved = await turning.attempt({
      slotStart,
      send: (terms) => move({ id, slotStart, ...terms }).unwrap()
    })
    replaceLink(visitPath(moved.id))
  }

  return (
    <Screen
      title={TITLE}
      subtitle={counterpart.name}
      offlineReason="Reconnect to change the time."
      footer={
        <>
          {!isLoading && !isSuccess && <OneTimeLost {...offering} />}
          <Button
            needsNetwork
            label={slotStart ? `Move to ${dayAndTime(slotStart)}` : 'Pick a time'}
            disabled={!slotStart}
            onPress={submit}
          />
        </>
      }>
      <Text variant="detail">
        It moves from {dayAndTime(was)} at once, so agree it with them first. Their link shows the
        new time.
      </Text>
      <OneTime {...offering} />
      {turning.question && <TurnAwaySheet {...turning.question} />}
    </Screen>
  )
}

export default function MoveVisitScreen(): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useVisitQuery({ id: useParams().id })}>
      {(visit) => <Loaded visit={visit} />}
    </QueryScreen>
  )
}
