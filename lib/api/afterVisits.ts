import * as afterwards from '@/contract/visits/afterwards'

import { api, list, write } from './base'

const afterVisitsApi = api.injectEndpoints({
  endpoints: (build) => ({
    savePrivateNote: write(build, afterwards.savePrivateNote, 'visit'),
    visitedHomes: list(build, afterwards.listVisitedHomes, 'visit', 'property'),
    followUps: list(build, afterwards.listFollowUps, 'visit', 'booking', 'property'),
    closeFollowUp: write(build, afterwards.closeFollowUp, 'visit'),
    reopenFollowUp: write(build, afterwards.reopenFollowUp, 'visit')
  })
})

export const {
  useSavePrivateNoteMutation,
  useVisitedHomesInfiniteQuery,
  useFollowUpsInfiniteQuery,
  useCloseFollowUpMutation,
  useReopenFollowUpMutation
} = afterVisitsApi
