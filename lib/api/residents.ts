import {
  disownStay,
  editResident,
  endStay,
  getResident,
  inviteResident,
  listResidents
} from '@/contract/residents'

import { api, list, read, write } from './base'

const BEDS = ['booking', 'invitation', 'property'] as const

export const residentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    residents: list(build, listResidents, 'booking'),
    resident: read(build, getResident, 'booking'),
    inviteResident: write(build, inviteResident, ...BEDS),
    editResident: write(build, editResident, ...BEDS),
    endStay: write(build, endStay, ...BEDS),
    disownStay: write(build, disownStay, 'booking', 'ticket')
  })
})

export const {
  useResidentsInfiniteQuery,
  useResidentQuery,
  useInviteResidentMutation,
  useEditResidentMutation,
  useEndStayMutation,
  useDisownStayMutation
} = residentsApi
