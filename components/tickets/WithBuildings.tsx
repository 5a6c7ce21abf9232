import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import type { Site } from '@/contract/tickets/records'
import { useParams } from '@/hooks/common/useParams'
import { useTicketSitesQuery } from '@/lib/api/tickets'

export interface Buildings {
  title: string
  buildings: Site[]
  /** The only one, or the one that the link names. */
  opensOn?: Site
}

interface Props {
  title: string
  whenNone: string
  children: (props: Buildings) => ReactElement
}

/** For a form about the properties that the reader owns or manages. */
export function WithBuildings({ title, whenNone, children }: Props): ReactElement {
  const linkedId = useParams<{ propertyId?: string }>().propertyId
  return (
    <QueryScreen title={title} query={useTicketSitesQuery()} skeleton="rows">
      {({ items: buildings }) => {
        const opensOn = buildings.find(({ id }) => buildings.length === 1 || id === linkedId)
        return buildings.length ? (
          children({ title, buildings, opensOn })
        ) : (
          <Screen title={title}>
            <EmptyState icon="business-outline" title="No properties yet" message={whenNone} />
          </Screen>
        )
      }}
    </QueryScreen>
  )
}
