import { getToday } from '@/contract/today'

import { api, read } from './base'

export const { useTodayQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    today: read(build, getToday, 'ticket', 'visit', 'property', 'booking', 'staff', 'invitation')
  })
})
