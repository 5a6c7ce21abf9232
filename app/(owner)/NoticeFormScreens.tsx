import type { ReactElement } from 'react'

import { NoticeForm } from '@/components/building-notices/NoticeForm'
import { EmptyState } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import type { BuildingNotice } from '@/contract/building-notices'
import { useParams } from '@/hooks/common/useParams'
import { useBuildingNoticeQuery } from '@/lib/api/buildingNotices'
import { useTicketSitesQuery } from '@/lib/api/tickets'

const EDIT_TITLE = 'Edit notice'

function WithBuildings({ title, saved }: { title: string; saved?: BuildingNotice }): ReactElement {
  return (
    <QueryScreen title={title} query={useTicketSitesQuery()} skeleton="rows">
      {({ items }) =>
        items.length ? (
          <NoticeForm title={title} buildings={items} saved={saved} />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="business-outline"
              title="No properties yet"
              message="A notice goes to the residents of a property, so add one first."
            />
          </Screen>
        )
      }
    </QueryScreen>
  )
}

export const NewNoticeScreen = (): ReactElement => <WithBuildings title="New notice" />

export function EditNoticeScreen(): ReactElement {
  const { id } = useParams<{ id: string }>()
  return (
    <QueryScreen
      title={EDIT_TITLE}
      query={useBuildingNoticeQuery({ id })}
      skeleton="rows"
      gone={{ message: 'This notice has been withdrawn.' }}>
      {(saved) => <WithBuildings title={EDIT_TITLE} saved={saved} />}
    </QueryScreen>
  )
}
