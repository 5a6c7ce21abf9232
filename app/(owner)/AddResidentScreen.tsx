import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { ResidentForm } from '@/components/residents/ResidentForm'
import { useParams } from '@/hooks/common/useParams'
import { useEveryOwnListing } from '@/hooks/staff/useEveryOwnListing'
import { openLink } from '@/lib/navigation'

const TITLE = 'Add resident'

export default function AddResidentScreen(): ReactElement {
  const { propertyId } = useParams<{ propertyId?: string }>()
  const query = useEveryOwnListing()

  return (
    <QueryScreen title={TITLE} query={query} skeleton="rows">
      {({ pages }) => {
        const homes = pages.flatMap(({ items }) => items).filter(({ status }) => status !== 'draft')
        if (homes.length) return <ResidentForm properties={homes} propertyId={propertyId} />
        return (
          <Screen title={TITLE}>
            <EmptyState
              icon="business-outline"
              title="Add the property first"
              message="A resident needs a listing that is not a draft. Save it as unavailable if it should take no bookings."
              action={{ label: 'Go to Properties', onPress: () => openLink('/properties') }}
            />
          </Screen>
        )
      }}
    </QueryScreen>
  )
}
