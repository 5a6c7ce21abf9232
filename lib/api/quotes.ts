import * as calls from '@/contract/tickets/quotes'

import { api, read, write } from './base'
import { change } from './tickets'

export const {
  useQuoteLimitsQuery,
  useSetQuoteLimitsMutation,
  useSendQuoteMutation,
  useApproveQuoteMutation,
  useDeclineQuoteMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    quoteLimits: read(build, calls.getQuoteLimits, 'staff'),
    setQuoteLimits: write(build, calls.setQuoteLimits, 'staff'),
    sendQuote: change(build, calls.sendQuote),
    approveQuote: change(build, calls.approveQuote),
    declineQuote: change(build, calls.declineQuote)
  })
})
