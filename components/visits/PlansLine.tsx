import type { ReactElement } from 'react'

import { IconLine } from '@/components/common/Row'
import type { Plans } from '@/contract/visits'
import { describePlans } from '@/lib/visits/plans'

interface Props {
  plans?: Plans
  /** The reader is the visitor. */
  isOwn?: boolean
}

export const PlansLine = ({ plans, isOwn }: Props): ReactElement | null =>
  plans ? (
    <IconLine icon="person-outline" text={`${isOwn ? 'About you: ' : ''}${describePlans(plans)}`} />
  ) : null
