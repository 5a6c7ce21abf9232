import { useEffect } from 'react'

import { dayOf } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'
import { useTodayQuery } from '@/lib/api/today'

/** The socket tells of every change but midnight. */
export function useToday() {
  const query = useTodayQuery()
  const { refetch } = query
  const readOn = query.data?.day
  const day = dayOf(useNow())
  const isOld = readOn !== undefined && readOn < day
  useEffect(() => {
    if (isOld) void refetch()
  }, [isOld, day, refetch])
  return query
}
