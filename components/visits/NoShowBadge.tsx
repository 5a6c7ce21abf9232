import type { ReactElement } from 'react'

import { Badge } from '@/components/common/Badge'
import { plural } from '@/utils/text'

export const NoShowBadge = ({ count = 0 }: { count?: number }): ReactElement | null =>
  count ? (
    <Badge
      tone="danger"
      icon="person-remove"
      label={`${plural(count, 'earlier no-show')} with you`}
    />
  ) : null
