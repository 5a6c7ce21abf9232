import type { ReactElement } from 'react'

import { JoinBuilding } from '@/components/joining/JoinBuilding'
import { useParams } from '@/hooks/common/useParams'
import { goBack } from '@/lib/navigation'

export default function JoinScreen(): ReactElement {
  return <JoinBuilding token={useParams<{ token: string }>().token} onLeave={goBack} />
}
