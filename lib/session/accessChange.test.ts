import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import { Image } from 'expo-image'
import * as Notifications from 'expo-notifications'
import fc from 'fast-check'

import { getMe } from '@/contract/accounts'
import { managesProperty } from '@/contract/rights'
import { getHealth } from '@/contract/system'
import { getTicket } from '@/contract/tickets/endpoints'
import { HOUR } from '@/contract/time'
import { accountApi } from '@/lib/api/account'
import { ticketReads } from '@/lib/api/tickets'
import { setReminders } from '@/lib/device/reminders'
import { readCopy } from '@/lib/offline/copies'
import { readDraft, saveDraft } from '@/lib/offline/drafts'
import { store } from '@/lib/store'
import { server, signInAs } from '@/lib/testing'
import { ticketWith } from '@/lib/testing/tickets'

import { accessChange } from './accessChange'
import { lastTabLink, rememberTab, restoreLastTab } from './lastTab'
import { signOut, startSession } from './lifecycle'

it('counts a change as a loss exactly when some property is no longer managed', () => {
  const manages = fc.oneof(fc.constant('all'), fc.shuffledSubarray(['a', 'b', 'c']))
  const member = manages.map((some) => ({ role: 'staff', ownerId: 'owner-1', manages: some }))
  const drops = (from, to) =>
    ['a', 'b', 'c', 'added later'].some(
      (id) => managesProperty(from, id) && !managesProperty(to, id)
    )
  fc.assert(
    fc.property(member, member, (before, after) => {
      const expected = drops(before, after) ? 'lost' : drops(after, before) ? 'gained' : null
      expect(accessChange(before, after)).toBe(expected)
    }),
    { seed: 15 }
  )
})

describe('a manager of two properties', () => {
  const ticket = ticketWith()
  const args = { id: ticket.id }
  const cached = () => ticketReads.endpoints.ticket.select(args)(store.getState()).data
  let me

  async function serverNowSays(changes) {
    server.on(getMe, { ...me, ...changes })
    await store.dispatch(accountApi.endpoints.me.initiate(undefined, { forceRefetch: true }))
    await waitFor(() => expect(store.getState().session.user).toMatchObject(changes))
  }

  beforeAll(async () => {
    global.fetch = async () => ({ status: 200, text: async () => '{"demo":false}' })
    await startSession()
  })

  beforeEach(async () => {
    server.on(getHealth, { status: 'ok', demo: false })
    server.on(getTicket, ticket)
    me = await signInAs({ role: 'staff', manages: ['a', 'b'] })
    await store.dispatch(ticketReads.endpoints.ticket.initiate(args))
    const at = new Date(Date.now() + HOUR)
    await setReminders('visits', [{ at, title: 'Visit', body: 'Asha', link: '/visits/1' }])
    saveDraft('ticket-note:1', 'Half written')
    Image.clearDiskCache.mockClear()
  })

  it.each([
    ['one property', { manages: ['a'] }],
    ['both', { manages: [] }],
    ['their owner', { ownerId: 'owner-2' }]
  ])('who loses %s keeps only their own words', async (_what, changes) => {
    expect(await Notifications.getAllScheduledNotificationsAsync()).toHaveLength(1)
    await serverNowSays(changes)

    expect(cached()).toBeUndefined()
    expect(readCopy(getTicket, args)).toBeUndefined()
    expect(await AsyncStorage.getItem('offline-copies')).not.toContain(ticket.description)
    expect(Image.clearDiskCache).toHaveBeenCalled()
    await waitFor(async () =>
      expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([])
    )
    expect(readDraft('ticket-note:1')).toBe('Half written')
  })

  it('who gains a third reads what is open again, and loses nothing', async () => {
    await serverNowSays({ manages: ['a', 'b', 'c'] })
    await waitFor(() => expect(server.callsTo(getTicket)).toHaveLength(2))
    expect(readCopy(getTicket, args)).toEqual(ticket)
    expect(await Notifications.getAllScheduledNotificationsAsync()).toHaveLength(1)
  })

  it('who signs out leaves no last tab for the next person', async () => {
    rememberTab('/tasks')
    await restoreLastTab()
    expect(lastTabLink()).toBe('/tasks')
    await signOut()
    await restoreLastTab()
    expect(lastTabLink()).toBeNull()
  })
})
