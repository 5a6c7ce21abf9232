import unionBy from 'lodash/unionBy'
import { useState, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'

import { MultiChips } from '@/components/common/Chip'
import { IconButton } from '@/components/common/IconButton'
import { TextField } from '@/components/common/TextField'
import { amenityKey, commonAmenities, MAX_AMENITY_LENGTH } from '@/contract/properties'
import { isBlank } from '@/contract/typed'
import type { ListingForm } from '@/hooks/listings/useListingEditor'

import { amenityOption } from '../options'

export function AmenitiesField({ form }: { form: ListingForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'amenities' })
  const [typed, setTyped] = useState('')
  const chosen = field.value
  const asChosen = (name: string): string =>
    chosen.find((each) => amenityKey(each) === amenityKey(name)) ?? name
  const offered = unionBy(commonAmenities.map(asChosen), chosen, amenityKey)

  function addTyped(): void {
    if (!isBlank(typed)) field.onChange(unionBy(chosen, [typed.trim()], amenityKey))
    setTyped('')
  }

  return (
    <>
      <MultiChips
        label="Amenities"
        options={offered.map(amenityOption)}
        value={chosen}
        onChange={field.onChange}
      />
      <View className="flex-row gap-2">
        <TextField
          label="Another amenity"
          placeholder="Such as a study room"
          maxLength={MAX_AMENITY_LENGTH}
          value={typed}
          error={fieldState.error?.message}
          onChangeText={setTyped}
          onSubmitEditing={addTyped}
          onBlur={addTyped}
          className="flex-1"
        />
        <IconButton
          variant="soft"
          icon="add"
          label="Add this amenity"
          onPress={addTyped}
          className="mt-7 h-14 w-14 rounded-2xl"
        />
      </View>
    </>
  )
}
