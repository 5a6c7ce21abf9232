import { deleteMe } from '@/contract/accounts'

import { OK, route, type Domain } from '../../http/route'
import { deleteAccount, forgetAnswers } from './service'

export const erasure: Domain = {
  routes: [
    route(deleteMe, async (ctx, { actor }) => {
      await deleteAccount(ctx, actor)
      return OK
    })
  ],
  jobs: [forgetAnswers]
}
