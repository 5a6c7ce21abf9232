import xor from 'lodash/xor'
import type { ReactElement } from 'react'

import { Chip, ChipRow } from '@/components/common/Chip'
import { Revealed } from '@/components/common/Scroller'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { MAX_OTHER_TIMES, type SlotDays } from '@/contract/visits'
import type { TimeChoice } from '@/hooks/visits/useTimeChoice'
import { dayAndTime } from '@/lib/visits/times'

import { SlotPicker } from './SlotPicker'

interface Props {
  days: SlotDays['days']
  choice: TimeChoice
  name: string
}

export function OfferPicker({ days, choice, name }: Props): ReactElement {
  const toggle = (start: string): void =>
    choice.setTimes(xor(choice.times, [start]).slice(-MAX_OTHER_TIMES))
  return (
    <Revealed>
      <Section ruled title="Offer other times">
        <Text variant="detail">
          Up to {MAX_OTHER_TIMES}. The one that {name} takes is confirmed at once.
        </Text>
        <SlotPicker days={days} choice={choice} onPick={toggle} />
        <ChipRow label="Times offered">
          {choice.times.map((start) => (
            <Chip
              key={start}
              icon="close"
              label={dayAndTime(start)}
              onPress={() => toggle(start)}
            />
          ))}
        </ChipRow>
      </Section>
    </Revealed>
  )
}
