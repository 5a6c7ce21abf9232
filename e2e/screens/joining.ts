import { eq } from 'drizzle-orm'

import { users } from '@/server/db/schema/accounts'
import { demoAsker } from '@/server/demo/joining'
import { demoAccounts } from '@/server/demo/people'
import { demoInvitees } from '@/server/demo/staff'
import { tokenIn } from '@/server/testing/joining'

async function jasmine(server) {
  const { phone } = demoAccounts.find(({ role }) => role === 'owner')
  const [user] = await server.ctx.db.select().from(users).where(eq(users.phone, phone))
  const owner = server.as(user)
  const [{ propertyId }] = (await owner.get('/join-requests')).items
  return { propertyId, ...(await owner.get(`/properties/${propertyId}/join-link`)) }
}
const link = async (_reader, server) => `/join/${tokenIn((await jasmine(server)).url)}`
const linkScreen = async (_reader, server) =>
  `/properties/${(await jasmine(server)).propertyId}/join`

export default [
  { name: 'building-link', as: 'owner', path: linkScreen, shows: 'End this link', docs: true },
  { name: 'join-building', as: null, path: link, shows: 'Send code', docs: true },
  {
    name: 'join-listed',
    as: demoInvitees.resident.phone,
    path: link,
    shows: 'Yes, I live here',
    docs: true
  },
  { name: 'join-ask', as: '+919000070031', path: link, shows: 'Room or flat' },
  { name: 'join-waiting', as: demoAsker.phone, path: link, shows: 'Waiting for approval' },
  {
    name: 'join-approve',
    as: 'owner',
    path: '/join-requests',
    steps: (page) => page.getByRole('button', { name: `Approve ${demoAsker.name}` }).click(),
    shows: 'Already on your list?',
    docs: true
  }
]
