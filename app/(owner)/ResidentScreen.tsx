import type { ReactElement } from 'react'

import { QueryScreen } from '@/components/common/Screen'
import { ResidentDetail } from '@/components/residents/ResidentDetail'
import { useParams } from '@/hooks/common/useParams'
import { useResident } from '@/hooks/residents/useResident'

export default function ResidentScreen(): ReactElement {
  const query = useResident(useParams().id)
  return (
    <QueryScreen title="Resident" query={query} skeleton="rows">
      {(resident) => (
        <ResidentDetail key={resident.id} resident={resident} reread={query.refetch} />
      )}
    </QueryScreen>
  )
}
