import truncate from 'lodash/truncate'
import type { ReactElement } from 'react'

import { Row } from '@/components/common/Row'
import { ListPreview } from '@/components/listings/property/ListPreview'
import type { BuildingNotice } from '@/contract/building-notices'
import { useNow } from '@/hooks/common/useNow'
import { useBuildingNoticesInfiniteQuery } from '@/lib/api/buildingNotices'
import { newNoticeLink, noticesLink } from '@/lib/building-notices/links'
import { untilPhrase } from '@/lib/building-notices/wording'
import { openLink } from '@/lib/navigation'

/** A section of a property's page. */
export function PropertyNotices({ propertyId }: { propertyId: string }): ReactElement {
  const now = useNow()
  const link = noticesLink(propertyId)
  return (
    <ListPreview<BuildingNotice>
      title="Notices"
      query={useBuildingNoticesInfiniteQuery({ propertyId })}
      kept={() => []}
      empty="Nothing is posted for its residents."
      link={link}
      action={{ label: 'Post a notice', onPress: () => openLink(newNoticeLink(propertyId)) }}
      renderItem={({ text, until }) => (
        <Row
          icon="megaphone-outline"
          tone="info"
          title={truncate(text.replace(/\s+/g, ' '), {
            length: 64,
            separator: /,? /,
            omission: '…'
          })}
          detail={untilPhrase(until, now)}
          onPress={() => openLink(link)}
        />
      )}
    />
  )
}
