import type { ReactElement } from 'react'
import { Controller, useFormState, useWatch } from 'react-hook-form'

import type { Option } from '@/components/common/Chip'
import { FormChips } from '@/components/common/FormFields'
import { PhotoPicker } from '@/components/common/PhotoPicker'
import { TimeField } from '@/components/common/PickerFields'
import { Section } from '@/components/common/Section'
import { EARLIEST_VISIT, LATEST_VISIT_END, type PropertyStatus } from '@/contract/properties'
import type { ListingEditor } from '@/hooks/listings/useListingEditor'

import { AmenitiesField } from './AmenitiesField'

const statusOptions: Option<PropertyStatus>[] = [
  { value: 'available', label: 'Available' },
  { value: 'unavailable', label: 'Unavailable' },
  { value: 'draft', label: 'Draft' }
]

const STATUS_HINTS: Record<PropertyStatus, string> = {
  available: 'Tenants can find it, visit it and book it.',
  unavailable:
    'Tenants can see it, but cannot book it or ask for a visit. Waiting visit requests are declined.',
  draft: 'Hidden from tenants, unless they have booked it.'
}

const HOURS = [
  ['slotStart', 'Visits from'],
  ['slotEnd', 'Visits until']
] as const

export function PublishFields({
  editor: { form, photos }
}: {
  editor: ListingEditor
}): ReactElement {
  const { control } = form
  const { errors } = useFormState({ control })
  const status = useWatch({ control, name: 'status' })
  return (
    <>
      <PhotoPicker
        reorderable
        draft={photos}
        label="Photos"
        error={status === 'draft' && !photos.photos.length ? undefined : errors.photos?.message}
      />
      <Section ruled>
        <FormChips
          form={form}
          name="status"
          label="Status"
          options={statusOptions}
          hint={STATUS_HINTS[status]}
        />
      </Section>
      <Section ruled title="Amenities">
        <AmenitiesField form={form} />
      </Section>
      <Section ruled title="Visiting hours" className="gap-4">
        {HOURS.map(([name, label]) => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={{ deps: 'slotEnd' }}
            render={({ field: { value, onChange }, fieldState }) => (
              <TimeField
                label={label}
                min={EARLIEST_VISIT}
                max={LATEST_VISIT_END}
                value={value}
                onChange={onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </Section>
    </>
  )
}
