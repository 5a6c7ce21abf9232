import * as visits from '@/contract/visits'

import { api, list, read, write } from './base'

export const visitsApi = api.injectEndpoints({
  endpoints: (build) => ({
    slotDays: read(build, visits.getSlotDays, 'slots', 'visit'),
    agenda: read(build, visits.getAgenda, 'visit'),
    visits: list(build, visits.listVisits, 'visit'),
    visit: read(build, visits.getVisit, 'visit', 'slots', 'staff'),
    requestVisit: write(build, visits.requestVisit, 'visit'),
    rescheduleVisit: write(build, visits.rescheduleVisit, 'visit'),
    acceptOtherTime: write(build, visits.acceptOtherTime, 'visit'),
    confirmVisit: write(build, visits.confirmVisit, 'visit'),
    requestGroups: read(build, visits.listRequestGroups, 'visit', 'slots'),
    confirmVisits: write(build, visits.confirmVisits, 'visit'),
    proposeVisitTime: write(build, visits.proposeVisitTime, 'visit'),
    keepVisitTime: write(build, visits.keepVisitTime, 'visit'),
    declineVisit: write(build, visits.declineVisit, 'visit'),
    cancelVisit: write(build, visits.cancelVisit, 'visit'),
    withdrawOffer: write(build, visits.withdrawOffer, 'visit'),
    changeVisitHost: write(build, visits.changeVisitHost, 'visit', 'slots'),
    sendVisitSignal: write(build, visits.sendVisitSignal, 'visit'),
    recordNoShow: write(build, visits.recordNoShow, 'visit'),
    retractNoShow: write(build, visits.retractNoShow, 'visit'),
    giveVisitFeedback: write(build, visits.giveVisitFeedback, 'visit'),
    availability: read(build, visits.getAvailability, 'slots', 'visit'),
    changeAvailability: write(build, visits.changeAvailability, 'slots', 'visit'),
    visitSettings: read(build, visits.getVisitSettings, 'slots', 'staff'),
    changeVisitSettings: write(build, visits.changeVisitSettings, 'slots', 'property', 'visit'),
    visitReview: read(build, visits.getVisitReview, 'property', 'visit', 'booking'),
    keepVisits: write(build, visits.keepVisits, 'visit'),
    visitFunnel: read(build, visits.getVisitFunnel, 'visit', 'booking')
  })
})

export const {
  useSlotDaysQuery,
  useAgendaQuery,
  useVisitsInfiniteQuery,
  useVisitQuery,
  useRequestVisitMutation,
  useRescheduleVisitMutation,
  useAcceptOtherTimeMutation,
  useConfirmVisitMutation,
  useRequestGroupsQuery,
  useConfirmVisitsMutation,
  useProposeVisitTimeMutation,
  useKeepVisitTimeMutation,
  useDeclineVisitMutation,
  useCancelVisitMutation,
  useWithdrawOfferMutation,
  useChangeVisitHostMutation,
  useSendVisitSignalMutation,
  useRecordNoShowMutation,
  useRetractNoShowMutation,
  useGiveVisitFeedbackMutation,
  useAvailabilityQuery,
  useChangeAvailabilityMutation,
  useVisitSettingsQuery,
  useChangeVisitSettingsMutation,
  useVisitReviewQuery,
  useKeepVisitsMutation,
  useVisitFunnelQuery
} = visitsApi
