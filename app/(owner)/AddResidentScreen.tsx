import { useEffect, type ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { ResidentForm } from '@/components/residents/ResidentForm'
import { MAX_PAGE_SIZE } from '@/contract/paging'
import { useParams } from '@/hooks/common/useParams'
import { useOwnPropertiesInfiniteQuery } from '@/lib/api/properties'
import { openLink } from '@/lib/navigation'

const TITLE = 'Add resident'

export default function AddResidentScreen(): ReactElement {
  const { propertyId } = useParams<{ propertyId?: string }>()
  const query = useOwnPropertiesInfiniteQuery({ limit: MAX_PAGE_SIZE })
  const { hasNextPage, isSuccess, isFetching, fetchNextPage } = query

  useEffect(() => {
    if (hasNextPage && isSuccess && !isFetching) void fetchNextPage()
  }, [hasNextPage, isSuccess, isFetching, fetchNextPage])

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
