import { CATEGORY_LABELS } from '@/contract/ticket-categories'
import type { TicketSummary } from '@/contract/tickets/records'

export interface LinkedJob {
  ticket: Pick<TicketSummary, 'category' | 'urgency' | 'propertyTitle'>
  url: string
}

const lineOf = ({ ticket: { category, urgency, propertyTitle }, url }: LinkedJob): string =>
  `${urgency === 'emergency' ? 'EMERGENCY. ' : ''}${CATEGORY_LABELS[category]} job at ${propertyTitle}\n${url}`

/** A message outlives its link and can be forwarded, so it says nothing of the resident or the room. */
export const jobMessage = (name: string, jobs: LinkedJob[]): string =>
  [`Hi ${name}, can you do this? Tap the link to see it and answer.`, ...jobs.map(lineOf)].join(
    '\n\n'
  )
