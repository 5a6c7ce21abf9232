import isEqual from 'lodash/isEqual'
import map from 'lodash/map'
import noop from 'lodash/noop'
import omit from 'lodash/omit'
import { useEffect, useState } from 'react'
import type { FieldErrors } from 'react-hook-form'

import type { Point } from '@/contract/geo'
import { MAX_LISTING_PHOTOS, type Property } from '@/contract/properties'
import { getVisitSettings, visitReviewPath } from '@/contract/visits'
import { useApiForm, type ApiForm } from '@/hooks/common/useApiForm'
import { usePhotoDraft, type PhotoDraft } from '@/hooks/common/usePhotoDraft'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { call } from '@/lib/api/call'
import { isApiError, type ApiError } from '@/lib/api/errors'
import { useLazyGeocodeQuery } from '@/lib/api/places'
import { useCreatePropertyMutation, useUpdatePropertyMutation } from '@/lib/api/properties'
import { firstMessage } from '@/lib/forms/errors'
import {
  anyInFirstStep,
  asShown,
  BLANK_LISTING,
  editorSchema,
  LOCATION_FIELDS,
  pinFor,
  valuesOf,
  type ListingValues
} from '@/lib/listings/form'
import { openLink } from '@/lib/navigation'
import { readDraft } from '@/lib/offline/drafts'
import { photoDraftKey } from '@/lib/photos/photoDraft'
import { toast } from '@/lib/toast'
import { hasVisitsToReview } from '@/lib/visits/review'
import { plural } from '@/utils/text'

import { useSavedPhotosFollowed } from './useSavedPhotosFollowed'

export type ListingForm = ApiForm<ListingValues>

export interface ListingEditor {
  form: ListingForm
  draftKey: string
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

const warnOfPin = (id: string, warning: string): void =>
  toast.info('Saved, but check the pin', {
    body: warning,
    action: { label: 'Move it', onPress: () => openLink(`/properties/${id}/edit`) }
  })

/** Edits the listing, or adds one. What is typed and picked stays on the device until it is saved. */
export function useListingEditor(listing?: Property): ListingEditor {
  const draftKey = `listing:${listing?.id ?? 'new'}`
  const hasDraft = (): boolean => !!(readDraft(draftKey) ?? readDraft(photoDraftKey(draftKey)))
  const [step, setStep] = useState<1 | 2>(1)
  const [resumed, setResumed] = useState(hasDraft)
  const photos = usePhotoDraft(draftKey, { max: MAX_LISTING_PHOTOS, existing: listing?.photos })
  useSavedPhotosFollowed(draftKey, listing?.photos)
  const { goBack, replaceLink } = useScreenLinks()
  const [geocode] = useLazyGeocodeQuery()
  const [create] = useCreatePropertyMutation()
  const [update] = useUpdatePropertyMutation()

  async function locate(values: ListingValues): Promise<Point> {
    const { address, area, city, postalCode } = values
    const { match } = await geocode({ address, area, city, postalCode }, true).unwrap()
    const point = pinFor(values, match)?.point
    if (!point) throw PIN_MISSING
    return point
  }

  async function add(values: ListingValues): Promise<Property> {
    const fields = {
      ...omit(values, 'pin'),
      ...(await locate(values)),
      deposit: values.deposit ?? 0
    }
    return create({ ...fields, photos: await photos.upload() }).unwrap()
  }

  /** Sends only what was changed here, so that it cannot undo a save made elsewhere. */
  async function change(
    { id, photos: saved }: Property,
    values: ListingValues,
    changes: Partial<ListingValues>
  ): Promise<Property> {
    const hasMoved = LOCATION_FIELDS.some((field) => field in changes)
    const point = hasMoved ? await locate(values) : {}
    const urls = await photos.upload()
    const shown = readDraft<{ id: string }[]>(photoDraftKey(draftKey)) ?? saved
    const hasNewPhotos = !isEqual(map(shown, 'id'), map(saved, 'id'))
    return update({
      id,
      ...omit(changes, 'pin'),
      ...point,
      deposit: changes.deposit === null ? 0 : changes.deposit,
      nightlyRate: values.type === 'mansion' ? changes.nightlyRate : undefined,
      photos: hasNewPhotos ? urls : undefined
    }).unwrap()
  }

  async function save(values: ListingValues, changes: Partial<ListingValues>): Promise<void> {
    const { id, pinWarning } = await (listing
      ? change(listing, values, changes)
      : add(asShown(values)))
    photos.clearSent()
    const isPublished = values.status === 'available' && listing?.status !== 'available'
    if (pinWarning) warnOfPin(id, pinWarning)
    else toast.success(isPublished ? 'Your listing is live' : 'Listing saved')
    if (listing && (values.slotStart > listing.slotStart || values.slotEnd < listing.slotEnd)) {
      // The listing's own screen shows them too, so a failure here loses nothing.
      warnOfCollisions(listing.id).catch(noop)
    }
    const isPaused = listing?.status === 'available' && values.status !== 'available'
    if (isPaused && (await hasVisitsToReview(listing.id))) replaceLink(visitReviewPath(listing.id))
    else goBack()
  }

  const form = useApiForm({
    schema: editorSchema(photos.photos),
    defaultValues: listing ? valuesOf(listing) : BLANK_LISTING,
    editsRecord: !!listing,
    draftKey,
    onSubmit: (values, changes) =>
      save(values, changes).catch((error: unknown) => {
        if (isApiError(error) && anyInFirstStep(error.fields ?? {})) setStep(1)
        throw error
      })
  })

  async function next(): Promise<void> {
    let errors: FieldErrors = {}
    await form.handleSubmit(noop, (found) => (errors = found))()
    if (anyInFirstStep(errors)) return form.showRefusal(firstMessage(errors))
    form.clearErrors()
    setStep(2)
  }

  const { clearErrors } = form
  const photoCount = photos.photos.length
  useEffect(() => clearErrors('photos'), [clearErrors, photoCount])

  return {
    form,
    draftKey,
    photos,
    step,
    resumed,
    next,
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
