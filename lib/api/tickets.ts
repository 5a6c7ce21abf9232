import type { Endpoint } from '@/contract/endpoint'
import * as calls from '@/contract/tickets/endpoints'
import type { Ticket } from '@/contract/tickets/records'

import { api, list, read, tagsChanged, write } from './base'

/** The list that My Tasks opens on, so that its badge costs no request of its own. */
export const OPEN_TASKS = { mine: true, status: 'open', limit: 50 } as const

export const ticketReads = api.injectEndpoints({
  endpoints: (build) => ({
    tickets: list(build, calls.listTickets, 'ticket'),
    ticket: read(build, calls.getTicket, 'ticket'),
    ticketTimeline: list(build, calls.listTimeline, 'ticket'),
    ticketCounts: read(build, calls.countTickets, 'ticket'),
    emergencies: read(build, calls.listEmergencies, 'ticket'),
    ticketSites: read(build, calls.listSites, 'ticket', 'booking', 'property', 'buildingNotice'),
    ticketCandidates: read(build, calls.listCandidates, 'ticket', 'staff')
  })
})

/** Shows the ticket that comes back at once, so that no screen offers a step already taken. */
export function change<E extends Endpoint>(
  build: Parameters<typeof write>[0],
  endpoint: E
): ReturnType<typeof write<E>> {
  return {
    ...write(build, endpoint, 'ticket'),
    invalidatesTags: (_answer: unknown, _error: unknown, args: unknown) =>
      tagsChanged({ topic: 'ticket', id: (args as { id?: string }).id }),
    async onQueryStarted(_args, { dispatch, queryFulfilled }) {
      const ticket = (await queryFulfilled.catch(() => undefined))?.data as Ticket | undefined
      if (!ticket) return
      dispatch(ticketReads.util.updateQueryData('ticket', { id: ticket.id }, () => ticket))
    }
  }
}

const ticketWrites = api.injectEndpoints({
  endpoints: (build) => ({
    createTicket: change(build, calls.createTicket),
    editTicket: change(build, calls.editTicket),
    acknowledgeTicket: change(build, calls.acknowledgeTicket),
    assignTicket: change(build, calls.assignTicket),
    assignTickets: write(build, calls.assignTickets, 'ticket'),
    changeTicketStatus: change(build, calls.changeTicketStatus),
    fixTicketMyself: change(build, calls.fixTicketMyself),
    addTicketNote: change(build, calls.addTicketNote),
    triageTicket: change(build, calls.triageTicket),
    setTicketWaiting: change(build, calls.setTicketWaiting),
    setRepairTime: change(build, calls.setRepairTime),
    setTicketCosts: change(build, calls.setTicketCosts),
    groupTickets: change(build, calls.groupTickets),
    ungroupTicket: change(build, calls.ungroupTicket),
    sayMeToo: change(build, calls.sayMeToo),
    rateTicket: change(build, calls.rateTicket),
    sayNotFixed: change(build, calls.sayNotFixed)
  })
})

export const {
  useTicketsInfiniteQuery,
  useTicketQuery,
  useTicketTimelineInfiniteQuery,
  useTicketCountsQuery,
  useEmergenciesQuery,
  useTicketSitesQuery,
  useTicketCandidatesQuery
} = ticketReads

export const {
  useCreateTicketMutation,
  useEditTicketMutation,
  useAcknowledgeTicketMutation,
  useAssignTicketMutation,
  useAssignTicketsMutation,
  useChangeTicketStatusMutation,
  useFixTicketMyselfMutation,
  useAddTicketNoteMutation,
  useTriageTicketMutation,
  useSetTicketWaitingMutation,
  useSetRepairTimeMutation,
  useSetTicketCostsMutation,
  useGroupTicketsMutation,
  useUngroupTicketMutation,
  useSayMeTooMutation,
  useRateTicketMutation,
  useSayNotFixedMutation
} = ticketWrites
