import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { RestoredDraft } from '@/components/common/RestoredDraft'
import { Screen } from '@/components/common/Screen'
import { SetAsideDraft } from '@/components/common/SetAsideDraft'
import type { Property } from '@/contract/properties'
import { useListingEditor } from '@/hooks/listings/useListingEditor'
import type { ListingValues } from '@/lib/listings/form'
import { photoDraftKey } from '@/lib/photos/photoDraft'

import { AddressFields } from './AddressFields'
import { FactsFields } from './FactsFields'
import { PublishFields } from './PublishFields'

const FIELD_NAMES: Record<keyof ListingValues, string> = {
  type: 'type',
  title: 'title',
  description: 'description',
  bedrooms: 'rooms or beds',
  rentMonthly: 'rent',
  nightlyRate: 'nightly rate',
  deposit: 'deposit',
  address: 'address',
  area: 'address',
  city: 'address',
  postalCode: 'address',
  pin: 'pin',
  photos: 'photos',
  amenities: 'amenities',
  slotStart: 'visiting hours',
  slotEnd: 'visiting hours',
  status: 'status'
}

export function Editor({ listing }: { listing?: Property }): ReactElement {
  const editor = useListingEditor(listing)
  const { form, step, draftKey } = editor
  const photosKey = photoDraftKey(draftKey)
  const frame = { title: listing ? 'Edit listing' : 'New listing', onBack: editor.back }

  // Each step has its own key, so that it opens scrolled to the top.
  return step === 1 ? (
    <Screen
      key={step}
      {...frame}
      subtitle="Step 1 of 2 · Details"
      footer={<Button label="Next" onPress={editor.next} />}>
      {editor.resumed && (
        <RestoredDraft
          draftKeys={[draftKey, photosKey]}
          names={listing && { ...FIELD_NAMES, [photosKey]: FIELD_NAMES.photos }}
          onDiscard={editor.startAgain}
        />
      )}
      <SetAsideDraft form={form} draftKey={draftKey} names={FIELD_NAMES} />
      <FactsFields form={form} />
      <AddressFields form={form} verified={!!listing?.verified} />
    </Screen>
  ) : (
    <Screen
      key={step}
      {...frame}
      subtitle="Step 2 of 2 · Photos and more"
      offlineReason="Reconnect to save. Your work is kept on this device."
      footer={
        <ButtonRow>
          <Button variant="outline" label="Previous" onPress={editor.back} />
          <Button needsNetwork label="Save listing" onPress={form.submit} />
        </ButtonRow>
      }>
      <PublishFields editor={editor} />
    </Screen>
  )
}
