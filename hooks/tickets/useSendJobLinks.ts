import type { TicketSummary } from '@/contract/tickets/records'
import { useMakeJobLinkMutation } from '@/lib/api/jobs'
import { shareText } from '@/lib/device/share'
import { jobMessage, type LinkedJob } from '@/lib/tickets/jobMessage'

/** The server texts no unproven number, so a tradesperson's links go from this phone's share sheet. */
export function useSendJobLinks(): (name: string, tickets: TicketSummary[]) => Promise<void> {
  const [makeLink] = useMakeJobLinkMutation()
  return async (name, tickets) => {
    const jobs: LinkedJob[] = []
    for (const ticket of tickets)
      jobs.push({ ticket, ...(await makeLink({ id: ticket.id }).unwrap()) })
    await shareText(jobMessage(name, jobs))
  }
}
