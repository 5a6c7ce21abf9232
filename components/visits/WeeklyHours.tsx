import { useState, type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { MultiChips } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import { Icon } from '@/components/common/Icon'
import { Rows, SwitchRow } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { FULL_DAY, openHours, type DayHours, type HostRules } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import type { SaveRules } from '@/hooks/visits/useAvailabilityEditor'
import { withBreak } from '@/lib/visits/breaks'
import { formatHours } from '@/lib/visits/times'
import { cn } from '@/utils/classes'

import { BreakFields } from './BreakFields'
import { HoursFields } from './HoursFields'

const NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0].map((value) => ({ value, name: NAMES[value] ?? '' }))
const DAY_CHIPS = MONDAY_FIRST.map(({ value, name }) => ({ value, label: name.slice(0, 3) }))

interface Props {
  weekly: HostRules['weekly']
  save: SaveRules
}

export function WeeklyHours({ weekly, save }: Props): ReactElement {
  const sheet = useDisclosure()
  const [days, setDays] = useState<number[]>([])
  const [hours, setHours] = useState<DayHours>(FULL_DAY)
  const [isOpen, setOpen] = useState(true)

  function edit(day: number): void {
    setDays([day])
    setHours(weekly[day] ?? FULL_DAY)
    setOpen(weekly[day] !== null)
    sheet.open()
  }

  async function apply(): Promise<void> {
    const chosen = isOpen ? hours : null
    await save({ weekly: weekly.map((was, day) => (days.includes(day) ? chosen : was)) })
    sheet.onClose()
  }

  return (
    <Section title="Weekly hours" className="gap-1">
      <Rows>
        {MONDAY_FIRST.map(({ value: day, name }) => {
          const own = weekly[day]
          const parts = own ? openHours(own).map(formatHours) : ['No visits']
          return (
            <Touchable
              key={day}
              aria-label={`${name}, ${parts.join(' and ')}`}
              onPress={() => edit(day)}
              className="flex-row items-center gap-2 py-2">
              <Text className={cn('flex-1 font-medium', !own && 'text-muted')}>{name}</Text>
              <Text variant={own ? 'label' : 'detail'} className="text-right">
                {parts.join('\n')}
              </Text>
              <Icon name="chevron-forward" size={18} color="outline" />
            </Touchable>
          )
        })}
      </Rows>
      <Sheet
        {...sheet}
        title="Weekly hours"
        offlineReason="Reconnect to save this."
        footer={<Button needsNetwork label="Save" disabled={!days.length} onPress={apply} />}>
        <Field label="On these days">
          <MultiChips label="Days" options={DAY_CHIPS} value={days} onChange={setDays} />
        </Field>
        <SwitchRow label="Take visits" value={isOpen} onChange={setOpen} />
        {isOpen && (
          <>
            <HoursFields
              value={hours}
              onChange={(next) => setHours(withBreak(next, hours.break))}
            />
            <BreakFields value={hours} onChange={setHours} />
          </>
        )}
      </Sheet>
    </Section>
  )
}
