import { useState, type ReactElement } from 'react'

import { NoticeCard } from '@/components/building-notices/NoticeCard'
import { Button } from '@/components/common/Button'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { Screen } from '@/components/common/Screen'
import type { BuildingNotice } from '@/contract/building-notices'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useNow } from '@/hooks/common/useNow'
import { useParams } from '@/hooks/common/useParams'
import {
  useBuildingNoticesInfiniteQuery,
  useWithdrawBuildingNoticeMutation
} from '@/lib/api/buildingNotices'
import { useTicketSitesQuery } from '@/lib/api/tickets'
import { newNoticeLink } from '@/lib/building-notices/links'
import { buildingsPhrase } from '@/lib/building-notices/wording'
import { openLink } from '@/lib/navigation'
import { toast } from '@/lib/toast'

const NO_NOTICES: EmptyStateProps = {
  icon: 'megaphone-outline',
  title: 'No notices',
  message: 'Tell residents of a water cut or a visit from pest control, before they call you.'
}

export default function NoticesScreen(): ReactElement {
  const now = useNow()
  const { propertyId } = useParams<{ propertyId?: string }>()
  const query = useBuildingNoticesInfiniteQuery({ propertyId })
  const building = useTicketSitesQuery().data?.items.find(({ id }) => id === propertyId)
  const [withdraw] = useWithdrawBuildingNoticeMutation()
  const question = useDisclosure()
  const [asked, setAsked] = useState<BuildingNotice>()

  function ask(notice: BuildingNotice): void {
    setAsked(notice)
    question.open()
  }

  return (
    <Screen
      title="Notices"
      subtitle={building?.title}
      scroll={false}
      className="pt-3"
      footer={
        <Button
          icon="megaphone-outline"
          label="Post a notice"
          onPress={() => openLink(newNoticeLink(propertyId))}
        />
      }>
      <EndlessList
        query={query}
        skeleton="rows"
        empty={NO_NOTICES}
        renderItem={(notice) => (
          <NoticeCard notice={notice} now={now} onWithdraw={() => ask(notice)} />
        )}
      />
      {asked && (
        <ConfirmDialog
          {...question}
          danger
          needsNetwork
          title="Withdraw this notice?"
          message={`It comes down at ${buildingsPhrase(asked)}. Residents are not notified of this.`}
          confirmLabel="Withdraw"
          cancelLabel="Keep it"
          onConfirm={async () => {
            await withdraw({ id: asked.id }).unwrap()
            toast.success('Notice withdrawn')
          }}
        />
      )}
    </Screen>
  )
}
