import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'

export default function StaysSegment(): ReactElement {
  return <EmptyState icon="hourglass-outline" title="Nothing here yet" />
}
