import * as visits from '@/contract/visits'

import { api, write } from './base'

export const visitorsApi = api.injectEndpoints({
  endpoints: (build) => ({
    moveVisit: write(build, visits.moveVisit, 'visit'),
    correctVisitor: write(build, visits.correctVisitor, 'visit'),
    makeVisitLink: write(build, visits.makeVisitLink),
    endVisitLink: write(build, visits.endVisitLink),
    answerStillComing: write(build, visits.answerStillComing, 'visit'),
    markCame: write(build, visits.markCame, 'visit'),
    unmarkCame: write(build, visits.unmarkCame, 'visit')
  })
})

export const {
  useMoveVisitMutation,
  useCorrectVisitorMutation,
  useMakeVisitLinkMutation,
  useEndVisitLinkMutation,
  useAnswerStillComingMutation,
  useMarkCameMutation,
  useUnmarkCameMutation
} = visitorsApi
