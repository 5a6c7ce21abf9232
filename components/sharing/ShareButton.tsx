import type { ReactElement } from 'react'

import { IconButton } from '@/components/common/IconButton'
import { openLink } from '@/lib/navigation'

export const ShareButton = ({ propertyId }: { propertyId: string }): ReactElement => (
  <IconButton
    icon="share-outline"
    label="Share listing"
    onPress={() => openLink(`/properties/${propertyId}/share`)}
  />
)
