import type { ReactElement } from 'react'

import { OfflineNote } from '@/components/common/Callout'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { BlockedTimes } from '@/components/visits/BlockedTimes'
import { Collisions, CollisionSheet } from '@/components/visits/Collisions'
import { ListingLinks } from '@/components/visits/ListingLinks'
import { MinutesChoice } from '@/components/visits/MinutesChoice'
import { WeeklyHours } from '@/components/visits/WeeklyHours'
import type { HostAvailability } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { usePosition } from '@/hooks/common/usePosition'
import { useAvailabilityEditor } from '@/hooks/visits/useAvailabilityEditor'
import { useAvailabilityQuery } from '@/lib/api/visits'

const TITLE = 'Availability'

function Editor({ saved }: { saved: HostAvailability }): ReactElement {
  const sheet = useDisclosure()
  const isOwner = usePosition() === 'owner'
  const [rules, save] = useAvailabilityEditor(saved, sheet.open)
  return (
    <Screen title={TITLE} subtitle="For every visit that you show">
      <OfflineNote reason="Reconnect to change your availability." />
      <Collisions collisions={rules.collisions} />
      <WeeklyHours weekly={rules.weekly} save={save} />
      <BlockedTimes blocks={rules.blocks} save={save} />
      <MinutesChoice
        title="Minimum notice"
        hint="How long before a visit it must be asked for."
        presets={[0, 60, 120, 240, 720, 1440, 2880]}
        value={rules.noticeMinutes}
        onChange={(noticeMinutes) => save({ noticeMinutes })}
      />
      <MinutesChoice
        title="Travel time"
        hint="Kept free between visits at different properties."
        presets={[0, 30, 60, 90, 120]}
        value={rules.travelMinutes}
        onChange={(travelMinutes) => save({ travelMinutes })}
      />
      {isOwner && <ListingLinks />}
      <CollisionSheet {...sheet} collisions={rules.collisions} />
    </Screen>
  )
}

export default function AvailabilityScreen(): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useAvailabilityQuery()} skeleton="rows">
      {(saved) => <Editor saved={saved} />}
    </QueryScreen>
  )
}
