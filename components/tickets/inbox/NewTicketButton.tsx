import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { useParams } from '@/hooks/common/useParams'
import { openLink } from '@/lib/navigation'

/** An inbox that shows one property starts the ticket there. */
export function NewTicketButton(): ReactElement {
  const { propertyId } = useParams<{ propertyId?: string }>()
  return (
    <Button
      small
      variant="soft"
      icon="add"
      label="New ticket"
      onPress={() => openLink(`/tickets/new${propertyId ? `?propertyId=${propertyId}` : ''}`)}
      className="gap-0.5 pl-1.5 pr-2.5"
    />
  )
}
