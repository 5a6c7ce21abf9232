import type { ReactElement } from 'react'

import { EmptyState, NOT_FOUND } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { Editor } from '@/components/listings/editor/Editor'
import { useMe } from '@/hooks/common/useMe'
import { useParams } from '@/hooks/common/useParams'
import { usePropertyQuery } from '@/lib/api/properties'

export default function EditListingScreen(): ReactElement {
  const me = useMe()
  const { id } = useParams<{ id: string }>()
  return (
    <QueryScreen title="Edit listing" query={usePropertyQuery({ id })}>
      {(listing) =>
        listing.ownerId === me.id ? (
          <Editor listing={listing} />
        ) : (
          <Screen title="Edit listing">
            <EmptyState {...NOT_FOUND} />
          </Screen>
        )
      }
    </QueryScreen>
  )
}
