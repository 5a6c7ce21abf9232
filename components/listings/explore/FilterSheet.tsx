import { useState, type ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { MultiChips } from '@/components/common/Chip'
import { DayField } from '@/components/common/PickerFields'
import { SwitchRow } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { Sheet } from '@/components/common/Sheet'
import { lastStartDate } from '@/contract/bookings/stays'
import { commonAmenities } from '@/contract/properties'
import { dayOf } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'
import { useRefusalInView } from '@/hooks/common/useRefusalInView'
import { budgetErrors, NO_FILTERS, type Filters } from '@/lib/listings/search'

import { amenityOption, typeOptions } from '../options'
import { BudgetFields, readBudget, type TypedBudget } from './BudgetFields'

const amenityOptions = commonAmenities.map(amenityOption)

type Edits = Partial<Omit<Filters, keyof TypedBudget> & TypedBudget>

interface Props {
  visible: boolean
  onClose: () => void
  filters: Filters
  onApply: (filters: Filters) => void
}

export function FilterSheet({ visible, onClose, filters, onApply }: Props): ReactElement {
  const today = dayOf(useNow())
  const [edits, setEdits] = useState<Edits>({})
  const [refused, setRefused] = useState(false)
  const shown = { ...filters, ...edits }
  const budget = readBudget(shown)
  const errors = budgetErrors(budget)
  const showRefusal = useRefusalInView()
  const edit = (changes: Edits): void => setEdits({ ...edits, ...changes })

  function close(): void {
    setEdits({})
    setRefused(false)
    onClose()
  }

  function apply(): void {
    const refusal = errors.minRent ?? errors.maxRent
    if (refusal) {
      setRefused(true)
      return showRefusal(refusal)
    }
    onApply({ ...shown, ...budget })
    close()
  }

  return (
    <Sheet
      visible={visible}
      onClose={close}
      title="Filters"
      footer={
        <ButtonRow>
          <Button variant="outline" label="Clear all" onPress={() => setEdits(NO_FILTERS)} />
          <Button label="Show homes" onPress={apply} />
        </ButtonRow>
      }>
      <Section title="Monthly rent">
        <BudgetFields budget={shown} errors={refused ? errors : {}} onChange={edit} />
      </Section>
      <Section ruled title="Type">
        <MultiChips
          label="Type"
          options={typeOptions}
          value={shown.types}
          onChange={(types) => edit({ types })}
        />
      </Section>
      <Section ruled className="gap-1">
        <DayField
          label="Available from"
          placeholder="Any date"
          min={today}
          max={lastStartDate(today)}
          value={shown.availableFrom}
          onChange={(availableFrom) => edit({ availableFrom })}
        />
        {!!shown.availableFrom && (
          <Button
            small
            variant="link"
            label="Clear the date"
            onPress={() => edit({ availableFrom: null })}
            className="self-end"
          />
        )}
        <SwitchRow
          label="Verified only"
          detail="Homes that our team has checked"
          value={shown.verified}
          onChange={(verified) => edit({ verified })}
        />
      </Section>
      <Section ruled title="Amenities">
        <MultiChips
          label="Amenities"
          options={amenityOptions}
          value={shown.amenities}
          onChange={(amenities) => edit({ amenities })}
        />
      </Section>
    </Sheet>
  )
}
