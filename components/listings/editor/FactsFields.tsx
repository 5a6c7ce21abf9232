import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'

import { FormChips, FormRupees, FormText } from '@/components/common/FormFields'
import { Section } from '@/components/common/Section'
import { Stepper } from '@/components/common/Stepper'
import { TextField } from '@/components/common/TextField'
import { MAX_BEDROOMS } from '@/contract/properties'
import { isBlank, parseCount } from '@/contract/typed'
import type { ListingForm } from '@/hooks/listings/useListingEditor'

import { typeOptions } from '../options'

/** A home's few bedrooms are stepped through. A PG's dozens of beds are typed. */
function SizeField({ form, isPg }: { form: ListingForm; isPg: boolean }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error }
  } = useController({ control: form.control, name: 'bedrooms' })
  if (!isPg && !error && typeof value === 'number') {
    return (
      <Stepper
        label="Bedrooms"
        max={MAX_BEDROOMS}
        value={value}
        onChange={onChange}
        format={(count) => (count ? String(count) : 'Studio')}
      />
    )
  }
  return (
    <TextField
      ref={ref}
      label={isPg ? 'Beds' : 'Bedrooms'}
      hint={isPg ? 'Each bed is booked on its own.' : undefined}
      inputMode="numeric"
      value={value ? String(value) : ''}
      error={error?.message}
      onChangeText={(typed) => onChange(isBlank(typed) ? 0 : (parseCount(typed) ?? typed))}
    />
  )
}

export function FactsFields({ form }: { form: ListingForm }): ReactElement {
  const type = useWatch({ control: form.control, name: 'type' })
  return (
    <>
      <Section title="The home" className="gap-4">
        <FormChips form={form} name="type" label="Type" options={typeOptions} />
        <FormText form={form} name="title" label="Title" placeholder="Sunny 2 BHK near the metro" />
        <SizeField form={form} isPg={type === 'pg'} />
        <FormText
          form={form}
          name="description"
          label="Description"
          placeholder="Rooms, food, what is nearby, and who it suits"
          hint="Optional"
          multiline
        />
      </Section>
      <Section ruled title="Price" className="gap-4">
        <FormRupees
          form={form}
          name="rentMonthly"
          label="Monthly rent"
          suffix={type === 'pg' ? 'per bed' : undefined}
        />
        {type === 'mansion' && (
          <FormRupees
            form={form}
            name="nightlyRate"
            label="Nightly rate"
            hint="Leave it empty if you rent only by the month."
          />
        )}
        <FormRupees form={form} name="deposit" label="Deposit" hint="Leave it empty for none." />
      </Section>
    </>
  )
}
