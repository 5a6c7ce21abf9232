import { tokenIn } from '../../joining'
import { about, open, own, team, tenant } from '../shorthand'

export const makers = {
  homeToken: async ({ owner, get }) =>
    tokenIn((await owner.post(`/properties/${await get('listing')}/link`)).url)
}

export const calls = {
  'POST /properties/:id/link': about(team, '$draft'),
  'DELETE /properties/:id/link': about(team, '$draft'),
  'GET /me/visit-plans': own(tenant),
  'GET /home/:token': open(undefined, ['$homeToken'])
}
