import { signedIn } from '../shorthand'

export const makers = {
  async tenantsKey({ tenant }) {
    await tenant.patch('/me', { name: 'Meera' }, { 'idempotency-key': 'rename' })
    return 'rename'
  }
}

export const calls = {
  'GET /me/outcome': signedIn({ method: 'PATCH', path: '/me', key: '$tenantsKey' })
}
