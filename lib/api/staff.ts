import {
  listStaff,
  MAX_STAFF,
  removeStaffMember,
  setAssignmentRule,
  updateStaffMember
} from '@/contract/staff'

import { api, read, write } from './base'

export const WHOLE_TEAM = { limit: MAX_STAFF }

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
