import * as calls from '@/contract/tickets/job-endpoints'
import * as people from '@/contract/tradespeople'

import { api, read, write } from './base'
import { change } from './tickets'

const jobsApi = api.injectEndpoints({
  endpoints: (build) => ({
    tradespeople: read(build, people.listTradespeople, 'staff'),
    addTradesperson: write(build, people.addTradesperson, 'staff'),
    updateTradesperson: write(build, people.updateTradesperson, 'staff', 'ticket'),
    removeTradesperson: write(build, people.removeTradesperson, 'staff', 'ticket'),
    makeJobLink: write(build, calls.makeJobLink, 'ticket'),
    withdrawJobLink: change(build, calls.withdrawJobLink),
    shareResidentNumber: change(build, calls.shareResidentNumber),
    acceptJob: change(build, calls.acceptJob),
    turnDownJob: change(build, calls.turnDownJob),
    sayOnMyWay: change(build, calls.sayOnMyWay)
  })
})

export const {
  useTradespeopleQuery,
  useAddTradespersonMutation,
  useUpdateTradespersonMutation,
  useRemoveTradespersonMutation,
  useMakeJobLinkMutation,
  useWithdrawJobLinkMutation,
  useShareResidentNumberMutation,
  useAcceptJobMutation,
  useTurnDownJobMutation,
  useSayOnMyWayMutation
} = jobsApi
