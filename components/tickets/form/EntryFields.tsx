import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'

import { ChoiceChips } from '@/components/common/Chip'
import { Field } from '@/components/common/Field'
import type { TypedTicket } from '@/contract/tickets/inputs'
import { ENTRY_LABELS, entryPermissions } from '@/contract/tickets/terms'
import { formatHours } from '@/lib/tickets/phrases'

import { OptionRows } from '../OptionRows'

const PERMISSIONS = entryPermissions.map((value) => ({ value, label: ENTRY_LABELS[value] }))

const HOURS = [
  { value: null, label: 'Any time' },
  { value: { from: '08:00', to: '12:00' }, label: 'Morning' },
  { value: { from: '12:00', to: '17:00' }, label: 'Afternoon' },
  { value: { from: '17:00', to: '21:00' }, label: 'Evening' }
]

export function EntryFields({ control }: { control: Control<TypedTicket> }): ReactElement {
  const permission = useController({ control, name: 'entryPermission' }).field
  const hours = useController({ control, name: 'entryHours' }).field
  // A draft comes back from storage as a copy, which the chips would not know as their own.
  const chosen = HOURS.find(({ value }) => value?.from === hours.value?.from)?.value
  return (
    <>
      <Field label="May staff come in?">
        <OptionRows
          label="Entry"
          options={PERMISSIONS}
          value={permission.value}
          onChange={permission.onChange}
        />
      </Field>
      <Field label="Preferred hours" hint={chosen ? formatHours(chosen) : undefined}>
        <ChoiceChips
          label="Preferred hours"
          options={HOURS}
          value={chosen}
          onChange={hours.onChange}
        />
      </Field>
    </>
  )
}
