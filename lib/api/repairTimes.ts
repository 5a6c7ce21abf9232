import { acceptRepairTime, offerRepairTimes } from '@/contract/tickets/repair-times'

import { api } from './base'
import { change } from './tickets'

export const { useAcceptRepairTimeMutation, useOfferRepairTimesMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    acceptRepairTime: change(build, acceptRepairTime),
    offerRepairTimes: change(build, offerRepairTimes)
  })
})
