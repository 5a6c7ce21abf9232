import {
  acceptInvitation,
  declineInvitation,
  inviteStaff,
  listMyInvitations,
  listSentInvitations,
  withdrawInvitation
} from '@/contract/invitations'

import { api, list, read, write } from './base'

const invitationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    sentInvitations: list(build, listSentInvitations, 'invitation'),
    inviteStaff: write(build, inviteStaff, 'invitation'),
    withdrawInvitation: write(build, withdrawInvitation, 'invitation'),
    myInvitations: read(build, listMyInvitations, 'invitation', 'booking'),
    acceptInvitation: write(build, acceptInvitation, 'invitation', 'me', 'booking', 'ticket'),
    declineInvitation: write(build, declineInvitation, 'invitation')
  })
})

export const {
  useSentInvitationsInfiniteQuery,
  useInviteStaffMutation,
  useWithdrawInvitationMutation,
  useMyInvitationsQuery,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation
} = invitationsApi
