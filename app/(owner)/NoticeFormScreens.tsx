import type { ReactElement } from 'react'

import { NoticeForm } from '@/components/building-notices/NoticeForm'
import { QueryScreen } from '@/components/common/Screen'
import { WithBuildings } from '@/components/tickets/WithBuildings'
import type { BuildingNotice } from '@/contract/building-notices'
import { useParams } from '@/hooks/common/useParams'
import { useBuildingNoticeQuery } from '@/lib/api/buildingNotices'

const EDIT_TITLE = 'Edit notice'

const Form = ({ title, saved }: { title: string; saved?: BuildingNotice }): ReactElement => (
  <WithBuildings
    title={title}
    whenNone="A notice goes to the residents of a property, so add one first.">
    {(buildings) => <NoticeForm {...buildings} saved={saved} />}
  </WithBuildings>
)

export const NewNoticeScreen = (): ReactElement => <Form title="New notice" />

export function EditNoticeScreen(): ReactElement {
  const { id } = useParams<{ id: string }>()
  return (
    <QueryScreen
      title={EDIT_TITLE}
      query={useBuildingNoticeQuery({ id })}
      skeleton="rows"
      gone={{ message: 'This notice has been withdrawn.' }}>
      {(saved) => <Form title={EDIT_TITLE} saved={saved} />}
    </QueryScreen>
  )
}
