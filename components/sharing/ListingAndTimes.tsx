import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { HaveTheApp } from '@/components/account/HaveTheApp'
import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Screen } from '@/components/common/Screen'
import { Revealed } from '@/components/common/Scroller'
import { Section } from '@/components/common/Section'
import { Gallery } from '@/components/listings/detail/Gallery'
import { Overview } from '@/components/listings/detail/Overview'
import { Particulars } from '@/components/listings/detail/Particulars'
import { SlotPicker } from '@/components/visits/SlotPicker'
import { VisitKindChips } from '@/components/visits/VisitKindChips'
import { pathOfToken } from '@/contract/links'
import type { SharedListing } from '@/contract/sharing'
import { useTimeChoice } from '@/hooks/visits/useTimeChoice'
import type { VisitKind } from '@/hooks/visits/useVisitKind'
import { headingOf } from '@/lib/listings/wording'
import { putOffWaitingLink } from '@/lib/navigation'

interface Props extends Pick<SharedListing, 'listing' | 'slots'> {
  kind: VisitKind
  token: string
  onPick: (start: string) => void
  onLeave: () => void
}

export function ListingAndTimes({
  listing,
  slots,
  kind,
  token,
  onPick,
  onLeave
}: Props): ReactElement {
  const { days, takesVisits } = slots
  const choice = useTimeChoice(days)
  const [wantsTimes, setWantsTimes] = useState(false)
  const times = (
    <Section ruled title="Pick a time to visit">
      <VisitKindChips {...kind} />
      <SlotPicker days={days} choice={choice} onPick={onPick} />
    </Section>
  )

  return (
    <Screen
      title={headingOf(listing)}
      onBack={onLeave}
      actions={<Button small variant="link" label="Sign in" onPress={putOffWaitingLink} />}
      className="gap-0 p-0"
      footer={
        takesVisits ? (
          !wantsTimes && <Button label="See free times" onPress={() => setWantsTimes(true)} />
        ) : (
          <Button label="See other homes" onPress={onLeave} />
        )
      }>
      <Gallery listing={listing} />
      <View className="gap-5 p-4">
        <Overview listing={listing} />
        {!takesVisits && <Callout tone="warning" message="This home takes no visits for now." />}
        {takesVisits && (wantsTimes ? <Revealed>{times}</Revealed> : times)}
        <Particulars listing={listing} />
        <HaveTheApp path={pathOfToken('listing', token)} />
      </View>
    </Screen>
  )
}
