import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'

export default function TasksScreen(): ReactElement {
  return (
    <Screen title="My Tasks">
      <EmptyState icon="hourglass-outline" title="Nothing here yet" />
    </Screen>
  )
}
