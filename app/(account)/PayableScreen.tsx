import type { ReactElement } from 'react'

import { QueryScreen } from '@/components/common/Screen'
import { Balance } from '@/components/payables/Balance'
import { useParams } from '@/hooks/common/useParams'
import { usePayableQuery } from '@/lib/api/payables'

export default function PayableScreen(): ReactElement {
  const query = usePayableQuery({ assigneeId: useParams().id })
  return (
    <QueryScreen title="Pay" query={query} skeleton="rows">
      {(payable) => <Balance key={payable.assigneeId} payable={payable} />}
    </QueryScreen>
  )
}
