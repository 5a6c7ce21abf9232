import { getMe } from '@/contract/accounts'
import { chatEvents } from '@/contract/chat'
import { socketEvents } from '@/contract/realtime'
import { call } from '@/lib/api/call'
import { emit } from '@/lib/socket'

import { server, signInAs, userWith } from '.'
import { breaches } from './contract'

const answering = (endpoint, answer) => () => (server.on(endpoint, answer), call(endpoint))

it.each([
  ['GET /me: name:', answering(getMe, userWith({ name: undefined }))],
  ['GET /me: createdAt:', answering(getMe, userWith({ createdAt: 'yesterday' }))],
  ['GET /you is not in the contract', answering({ ...getMe, path: '/you' }, userWith('tenant'))],
  ['changed: topic:', () => server.push(socketEvents.changed, { topic: 'weather' })],
  ['rain is not in the contract', () => server.push('rain', {})],
  [
    'The acknowledgement of message:read:',
    () => (server.onEvent(chatEvents.read, () => 1), emit(chatEvents.read, {}))
  ]
])('notes the breach “%s”', async (breach, commit) => {
  await signInAs()
  await commit()
  expect(breaches.splice(0)).toEqual([expect.stringContaining(breach)])
})
