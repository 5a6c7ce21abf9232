import {
  listStaff,
  removeStaffMember,
  setAssignmentRule,
  updateStaffMember
} from '@/contract/staff'

import { api, read, write } from './base'

const staffApi = api.injectEndpoints({
  endpoints: (build) => ({
    team: read(build, listStaff, 'staff'),
    updateStaffMember: write(build, updateStaffMember, 'staff'),
    removeStaffMember: write(build, removeStaffMember, 'staff', 'ticket'),
    setAssignmentRule: write(build, setAssignmentRule, 'staff')
  })
})

export const {
  useTeamQuery,
  useUpdateStaffMemberMutation,
  useRemoveStaffMemberMutation,
  useSetAssignmentRuleMutation
} = staffApi
