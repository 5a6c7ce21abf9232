import type { ReactElement } from 'react'

import { EndlessList } from '@/components/common/EndlessList'
import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { OwnListingCard } from '@/components/listings/OwnListingCard'
import { useOwnPropertiesInfiniteQuery } from '@/lib/api/properties'
import { openLink } from '@/lib/navigation'

const addListing = (): void => openLink('/properties/new')

export default function OwnListingsScreen(): ReactElement {
  const query = useOwnPropertiesInfiniteQuery({})
  const isEmpty = query.data?.pages[0]?.items.length === 0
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
        renderItem={(listing) => <OwnListingCard listing={listing} />}
        empty={{
          icon: 'business-outline',
          title: 'No listings yet',
          message: 'Add a PG, flat, house or mansion, and tenants can find it at once.',
          action: { label: 'Add listing', icon: 'add', onPress: addListing }
        }}
      />
    </Screen>
  )
}
