import type { ReactElement } from 'react'

import { Field } from '@/components/common/Field'
import { urgencies, URGENCY_LABELS, type Urgency } from '@/contract/tickets/terms'

import { OptionRows } from './OptionRows'

const EXAMPLES: Record<Urgency, string> = {
  emergency: 'Flooding, sparks, no water or power',
  normal: 'Gets in the way of daily life',
  low: 'Can wait a week'
}

const options = urgencies.map((value) => ({
  value,
  label: URGENCY_LABELS[value],
  detail: EXAMPLES[value]
}))

interface Props {
  value: Urgency | undefined
  onChange: (urgency: Urgency) => void
}

export const UrgencyChoice = (choice: Props): ReactElement => (
  <Field label="How urgent is it?">
    <OptionRows label="Urgency" options={options} {...choice} />
  </Field>
)
