import type { ReactElement } from 'react'

import { QueryScreen } from '@/components/common/Screen'
import { TeamVisit } from '@/components/visits/TeamVisit'
import { TenantVisit } from '@/components/visits/TenantVisit'
import { useReadNoticesAbout } from '@/hooks/account/useReadNoticesAbout'
import { useParams } from '@/hooks/common/useParams'
import { useVisitQuery } from '@/lib/api/visits'

export default function VisitScreen(): ReactElement {
  const { id } = useParams()
  const query = useVisitQuery({ id })
  useReadNoticesAbout(id)
  return (
    <QueryScreen title="Visit" query={query}>
      {(visit) => {
        const Visit = visit.side === 'owner' ? TeamVisit : TenantVisit
        return <Visit key={visit.id} visit={visit} onRefresh={query.refetch} />
      }}
    </QueryScreen>
  )
}
