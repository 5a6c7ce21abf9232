import { useState, type ReactElement } from 'react'

import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { EndlessList } from '@/components/common/EndlessList'
import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { OwnListingCard } from '@/components/listings/OwnListingCard'
import type { PropertySummary } from '@/contract/properties'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useDeletePropertyMutation, useOwnPropertiesInfiniteQuery } from '@/lib/api/properties'
import { openLink } from '@/lib/navigation'
import { toast } from '@/lib/toast'

const addListing = (): void => openLink('/properties/new')

export default function OwnListingsScreen(): ReactElement {
  const query = useOwnPropertiesInfiniteQuery({})
  const [remove] = useDeletePropertyMutation()
  const [chosen, setChosen] = useState<PropertySummary>()
  const question = useDisclosure()
  const isEmpty = query.data?.pages[0]?.items.length === 0

  function askToDelete(listing: PropertySummary): void {
    setChosen(listing)
    question.open()
  }

  async function deleteListing(id: string): Promise<void> {
    await remove({ id }).unwrap()
    toast.success('Listing deleted')
  }

  return (
    <Screen
      title="Properties"
      scroll={false}
      actions={
        !isEmpty && (
          <IconButton variant="primary" icon="add" label="Add listing" onPress={addListing} />
        )
      }>
      <EndlessList
        query={query}
        skeleton="photos"
        renderItem={(listing) => (
          <OwnListingCard listing={listing} onDelete={() => askToDelete(listing)} />
        )}
        empty={{
          icon: 'business-outline',
          title: 'No listings yet',
          message: 'Add a PG, flat, house or mansion, and tenants can find it at once.',
          action: { label: 'Add listing', icon: 'add', onPress: addListing }
        }}
      />
      {chosen && (
        <ConfirmDialog
          {...question}
          danger
          needsNetwork
          title="Delete this listing?"
          message={`Tenants will no longer find “${chosen.title}”, and its coming visits will be cancelled. Past bookings and payments stay.`}
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={() => deleteListing(chosen.id)}
        />
      )}
    </Screen>
  )
}
