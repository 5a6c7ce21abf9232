import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { openLink } from '@/lib/navigation'

export const AddVisitButton = (): ReactElement => (
  <Button
    small
    variant="soft"
    icon="add"
    label="Add visit"
    onPress={() => openLink('/visits/new')}
    className="gap-0.5 pl-1.5 pr-2.5"
  />
)
