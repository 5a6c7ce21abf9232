import { getToday } from '@/contract/today'

import { route, type Domain } from '../../http/route'
import { todayOf } from './service'

export const today: Domain = {
  routes: [route(getToday, (ctx, { actor }) => todayOf(ctx, actor))]
}
