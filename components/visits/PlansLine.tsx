import type { ReactElement } from 'react'

import { IconLine } from '@/components/common/Row'
import type { Plans } from '@/contract/visits'
import { describePlans } from '@/lib/visits/plans'

export const PlansLine = ({ plans }: { plans?: Plans }): ReactElement | null =>
  plans ? <IconLine icon="person-outline" text={describePlans(plans)} /> : null
