import type { ReactElement } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'

import { FormRupees } from '@/components/common/FormFields'
import { paise } from '@/contract/fields'
import type { Costs } from '@/contract/tickets/inputs'

/** As typed, where a blank is null. */
export const typedCosts = z.object({ partsCost: paise.nullable(), labourCost: paise.nullable() })
export type TypedCosts = z.input<typeof typedCosts>

/** A blank is nothing spent. A cost that is left out stays out, and so stays as it was saved. */
export const costsOf = ({ partsCost, labourCost }: Partial<TypedCosts>): Costs => ({
  partsCost: partsCost === null ? 0 : partsCost,
  labourCost: labourCost === null ? 0 : labourCost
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
