import without from 'lodash/without'
import { useState, type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { DayField } from '@/components/common/PickerFields'
import { Row, Rows, SwitchRow } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { addDays, dayOf } from '@/contract/time'
import { FULL_DAY, type Block } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useNow } from '@/hooks/common/useNow'
import type { SaveRules } from '@/hooks/visits/useAvailabilityEditor'
import { blockDays, formatHours, isFullDay } from '@/lib/visits/times'

import { HoursFields } from './HoursFields'

const LUNCH = { from: '13:00', to: '14:00' }

export function BlockedTimes({ blocks, save }: { blocks: Block[]; save: SaveRules }): ReactElement {
  const today = dayOf(useNow())
  const tomorrow = addDays(today, 1)
  const fresh: Block = { date: tomorrow, lastDate: tomorrow, ...FULL_DAY }
  const [draft, setDraft] = useState(fresh)
  const sheet = useDisclosure()
  const edit = (changes: Partial<Block>): void => setDraft({ ...draft, ...changes })
  const isRange = draft.lastDate > draft.date

  function open(): void {
    setDraft(fresh)
    sheet.open()
  }

  async function add(): Promise<void> {
    await save({ blocks: [...blocks, draft] })
    sheet.onClose()
  }

  return (
    <Section
      ruled
      title="Blocked dates"
      className="gap-1"
      action={
        <Button
          small
          variant="soft"
          icon="add"
          label="Block"
          spokenLabel="Block dates"
          onPress={open}
        />
      }>
      {!blocks.length && (
        <Text variant="detail">Going away, or busy for an afternoon? Block it here.</Text>
      )}
      <Rows>
        {blocks.map((block, index) => (
          <Row
            key={index}
            icon={isFullDay(block) ? 'calendar-clear-outline' : 'time-outline'}
            title={blockDays(block)}
            detail={isFullDay(block) ? 'All day' : formatHours(block)}
            trailing={
              <IconButton
                icon="trash-outline"
                label={`Unblock ${blockDays(block)}`}
                onPress={() => save({ blocks: without(blocks, block) })}
              />
            }
          />
        ))}
      </Rows>
      <Sheet
        {...sheet}
        title="Block dates"
        subtitle="For every visit that you show. Requests for these times are declined, and their visitors are told."
        offlineReason="Reconnect to save this."
        footer={<Button needsNetwork label="Block" onPress={add} />}>
        <DayField
          label="First day"
          value={draft.date}
          min={today}
          onChange={(date) =>
            edit({ date, lastDate: isRange && draft.lastDate > date ? draft.lastDate : date })
          }
        />
        <DayField
          label="Last day"
          value={draft.lastDate}
          min={draft.date}
          onChange={(lastDate) => edit({ lastDate })}
        />
        <SwitchRow
          label="All day"
          value={isFullDay(draft)}
          onChange={(isAllDay) => edit(isAllDay ? FULL_DAY : LUNCH)}
        />
        {!isFullDay(draft) && <HoursFields value={draft} onChange={edit} />}
      </Sheet>
    </Section>
  )
}
