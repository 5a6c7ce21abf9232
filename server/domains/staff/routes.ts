import { listStaff } from '@/contract/staff'

import { route, type Domain } from '../../http/route'
import { pageOfStaff } from './queries'

export const staff: Domain = {
  routes: [route(listStaff, (ctx, { user, query }) => pageOfStaff(ctx, user.id, query))]
}
