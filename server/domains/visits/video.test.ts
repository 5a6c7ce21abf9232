import { expect, it } from 'vitest'

import { timeOf } from '@/contract/time'

import { addListing } from '../../testing/listings'
import { useServer } from '../../testing/use-server'
import { noticeKinds, visitNotices, visitScene, WHITEFIELD } from '../../testing/visits'

const server = useServer()

async function videoScene() {
  const scene = await visitScene(server, { slotEnd: '12:00' })
  const { owner, tenant, listing } = scene
  const settings = (changes) => owner.patch(`/properties/${listing.id}/visit-settings`, changes)
  await settings({ offersVideoCall: true, meetingInstructions: 'Gate code 4412' })
  async function timesAt({ id }, isVideo) {
    const { items } = await tenant.get(`/properties/${id}/slots?date=2027-01-07&isVideo=${isVideo}`)
    return items.map(({ start }) => timeOf(start))
  }
  return { ...scene, settings, timesAt }
}

it('is neither offered nor taken unless the listing offers it', async () => {
  const { listing, at, ask, settings, timesAt } = await videoScene()
  await settings({ offersVideoCall: false })
  expect(await timesAt(listing, true)).toEqual([])
  await expect(ask(at('10:00'), { isVideo: true })).rejects.toThrow(/no_video_calls/)
  expect(await ask(at('10:00'))).not.toHaveProperty('isVideo')
})

it.each([
  [true, ['declined', 'time_freed']],
  [false, ['declined']]
])('tells of a freed time only while calls are offered: %s', async (offersVideoCall, told) => {
  const { tenant, at, ask, book, settings } = await videoScene()
  const loser = await server.person('tenant')
  await ask(at('10:00'), { by: loser, isVideo: true })
  const { id } = await book(at('10:00'))
  await settings({ offersVideoCall })
  await tenant.post(`/visits/${id}/cancel`)
  expect(await noticeKinds(loser)).toEqual(told)
})

it('takes the host’s half hour, with no travel time before or after it', async () => {
  const { owner, listing, at, ask, book, timesAt } = await videoScene()
  const far = await addListing(server, owner, { ...WHITEFIELD, slotEnd: '13:00' })
  await owner.patch('/me/availability', { travelMinutes: 60 })
  const waiting = await ask(at('10:00'), { by: await server.person('tenant'), isVideo: true })
  await book(at('09:30'), { by: await server.person('tenant'), at: far })
  expect(await timesAt(listing, false)).toEqual(['11:00', '11:30'])
  expect(await timesAt(listing, true)).toEqual(['09:00', '10:00', '10:30', '11:00', '11:30'])

  const next = await ask(at('10:30'), { by: await server.person('tenant'), at: far })
  await owner.post(`/visits/${waiting.id}/confirm`)
  expect((await owner.get(`/visits/${next.id}`)).status).toBe('pending')
  expect((await timesAt(far, false)).slice(0, 2)).toEqual(['09:00', '10:30'])
  expect((await owner.get('/me/availability')).collisions).toEqual([])
})

it('gives the host a number to ring, and the tenant nowhere to go', async () => {
  const { owner, tenant, at, book, settings } = await videoScene()
  const { id, counterpart } = await book(at('10:00'), { isVideo: true })
  expect(counterpart.phone).toBe(tenant.phone)
  expect(await tenant.get(`/visits/${id}`)).toMatchObject({
    isVideo: true,
    meetingInstructions: null
  })
  const file = await tenant.get(`/visits/${id}/calendar.ics`)
  expect(file).toContain('SUMMARY:Video call: ')
  expect(file).not.toMatch(/LOCATION|GEO|4412/)

  await settings({ meetingInstructions: 'Side gate' })
  server.clock.set(at('09:00'))
  await server.runJobs()
  expect((await visitNotices(tenant)).map(({ title }) => title)).toEqual([
    'Video call confirmed',
    'Video call soon, at 10:00 am IST'
  ])
  expect((await visitNotices(owner)).at(-1).body).toMatch(/^Ring Asha Tenant to show/)
})

it('stays a call when it moves, unless the tenant says otherwise', async () => {
  const { owner, tenant, at, ask } = await videoScene()
  const reschedule = ({ id }, body) => tenant.post(`/visits/${id}/reschedule`, body)
  const first = await ask(at('10:00'), { isVideo: true })
  const moved = await reschedule(first, { slotStart: at('10:30') })
  await owner.post(`/visits/${moved.id}/decline`, { reason: 'Away', otherTimes: [at('11:00')] })
  const taken = await tenant.post(`/visits/${moved.id}/accept`, { slotStart: at('11:00') })
  const inPerson = await reschedule(taken, { slotStart: at('11:30'), isVideo: false })
  const again = await reschedule(inPerson, { slotStart: at('11:30'), isVideo: true })
  expect([moved, taken, inPerson, again].map(({ isVideo }) => !!isVideo)).toEqual([
    true,
    true,
    false,
    true
  ])
})
