import type { ReactElement } from 'react'

import { UnfoldingField } from '@/components/common/PickerFields'
import { OptionRows } from '@/components/tickets/OptionRows'
import { CATEGORY_LABELS, type TicketCategory } from '@/contract/ticket-categories'
import { useTicketCandidatesQuery } from '@/lib/api/tickets'

const LATER = 'Decide each time'

interface Props {
  category: TicketCategory | undefined
  value: string | null
  onChange: (assigneeId: string | null) => void
  error?: string
}

export function AssigneeField({ category, value, onChange, error }: Props): ReactElement {
  const people = useTicketCandidatesQuery({ category }).data?.items ?? []
  const options = people.map(({ id, name, trades }) => ({
    value: id,
    label: name,
    detail: trades.map((trade) => CATEGORY_LABELS[trade]).join(', ')
  }))
  return (
    <UnfoldingField
      label="Who does it (optional)"
      icon="person-outline"
      placeholder={LATER}
      chosen={people.find(({ id }) => id === value)?.name}
      error={error}>
      {(fold) => (
        <OptionRows<string | null>
          label="Who does it"
          options={[{ value: null, label: LATER }, ...options]}
          value={value}
          onChange={(id) => {
            onChange(id)
            fold()
          }}
        />
      )}
    </UnfoldingField>
  )
}
