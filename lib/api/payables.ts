import * as calls from '@/contract/payables'
import * as shares from '@/contract/tickets/shares'

import { api, list, read, write } from './base'
import { change } from './tickets'

export const {
  usePayablesQuery,
  usePayableQuery,
  usePayableJobsInfiniteQuery,
  useWorkPaymentsInfiniteQuery,
  useRecordWorkPaymentMutation,
  useUndoWorkPaymentMutation,
  useUnsettledSharesInfiniteQuery,
  useSetResidentShareMutation,
  useRemoveResidentShareMutation,
  useSettleResidentShareMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    payables: read(build, calls.listPayables, 'payable', 'ticket', 'staff'),
    payable: read(build, calls.getPayable, 'payable', 'ticket', 'staff'),
    payableJobs: list(build, calls.listPayableJobs, 'payable', 'ticket'),
    workPayments: list(build, calls.listWorkPayments, 'payable'),
    recordWorkPayment: write(build, calls.recordWorkPayment, 'payable'),
    undoWorkPayment: write(build, calls.undoWorkPayment, 'payable'),
    unsettledShares: list(build, shares.listUnsettledShares, 'ticket'),
    setResidentShare: change(build, shares.setResidentShare),
    removeResidentShare: change(build, shares.removeResidentShare),
    settleResidentShare: change(build, shares.settleResidentShare)
  })
})
