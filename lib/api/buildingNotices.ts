import * as calls from '@/contract/building-notices'

import { api, list, read, write } from './base'

// The team's calls. A resident's notices come with their homes, in `ticketSites`.
export const {
  useBuildingNoticesInfiniteQuery,
  useBuildingNoticeQuery,
  usePostBuildingNoticeMutation,
  useEditBuildingNoticeMutation,
  useWithdrawBuildingNoticeMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    buildingNotices: list(build, calls.listBuildingNotices, 'buildingNotice', 'property'),
    buildingNotice: read(build, calls.getBuildingNotice, 'buildingNotice', 'property'),
    postBuildingNotice: write(build, calls.postBuildingNotice, 'buildingNotice'),
    editBuildingNotice: write(build, calls.editBuildingNotice, 'buildingNotice'),
    withdrawBuildingNotice: write(build, calls.withdrawBuildingNotice, 'buildingNotice')
  })
})
