import { makeLink } from '../../../domains/links'
import { tokenIn } from '../../joining'
import { addListing } from '../../listings'
import { open, signedIn } from '../shorthand'

export const makers = {
  anyToken: async ({ server, owner }) =>
    tokenIn(await makeLink(server.ctx, 'listing', (await addListing(server, owner)).id)),
  async tenantsKey({ tenant }) {
    await tenant.patch('/me', { name: 'Meera' }, { 'idempotency-key': 'rename' })
    return 'rename'
  }
}

export const calls = {
  'POST /links/open': open({ token: '$anyToken' }),
  'GET /me/outcome': signedIn({ method: 'PATCH', path: '/me', key: '$tenantsKey' })
}
