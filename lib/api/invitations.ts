import {
  acceptInvitation,
  declineInvitation,
  inviteStaff,
  listMyInvitations,
  listSentInvitations,
  withdrawInvitation
} from '@/contract/invitations'
import { endStay, inviteResident } from '@/contract/residents'

import { api, list, read, write } from './base'

const invitationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    sentInvitations: list(build, listSentInvitations, 'invitation'),
    inviteStaff: write(build, inviteStaff, 'invitation'),
    inviteResident: write(build, inviteResident, 'invitation'),
    withdrawInvitation: write(build, withdrawInvitation, 'invitation'),
    myInvitations: read(build, listMyInvitations, 'invitation', 'booking'),
    acceptInvitation: write(build, acceptInvitation, 'invitation', 'me', 'booking', 'ticket'),
    declineInvitation: write(build, declineInvitation, 'invitation'),
    endStay: write(build, endStay, 'booking')
  })
})

export const {
  useSentInvitationsInfiniteQuery,
  useInviteStaffMutation,
  useInviteResidentMutation,
  useWithdrawInvitationMutation,
  useMyInvitationsQuery,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useEndStayMutation
} = invitationsApi
