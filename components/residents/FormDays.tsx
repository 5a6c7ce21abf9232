import type { ReactElement } from 'react'
import { useController, type Control, type Path } from 'react-hook-form'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { DayField } from '@/components/common/PickerFields'
import { dayOf } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'
import { NO_LAST_DAY } from '@/lib/residents/wording'

/** A stay's first day, and its last if it has one. */
export function FormDays<Values extends { startDate?: string | null; endDate?: string | null }>({
  form: { control }
}: {
  form: { control: Control<Values> }
}): ReactElement {
  const today = dayOf(useNow())
  const first = useController({ control, name: 'startDate' as Path<Values> })
  const last = useController({ control, name: 'endDate' as Path<Values> })
  return (
    <>
      <DayField
        label="Living there from"
        value={first.field.value as string}
        onChange={first.field.onChange}
        error={first.fieldState.error?.message}
      />
      <View>
        <DayField
          label="Last day (optional)"
          placeholder={NO_LAST_DAY}
          min={today}
          value={last.field.value as string | null}
          onChange={last.field.onChange}
          error={last.fieldState.error?.message}
        />
        {!!last.field.value && (
          <Button
            small
            variant="link"
            label="Remove the last day"
            onPress={() => last.field.onChange(null)}
            className="-ml-2 self-start"
          />
        )}
      </View>
    </>
  )
}
