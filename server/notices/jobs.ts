import { z } from 'zod'

import { ticketLink, ticketName } from '@/contract/tickets/wording'

import { noticeKind, storedTime } from './notice'
import { excerpt, ticket } from './tickets'

const CALL = 'Call them, or give the job to someone else.'
const SEND = 'Open the ticket and send it from your phone.'

const NEWS = {
  to_send: (name: string) => [`Send ${name} the link`, SEND],
  unsent: (name: string) => [`${name} has not been sent the link`, SEND],
  unopened: (name: string) => [`${name} has not opened the link`, CALL],
  unanswered: (name: string) => [`${name} has not answered`, CALL],
  turned_down: (name: string) => [`${name} turned it down`, 'Give the job to someone else.']
} satisfies Record<string, (name: string) => [string, string]>
export type JobNews = keyof typeof NEWS

export const jobNotices = {
  /** To the team, of a tradesperson's job that nobody is doing. */
  'ticket.job': noticeKind({
    category: 'tickets',
    values: z.object({
      ticket,
      news: z.enum(Object.keys(NEWS) as JobNews[]),
      workerName: z.string(),
      note: z.string().nullable(),
      /** For an emergency, a time so near that its text passes the quiet hours. */
      neededBy: storedTime.nullable()
    }),
    inApp({ ticket, news, workerName, note }, id) {
      const [headline, advice] = NEWS[news](workerName)
      return {
        kind: news === 'turned_down' ? 'ticket.turned_down' : 'ticket.unanswered',
        title: `${ticketName(ticket)}: ${headline}`,
        body: note ? excerpt(note) : advice,
        link: ticketLink(id)
      }
    },
    alert: ({ ticket, neededBy }) => ({ kind: 'ticket_unanswered', ticket, at: neededBy })
  })
}
