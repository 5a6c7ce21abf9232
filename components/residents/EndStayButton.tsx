import { useState, type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ChoiceChips } from '@/components/common/Chip'
import { DayPicker } from '@/components/common/DayPicker'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import type { Resident } from '@/contract/residents'
import { dayOf, formatDay } from '@/contract/time'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useNow } from '@/hooks/common/useNow'
import { useEndStayMutation } from '@/lib/api/residents'
import { toast } from '@/lib/toast'

interface Props {
  stay: Pick<Resident, 'id' | 'startDate' | 'endDate'>
}

const WHEN = [
  { value: false, label: 'Now' },
  { value: true, label: 'On a later day' }
]

export function EndStayButton({ stay }: Props): ReactElement {
  const { id, startDate, endDate } = stay
  const sheet = useDisclosure()
  const today = dayOf(useNow())
  const earliest = startDate > today ? startDate : today
  const [later, setLater] = useState(false)
  const [picked, setLastDay] = useState(earliest)
  // The stay's dates can change while this screen is open.
  const lastDay = picked < earliest ? earliest : endDate && picked > endDate ? endDate : picked
  const [endStay] = useEndStayMutation()

  async function end(): Promise<void> {
    const { hasBed } = await endStay({ id, lastDay: later ? lastDay : undefined }).unwrap()
    sheet.onClose()
    toast.success(hasBed ? `The stay ends on ${formatDay(lastDay)}` : 'The stay has ended')
  }

  return (
    <>
      <Button
        needsNetwork
        variant="outline"
        icon="exit-outline"
        label="End stay"
        onPress={sheet.open}
      />
      <Sheet
        {...sheet}
        title="End this stay"
        subtitle={endDate ? `It now runs until ${formatDay(endDate)}.` : 'It now has no last day.'}
        footer={
          <Button
            needsNetwork
            variant="danger"
            label={later ? `End on ${formatDay(lastDay)}` : 'End now'}
            onPress={end}
          />
        }>
        <ChoiceChips label="When" options={WHEN} value={later} onChange={setLater} />
        {later && (
          <DayPicker
            label="Last day"
            value={lastDay}
            onChange={setLastDay}
            min={earliest}
            max={endDate ?? undefined}
          />
        )}
        <Text variant="detail">
          The bed becomes free, and they can raise no new tickets. Their open tickets stay open.
        </Text>
      </Sheet>
    </>
  )
}
