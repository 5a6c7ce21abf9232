import xor from 'lodash/xor'
import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Chip, ChipRow } from '@/components/common/Chip'
import { QueryState } from '@/components/common/QueryState'
import { Revealed } from '@/components/common/Scroller'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { MAX_OTHER_TIMES } from '@/contract/visits'
import type { Offering } from '@/hooks/visits/useOffering'
import { dayAndTime } from '@/lib/visits/times'

import { SlotPicker } from './SlotPicker'

export function OfferedTimes({ offering }: { offering: Offering }): ReactElement {
  const { days, choice } = offering
  const toggle = (start: string): void =>
    choice.setTimes(xor(choice.times, [start]).slice(-MAX_OTHER_TIMES))
  return (
    <>
      <SlotPicker days={days} choice={choice} onPick={toggle} />
      <ChipRow label="Times offered">
        {choice.times.map((start) => (
          <Chip key={start} icon="close" label={dayAndTime(start)} onPress={() => toggle(start)} />
        ))}
      </ChipRow>
    </>
  )
}

interface Props {
  offering: Offering
  /** Who may take a time. */
  name: string
}

/** A button, until it is pressed. */
export const OfferPicker = ({ offering, name }: Props): ReactElement =>
  offering.isOpen ? (
    <QueryState query={offering.slots} skeleton="rows">
      {() => (
        <Revealed>
          <Section ruled title="Offer other times">
            <Text variant="detail">
              Up to {MAX_OTHER_TIMES}. The one that {name} takes is confirmed at once.
            </Text>
            <OfferedTimes offering={offering} />
          </Section>
        </Revealed>
      )}
    </QueryState>
  ) : (
    <Button
      variant="soft"
      icon="calendar-outline"
      label="Offer other times"
      onPress={offering.open}
    />
  )
