import type { ReactElement } from 'react'
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form'

import { ChoiceChips, MultiChips, type Option } from './Chip'
import { Field, type FieldProps } from './Field'
import { SwitchRow } from './Row'
import { RupeeField, type RupeeFieldProps } from './RupeeField'
import { TextField, type TextFieldProps } from './TextField'

interface Bound<Values extends FieldValues> {
  form: { control: Control<Values> }
  name: Path<Values>
}

export function FormText<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState
  } = useController({ control: form.control, name })
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  )
}

export function FormRupees<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values> & Omit<RupeeFieldProps, 'value' | 'onChange'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState
  } = useController({ control: form.control, name })
  return (
    <RupeeField
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  )
}

interface ChipsProps extends FieldProps {
  options: readonly Option<unknown>[]
  multiple?: boolean
}

export function FormChips<Values extends FieldValues>({
  form,
  name,
  options,
  multiple = false,
  ...props
}: Bound<Values> & ChipsProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name })
  const chips = { label: props.label, options, value: field.value, onChange: field.onChange }
  return (
    <Field error={fieldState.error?.message} {...props}>
      {multiple ? <MultiChips<unknown> {...chips} /> : <ChoiceChips<unknown> {...chips} />}
    </Field>
  )
}

export function FormSwitch<Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values> & { label: string; detail?: string }): ReactElement {
  const { field } = useController({ control: form.control, name })
  return <SwitchRow value={!!field.value} onChange={field.onChange} {...props} />
}
