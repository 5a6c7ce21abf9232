import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'

export default function ExploreScreen(): ReactElement {
  return (
    <Screen title="Explore">
      <EmptyState icon="hourglass-outline" title="Nothing here yet" />
    </Screen>
  )
}
