import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { ResidentForm } from '@/components/residents/ResidentForm'
import { useParams } from '@/hooks/common/useParams'
import { usePosition } from '@/hooks/common/usePosition'
import { useEveryOwnListing } from '@/hooks/staff/useEveryOwnListing'
import { useTicketSitesQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'

const TITLE = 'Add resident'

interface Props {
  propertyId?: string
}

const ForOwner = ({ propertyId }: Props): ReactElement => (
  <QueryScreen title={TITLE} query={useEveryOwnListing()} skeleton="rows">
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

const ForManager = ({ propertyId }: Props): ReactElement => (
  <QueryScreen title={TITLE} query={useTicketSitesQuery()} skeleton="rows">
    {({ items }) => <ResidentForm properties={items} propertyId={propertyId} />}
  </QueryScreen>
)

export default function AddResidentScreen(): ReactElement {
  const { propertyId } = useParams<{ propertyId?: string }>()
  const Form = usePosition() === 'owner' ? ForOwner : ForManager
  return <Form propertyId={propertyId} />
}
