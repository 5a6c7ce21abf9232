import type { ReactElement } from 'react'

import { Row } from '@/components/common/Row'
import { openLink } from '@/lib/navigation'
import { residentsLink } from '@/lib/residents/links'

export const ResidentsRow = ({ detail }: { detail: string }): ReactElement => (
  <Row
    icon="bed-outline"
    title="Residents"
    detail={detail}
    onPress={() => openLink(residentsLink())}
  />
)
