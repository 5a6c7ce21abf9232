import type { ReactElement } from 'react'

import { QueryScreen } from '@/components/common/Screen'
import { OwnerVisit } from '@/components/visits/OwnerVisit'
import { TenantVisit } from '@/components/visits/TenantVisit'
import { useParams } from '@/hooks/common/useParams'
import { useVisitSide } from '@/hooks/visits/useAgenda'
import { useVisitQuery } from '@/lib/api/visits'

export default function VisitScreen(): ReactElement {
  const query = useVisitQuery({ id: useParams().id })
  const Visit = useVisitSide() === 'owner' ? OwnerVisit : TenantVisit
  return (
    <QueryScreen title="Visit" query={query}>
      {(visit) => <Visit key={visit.id} visit={visit} onRefresh={query.refetch} />}
    </QueryScreen>
  )
}
