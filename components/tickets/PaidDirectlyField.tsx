import type { ReactElement } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'

import { FormChips } from '@/components/common/FormFields'

const OPTIONS = [
  { value: 'nothing', label: 'Nothing' },
  { value: 'parts', label: 'The parts' },
  { value: 'all', label: 'All of it' }
]

interface Props<Values extends FieldValues> {
  form: { control: Control<Values> }
  /** The worker's name, or "you". */
  owedTo: string | null
}

/** For the team, on a job that the owner did not do. */
export function PaidDirectlyField<Values extends FieldValues>({
  form,
  owedTo
}: Props<Values>): ReactElement {
  return (
    <FormChips
      form={form}
      name={'paidDirectly' as Path<Values>}
      label="Paid directly by the owner"
      hint={`Whatever is left is owed to ${owedTo}.`}
      options={OPTIONS}
    />
  )
}
