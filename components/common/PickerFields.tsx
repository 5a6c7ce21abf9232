import over from 'lodash/over'
import { useState, type ReactElement, type ReactNode } from 'react'

import { formatDay } from '@/contract/time'
import { cn } from '@/utils/classes'
import { formatTimeOfDay } from '@/utils/time'

import { DayPicker, type DayPickerProps } from './DayPicker'
import { Field, fieldBox, type FieldProps } from './Field'
import { Icon, type IconName } from './Icon'
import { Revealed } from './Scroller'
import { Text } from './Text'
import { TimePicker, type TimePickerProps } from './TimePicker'
import { Touchable } from './Touchable'

interface UnfoldingProps extends FieldProps {
  icon: IconName
  /** The choice in words, if one has been made. */
  chosen: string | null | undefined
  placeholder: string
  children: (fold: () => void) => ReactNode
}

/** A field whose picker opens beneath it, so that it works inside a sheet as well. */
export function UnfoldingField({
  icon,
  chosen,
  placeholder,
  children,
  ...field
}: UnfoldingProps): ReactElement {
  const [open, setOpen] = useState(false)
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${chosen || placeholder}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className={fieldBox({ active: open, invalid: !!field.error })}>
        <Icon name={icon} color="muted" />
        <Text className={cn('flex-1', !chosen && 'text-muted')}>{chosen || placeholder}</Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Touchable>
      {open && <Revealed>{children(() => setOpen(false))}</Revealed>}
    </Field>
  )
}

type PickerField = FieldProps & { placeholder?: string }

export const DayField = ({
  hint,
  error,
  className,
  placeholder = 'Pick a date',
  ...picker
}: DayPickerProps & PickerField): ReactElement => (
  <UnfoldingField
    {...{ hint, error, className, placeholder }}
    label={picker.label}
    icon="calendar-outline"
    chosen={picker.value && formatDay(picker.value, 'ddd D MMM YYYY')}>
    {(fold) => <DayPicker {...picker} onChange={over(picker.onChange, fold)} />}
  </UnfoldingField>
)

export const TimeField = ({
  hint,
  error,
  className,
  placeholder = 'Pick a time',
  ...picker
}: TimePickerProps & PickerField): ReactElement => (
  <UnfoldingField
    {...{ hint, error, className, placeholder }}
    label={picker.label}
    icon="time-outline"
    chosen={picker.value && formatTimeOfDay(picker.value)}>
    {(fold) => <TimePicker {...picker} onChange={over(picker.onChange, fold)} />}
  </UnfoldingField>
)
