import type { ReactElement } from 'react'

import { Row } from '@/components/common/Row'
import { payableLink } from '@/contract/payables'
import { useMe } from '@/hooks/common/useMe'
import { usePayableQuery } from '@/lib/api/payables'
import { openLink } from '@/lib/navigation'
import { balanceLabel } from '@/lib/payables/wording'

/** For staff and managers. */
export function MyPayRow(): ReactElement {
  const assigneeId = useMe().id
  const { data } = usePayableQuery({ assigneeId })
  return (
    <Row
      icon="wallet-outline"
      title="My pay"
      detail={data ? balanceLabel(data.due) : 'Your jobs and payments'}
      onPress={() => openLink(payableLink(assigneeId))}
    />
  )
}
