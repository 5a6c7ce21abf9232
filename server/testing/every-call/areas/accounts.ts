import { randomUUID } from 'node:crypto'

import { sendTestNotice } from '../../notices'
import { LEAK } from '../../tickets'
import { about, idOf, naming, open, own, signed, signedIn, tenant } from '../shorthand'

export const makers = {
  tenant: ({ tenant }) => tenant.id,
  staff: ({ staff }) => staff.id,
  manager: ({ manager }) => manager.id,
  uuid: () => randomUUID(),
  phone: ({ server }) => server.newPhone(),
  async codeSentTo({ server, get }) {
    const identifier = await get('phone')
    await server.anonymous.post('/auth/otp/request', { identifier })
    return identifier
  },
  async tenantsNewContact({ tenant, get }) {
    const sent = await tenant.post('/me/contacts/request', { identifier: await get('phone') })
    return sent.identifier
  },
  async refreshToken({ server, get }) {
    const body = { identifier: await get('codeSentTo'), code: '000000' }
    return (await server.anonymous.post('/auth/otp/verify', body)).refreshToken
  },
  ownersUpload: async ({ owner }) => (await owner.upload()).url,
  tenantsPhoto: ({ tenant }) => idOf(tenant.upload()),
  async ticketPhoto({ tenant, get }) {
    const { id, url } = await tenant.upload()
    await tenant.post('/tickets', { ...LEAK, propertyId: await get('home'), photos: [url] })
    return id
  },
  async notification({ server, tenant }) {
    await sendTestNotice(server.ctx, tenant.id)
    return (await tenant.get('/notifications')).items[0].id
  }
}

// prettier-ignore
export const calls = {
  'GET /health': open(),
  'GET /ready': open(),
  'POST /auth/otp/request': open({ identifier: '$phone' }),
  'POST /auth/otp/verify': open({ identifier: '$codeSentTo', code: '000000' }),
  'POST /auth/refresh': open({ refreshToken: '$refreshToken' }),
  'POST /auth/sign-out': open({ refreshToken: '$refreshToken' }),
  'POST /auth/sign-out-others': signedIn(),

  'GET /me': signedIn(),
  'PATCH /me': signedIn({ name: 'Meera' }),
  'DELETE /me': signedIn(),
  'POST /me/onboarding': { ...own(['newcomer'], { role: 'tenant', name: 'Meera', phone: '$phone' }), refusal: [409] },
  'POST /me/contacts/request': signedIn({ identifier: '$phone' }),
  'POST /me/contacts/verify': { ...naming(tenant, { identifier: '$tenantsNewContact', code: '000000' }), refusal: [400, 429] },
  'DELETE /me/contacts/email': signedIn(),
  'POST /me/devices': signedIn({ token: 'device' }),
  'POST /media': signedIn(),
  'GET /media/:id': signed(404, ['$tenantsPhoto']),
  'GET /media/:id/thumb': signed(404, ['$tenantsPhoto']),
  'GET /notifications': signedIn(),
  'GET /notifications/unread': signedIn(),
  'POST /notifications/read': signedIn(),
  'POST /notifications/:id/read': about(tenant, '$notification'),
  'GET /demo/accounts': open()
}
