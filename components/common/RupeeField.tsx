import { useState, type ReactElement } from 'react'

import { formatRupees, parseRupees } from '@/contract/money'
import { isBlank } from '@/contract/typed'

import { TextField, type TextFieldProps } from './TextField'

/** Paise. Blank is null. Text that is no amount stays text, which a draft keeps and a schema refuses. */
export type TypedAmount = number | string | null

export interface RupeeFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: TypedAmount | undefined
  onChange: (amount: TypedAmount) => void
}

const toAmount = (typed: string): TypedAmount =>
  isBlank(typed) ? null : (parseRupees(typed) ?? typed)
const toText = (amount: TypedAmount | undefined): string =>
  typeof amount === 'number' ? formatRupees(amount).replace('₹', '') : (amount ?? '')

export function RupeeField({
  value,
  onChange,
  error,
  onBlur,
  ...field
}: RupeeFieldProps): ReactElement {
  const [typed, setTyped] = useState(toText(value))
  // What was typed stays as it is, unless the value has been set from outside.
  const text = toAmount(typed) === (value ?? null) ? typed : toText(value)
  const unreadable = typeof value === 'string'

  return (
    <TextField
      prefix="₹"
      inputMode="decimal"
      value={text}
      error={error && (unreadable || !text ? 'Enter an amount in rupees, such as 15,000' : error)}
      onChangeText={(next) => {
        setTyped(next)
        onChange(toAmount(next))
      }}
      onBlur={(event) => {
        setTyped(toText(value))
        onBlur?.(event)
      }}
      {...field}
    />
  )
}
