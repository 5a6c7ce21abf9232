import * as joining from '@/contract/joining'

import { api, list, read, write } from './base'

const joiningApi = api.injectEndpoints({
  endpoints: (build) => ({
    joinLink: read(build, joining.getJoinLink, 'invitation', 'property'),
    makeJoinLink: write(build, joining.makeJoinLink, 'invitation'),
    endJoinLink: write(build, joining.endJoinLink, 'invitation'),
    building: read(build, joining.getBuilding, 'invitation'),
    standing: read(build, joining.getStanding, 'invitation', 'booking', 'me'),
    joinBuilding: write(build, joining.joinBuilding, 'invitation', 'me', 'booking', 'ticket'),
    askToJoin: write(build, joining.askToJoin, 'invitation', 'me'),
    ownJoinRequests: read(build, joining.listOwnJoinRequests, 'invitation'),
    withdrawJoinRequest: write(build, joining.withdrawJoinRequest, 'invitation'),
    joinRequests: list(build, joining.listJoinRequests, 'invitation'),
    approveJoinRequest: write(
      build,
      joining.approveJoinRequest,
      'invitation',
      'booking',
      'property'
    ),
    declineJoinRequest: write(build, joining.declineJoinRequest, 'invitation')
  })
})

export const {
  useJoinLinkQuery,
  useMakeJoinLinkMutation,
  useEndJoinLinkMutation,
  useBuildingQuery,
  useStandingQuery,
  useJoinBuildingMutation,
  useAskToJoinMutation,
  useOwnJoinRequestsQuery,
  useWithdrawJoinRequestMutation,
  useJoinRequestsInfiniteQuery,
  useApproveJoinRequestMutation,
  useDeclineJoinRequestMutation
} = joiningApi
