import noop from 'lodash/noop'
import { useEffect, useState } from 'react'

import { MAX_LISTING_PHOTOS, type Property } from '@/contract/properties'
import { getVisitSettings } from '@/contract/visits'
import { useApiForm, type ApiForm } from '@/hooks/common/useApiForm'
import { usePhotoDraft, type PhotoDraft } from '@/hooks/common/usePhotoDraft'
import { call } from '@/lib/api/call'
import { isApiError, type ApiError } from '@/lib/api/errors'
import { useLazyGeocodeQuery } from '@/lib/api/places'
import { useCreatePropertyMutation, useUpdatePropertyMutation } from '@/lib/api/properties'
import {
  anyInFirstStep,
  BLANK_LISTING,
  editorSchema,
  pinFor,
  valuesOf,
  type ListingValues
} from '@/lib/listings/form'
import { goBack, openLink } from '@/lib/navigation'
import { readDraft } from '@/lib/offline/drafts'
import { photoDraftKey } from '@/lib/photos/photoDraft'
import { toast } from '@/lib/toast'
import { plural } from '@/utils/text'

export type ListingForm = ApiForm<ListingValues>

export interface ListingEditor {
  form: ListingForm
  photos: PhotoDraft
  step: 1 | 2
  /** Whether it opened on work that was left unsaved. */
  resumed: boolean
  next: () => Promise<void>
  back: () => void
  startAgain: () => void
}

const NO_PIN = 'We could not find this address. Tap the map to place the pin.'
const PIN_MISSING: ApiError = {
  status: 400,
  code: 'invalid',
  message: NO_PIN,
  fields: { pin: NO_PIN }
}

async function warnOfCollisions(id: string): Promise<void> {
  const { collisions } = await call(getVisitSettings, { id })
  if (collisions.length === 0) return
  toast.info(`Saved, with ${plural(collisions.length, 'confirmed visit')} outside the new hours`, {
    action: { label: 'Review', onPress: () => openLink(`/properties/${id}/visit-settings`) }
  })
}

/** Edits the listing, or adds one. What is typed and picked stays on the device until it is saved. */
export function useListingEditor(listing?: Property): ListingEditor {
  const draftKey = `listing:${listing?.id ?? 'new'}`
  const hasDraft = (): boolean => !!(readDraft(draftKey) ?? readDraft(photoDraftKey(draftKey)))
  const [step, setStep] = useState<1 | 2>(1)
  const [resumed, setResumed] = useState(hasDraft)
  const photos = usePhotoDraft(draftKey, { max: MAX_LISTING_PHOTOS, existing: listing?.photos })
  const [geocode] = useLazyGeocodeQuery()
  const [create] = useCreatePropertyMutation()
  const [update] = useUpdatePropertyMutation()

  async function save({ pin, ...values }: ListingValues): Promise<void> {
    const { address, area, city, postalCode } = values
    const { match } = await geocode({ address, area, city, postalCode }, true).unwrap()
    const point = pinFor({ ...values, pin }, match)?.point
    if (!point) throw PIN_MISSING

    const body = {
      ...values,
      ...point,
      deposit: values.deposit ?? 0,
      photos: await photos.upload()
    }
    await (listing ? update({ id: listing.id, ...body }) : create(body)).unwrap()
    photos.clear()
    const isPublished = values.status === 'available' && listing?.status !== 'available'
    toast.success(isPublished ? 'Your listing is live' : 'Listing saved')
    if (listing && (values.slotStart > listing.slotStart || values.slotEnd < listing.slotEnd)) {
      // The listing's own screen shows them too, so a failure here loses nothing.
      warnOfCollisions(listing.id).catch(noop)
    }
    goBack()
  }

  const form = useApiForm({
    schema: editorSchema(photos.photos),
    defaultValues: listing ? valuesOf(listing) : BLANK_LISTING,
    draftKey,
    onSubmit: (values) =>
      save(values).catch((error: unknown) => {
        if (isApiError(error) && anyInFirstStep(error.fields ?? {})) {
          setStep(1)
          toast.error(error.message)
        }
        throw error
      })
  })

  const { clearErrors } = form
  const photoCount = photos.photos.length
  useEffect(() => clearErrors('photos'), [clearErrors, photoCount])

  return {
    form,
    photos,
    step,
    resumed,
    next: () =>
      form.handleSubmit(
        () => setStep(2),
        (errors) => {
          if (anyInFirstStep(errors)) return
          clearErrors()
          setStep(2)
        }
      )(),
    back() {
      if (step === 2) return setStep(1)
      if (hasDraft()) toast.info('Not saved yet', { body: 'Your work is kept on this device.' })
      goBack()
    },
    startAgain() {
      form.discard()
      photos.clear()
      setResumed(false)
    }
  }
}
