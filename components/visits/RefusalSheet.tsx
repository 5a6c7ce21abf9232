import xor from 'lodash/xor'
import { useState, type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Chip, ChipRow } from '@/components/common/Chip'
import { QueryState } from '@/components/common/QueryState'
import { ReasonSheet } from '@/components/common/ReasonSheet'
import { Revealed } from '@/components/common/Scroller'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { MAX_OTHER_TIMES, MAX_VISIT_TEXT, type VisitSummary } from '@/contract/visits'
import { useTimeChoice } from '@/hooks/visits/useTimeChoice'
import { useCancelVisitMutation, useDeclineVisitMutation, useSlotDaysQuery } from '@/lib/api/visits'
import { toast } from '@/lib/toast'
import { dayAndTime } from '@/lib/visits/times'
import { firstName } from '@/lib/visits/wording'
import { plural } from '@/utils/text'

import { SlotPicker } from './SlotPicker'

const DECLINE = {
  title: 'Decline request',
  verb: 'Decline',
  done: 'Request declined',
  presets: ['I am busy then', 'I am out of town', 'Repairs are going on', 'It has been let']
}
const CANCEL = {
  title: 'Cancel visit',
  verb: 'Cancel',
  done: 'Visit cancelled',
  presets: ['Something urgent came up', 'I am unwell', 'Repairs are going on', 'It has been let']
}

interface Props {
  visit: VisitSummary
  visible: boolean
  onClose: () => void
}

/** The owner's no, with a reason and up to three times to offer instead. */
export function RefusalSheet({ visit, ...sheet }: Props): ReactElement {
  const { id, propertyId, counterpart, slotStart, status } = visit
  const [decline] = useDeclineVisitMutation()
  const [cancel] = useCancelVisitMutation()
  const [isOffering, setOffering] = useState(false)
  const slots = useSlotDaysQuery({ id: propertyId }, { skip: !isOffering })
  const choice = useTimeChoice(slots.currentData?.days)
  const { times } = choice
  const [{ title, verb, done, presets }, send] =
    status === 'pending' ? [DECLINE, decline] : [CANCEL, cancel]
  const toggle = (start: string): void =>
    choice.setTimes(xor(times, [start]).slice(-MAX_OTHER_TIMES))

  return (
    <ReasonSheet
      {...sheet}
      title={title}
      subtitle={`${counterpart.name} · ${dayAndTime(slotStart)}`}
      presets={presets}
      maxLength={MAX_VISIT_TEXT}
      danger={!times.length}
      confirmLabel={times.length ? `${verb} and offer ${plural(times.length, 'time')}` : title}
      onConfirm={async (reason) => {
        await send({ id, reason, otherTimes: times }).unwrap()
        toast.success(done, { body: `${firstName(counterpart.name)} has been told.` })
      }}>
      {isOffering ? (
        <Revealed>
          <Section ruled title="Offer other times">
            <Text variant="detail">
              Up to {MAX_OTHER_TIMES}. The one that {firstName(counterpart.name)} takes is confirmed
              at once.
            </Text>
            <QueryState query={slots} skeleton="rows">
              {({ days }) => <SlotPicker days={days} choice={choice} onPick={toggle} />}
            </QueryState>
            <ChipRow label="Times offered">
              {times.map((start) => (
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
      ) : (
        <Button
          variant="soft"
          icon="calendar-outline"
          label="Offer other times"
          onPress={() => setOffering(true)}
        />
      )}
    </ReasonSheet>
  )
}
