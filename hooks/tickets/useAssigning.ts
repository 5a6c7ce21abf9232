import type { Candidate, TicketSummary } from '@/contract/tickets/records'
import { useMe } from '@/hooks/common/useMe'
import { useAssignTicketMutation, useAssignTicketsMutation } from '@/lib/api/tickets'
import { announceFailure } from '@/lib/failures'
import { toast } from '@/lib/toast'
import { plural } from '@/utils/text'

import { useSendJobLinks } from './useSendJobLinks'

export const nameOfTickets = ([first, ...others]: TicketSummary[]): string =>
  others.length > 0 ? plural(others.length + 1, 'ticket') : `#${first?.number}`

export interface Assigning {
  giveTo: (person: Pick<Candidate, 'id' | 'name' | 'isTradesperson'>) => Promise<void>
  isBusy: boolean
}

/** Assigns the tickets, and for a tradesperson goes on to the share sheet. */
export function useAssigning(tickets: TicketSummary[], onAssigned: () => void): Assigning {
  const me = useMe()
  const sendLinks = useSendJobLinks()
  const [assignOne, one] = useAssignTicketMutation()
  const [assignAll, all] = useAssignTicketsMutation()

  function send(name: string): void {
    sendLinks(name, tickets).catch((error) => announceFailure(error, () => send(name)))
  }

  const giveTo: Assigning['giveTo'] = async ({ id: assigneeId, name, isTradesperson }) => {
    const [first] = tickets
    await (
      first && tickets.length === 1
        ? assignOne({ id: first.id, assigneeId })
        : assignAll({ ticketIds: tickets.map(({ id }) => id), assigneeId })
    ).unwrap()
    onAssigned()
    const done = `${nameOfTickets(tickets)} assigned to ${assigneeId === me.id ? 'you' : name}`
    if (!isTradesperson) return toast.success(done)
    // For a share sheet that was closed by mistake.
    toast.info(done, { action: { label: 'Send link', onPress: () => send(name) } })
    send(name)
  }

  return { giveTo, isBusy: one.isLoading || all.isLoading }
}
