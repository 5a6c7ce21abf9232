import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'

export default function OwnListingsScreen(): ReactElement {
  return (
    <Screen title="Properties">
      <EmptyState icon="hourglass-outline" title="Nothing here yet" />
    </Screen>
  )
}
