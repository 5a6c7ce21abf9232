import type { ReactElement } from 'react'

import { Card } from '@/components/common/Card'
import { Row } from '@/components/common/Row'
import { JOIN_REQUESTS_PATH } from '@/contract/joining'
import { useJoinRequestsInfiniteQuery } from '@/lib/api/joining'
import { openLink } from '@/lib/navigation'

/** It takes no room while no one waits. */
export function JoinRequestsNote({ propertyId }: { propertyId?: string }): ReactElement | null {
  const page = useJoinRequestsInfiniteQuery({ propertyId }).currentData?.pages[0]
  if (!page?.items.length) return null
  const count = `${page.items.length}${page.nextCursor ? '+' : ''}`
  return (
    <Card className="py-1">
      <Row
        icon="person-add"
        tone="info"
        title={count === '1' ? '1 person asks to join' : `${count} people ask to join`}
        onPress={() =>
          openLink(JOIN_REQUESTS_PATH + (propertyId ? `?propertyId=${propertyId}` : ''))
        }
      />
    </Card>
  )
}
