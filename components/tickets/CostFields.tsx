import type { ReactElement } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'

import { FormRupees } from '@/components/common/FormFields'
import { paise } from '@/contract/fields'
import type { Costs } from '@/contract/tickets/inputs'

/** As typed, where a blank is null. */
export const typedCosts = z.object({ partsCost: paise.nullable(), labourCost: paise.nullable() })
type TypedCosts = z.input<typeof typedCosts>

export const costsOf = ({ partsCost, labourCost }: TypedCosts): Costs => ({
  partsCost: partsCost ?? 0,
  labourCost: labourCost ?? 0
})

export function CostFields<Values extends FieldValues & TypedCosts>({
  form
}: {
  form: { control: Control<Values> }
}): ReactElement {
  const field = { form, placeholder: '0', className: 'flex-1' }
  return (
    <View className="flex-row gap-2">
      <FormRupees {...field} name={'partsCost' as Path<Values>} label="Parts" />
      <FormRupees {...field} name={'labourCost' as Path<Values>} label="Labour" />
    </View>
  )
}
