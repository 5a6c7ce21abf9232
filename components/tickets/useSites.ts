import { useState } from 'react'

import { answerOf, type Query } from '@/components/common/QueryState'
import type { Page } from '@/contract/paging'
import { listSites } from '@/contract/tickets/endpoints'
import type { Site } from '@/contract/tickets/records'
import { useTicketSitesQuery } from '@/lib/api/tickets'
import { readCopy } from '@/lib/offline/copies'

function keptSites(): Site[] | undefined {
  const kept = (readCopy(listSites, undefined) as Page<Site> | undefined)?.items
  return kept?.length ? kept : undefined
}

/** Opens on the device's copy: on a weak signal, an emergency must not wait to learn whom to call. */
export function useSites(): { sites: Site[] | undefined; query: Query<Page<Site>> } {
  const query = useTicketSitesQuery(undefined, { refetchOnMountOrArgChange: true })
  const [kept] = useState(keptSites)
  return { sites: answerOf(query)?.items ?? kept, query }
}
