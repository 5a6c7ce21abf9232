import { useState } from 'react'

import type { TicketSummary } from '@/contract/tickets/records'
import { can, MAX_TICKETS_AT_ONCE } from '@/contract/tickets/rules'
import { useNow } from '@/hooks/common/useNow'

export interface Selection {
  active: boolean
  /** Only those still listed and still open, so nothing out of sight is acted on. */
  tickets: TicketSummary[]
  canPick: (ticket: TicketSummary) => boolean
  toggle: (ticket: TicketSummary) => void
  pickAll: () => void
  begin: () => void
  end: () => void
}

export function useSelection(listed: TicketSummary[]): Selection {
  const now = useNow()
  const [ids, setIds] = useState<string[] | null>(null)
  const canPick = (ticket: TicketSummary): boolean => can('assign', ticket.side, ticket, now)
  const pickable = listed.filter(canPick)
  return {
    active: ids !== null,
    tickets: pickable.filter(({ id }) => ids?.includes(id)),
    canPick,
    toggle: ({ id }) =>
      setIds(ids?.includes(id) ? ids.filter((each) => each !== id) : [...(ids ?? []), id]),
    pickAll: () => setIds(pickable.slice(0, MAX_TICKETS_AT_ONCE).map(({ id }) => id)),
    begin: () => setIds([]),
    end: () => setIds(null)
  }
}
