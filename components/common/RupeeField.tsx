import { useState, type ReactElement } from 'react'

import { formatRupees, parseRupees } from '@/contract/money'

import { TextField, type TextFieldProps } from './TextField'

type Paise = number | null | undefined

export interface RupeeFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Paise. Blank is null, and text that is no amount is NaN, which every schema refuses. */
  value: Paise
  onChange: (paise: number | null) => void
}

const toPaise = (typed: string): number | null =>
  typed.trim() ? (parseRupees(typed) ?? NaN) : null
const toText = (paise: Paise): string =>
  typeof paise === 'number' && !Number.isNaN(paise) ? formatRupees(paise).replace('₹', '') : ''

export function RupeeField({
  value,
  onChange,
  error,
  onBlur,
  ...field
}: RupeeFieldProps): ReactElement {
  const [typed, setTyped] = useState(toText(value))
  // What was typed stays as it is, unless the value has been set from outside.
  const text = Object.is(toPaise(typed), value ?? null) ? typed : toText(value)
  const unreadable = Number.isNaN(value)

  return (
    <TextField
      prefix="₹"
      inputMode="decimal"
      value={text}
      error={error && (unreadable || !text ? 'Enter an amount in rupees, such as 15,000' : error)}
      onChangeText={(next) => {
        setTyped(next)
        onChange(toPaise(next))
      }}
      onBlur={(event) => {
        if (!unreadable) setTyped(toText(value))
        onBlur?.(event)
      }}
      {...field}
    />
  )
}
