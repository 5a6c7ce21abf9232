import { skipToken } from '@reduxjs/toolkit/query'
import { useMemo, type ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { Callout } from '@/components/common/Callout'
import { Field } from '@/components/common/Field'
import { FormText } from '@/components/common/FormFields'
import { Section } from '@/components/common/Section'
import { PinPicker } from '@/components/map/PinPicker'
import { useDebounced } from '@/hooks/common/useDebounced'
import type { ListingForm } from '@/hooks/listings/useListingEditor'
import { useGeocodeQuery } from '@/lib/api/places'
import { localityOf, pinFor } from '@/lib/listings/form'

interface Props {
  form: ListingForm
  verified: boolean
}

export function AddressFields({ form, verified }: Props): ReactElement {
  const { control } = form
  const [address, area, city, postalCode] = useWatch({
    control,
    name: ['address', 'area', 'city', 'postalCode']
  })
  const typed = useMemo(
    () => ({ address, area, city, postalCode }),
    [address, area, city, postalCode]
  )
  const settled = useDebounced(typed)
  const { field, fieldState } = useController({ control, name: 'pin' })
  const { lat, lng } = field.value ?? {}
  const { data, currentData } = useGeocodeQuery(
    settled.city || settled.postalCode ? { ...settled, lat, lng } : skipToken
  )
  const match = data?.match
  const pin = pinFor({ ...typed, pin: field.value }, match)
  const pinWarning = pin?.precision === null ? currentData?.pinWarning : undefined

  return (
    <Section ruled title="Address" className="gap-4">
      {verified && (
        <Callout message="Changing the address or the pin removes the verified tick until we check again." />
      )}
      <FormText
        form={form}
        name="address"
        label="Street address"
        placeholder="Flat, building and street"
        autoCapitalize="words"
      />
      <FormText
        form={form}
        name="area"
        label="Area"
        hint="The neighbourhood that tenants search for."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <View className="flex-row gap-3">
        <FormText
          form={form}
          name="city"
          label="City"
          autoCapitalize="words"
          autoCorrect={false}
          className="flex-[3]"
        />
        <FormText
          form={form}
          name="postalCode"
          label="PIN code"
          inputMode="numeric"
          className="flex-[2]"
        />
      </View>
      {!!match?.warning && <Callout tone="warning" message={match.warning} />}
      <Field label="Pin on the map" error={pin ? undefined : fieldState.error?.message}>
        <PinPicker
          point={pin?.point ?? null}
          precision={pin?.precision}
          warning={pinWarning}
          onChange={({ lat, lng }) => field.onChange({ lat, lng, locality: localityOf(typed) })}
        />
      </Field>
    </Section>
  )
}
