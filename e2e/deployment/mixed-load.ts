import { randomUUID } from 'node:crypto'
import { setTimeout as pause } from 'node:timers/promises'

import { expect } from 'vitest'

import { addDays, dayOf, instantAt, SECOND } from '@/contract/time'
import { addConversation, history } from '@/server/testing/chat'
import { apiClient } from '@/server/testing/client'
import { addListing } from '@/server/testing/listings'
import { addHousehold, LEAK } from '@/server/testing/tickets'

/*
 * Each workload is `(setUp, urls) => { round, check }`. `setUp` is a server that is never killed and
 * runs no jobs; `round` works through the two at `urls`, as a phone would; `check` runs afterwards.
 */

let turn = 0
export const interruptions = { count: 0 }

const PATIENCE = 90 * SECOND

/** Repeats failing work, and at last gives up with its error. */
async function persistently(work) {
  for (const giveUpAt = Date.now() + PATIENCE; ; await pause(50)) {
    try {
      return await work()
    } catch (error) {
      if (Date.now() > giveUpAt) throw error
    }
  }
}

/** Repeats a request, on either server and under one key, until it is answered. */
function postUntilAnswered(urls, person, path, body) {
  const headers = { 'idempotency-key': randomUUID() }
  return persistently(async () => {
    const client = apiClient(urls[turn++ % 2], person.accessToken)
    const answer = await client.try.post(path, body, headers).catch((error) => error)
    if (answer.status < 500) return answer
    if (answer.cause?.code !== 'ECONNREFUSED') interruptions.count++
    throw new Error(`${path} was not answered`, { cause: answer })
  })
}

async function allOf(person, path) {
  const items = []
  for (let cursor = ''; cursor !== null;) {
    const page = await person.get(`${path}?limit=100&cursor=${cursor}`)
    items.push(...page.items)
    cursor = page.nextCursor
  }
  return items
}

async function noticesByLink(person) {
  const notices = (await allOf(person, '/notifications')).reverse()
  return (link) => notices.filter((each) => each.link === link).map(({ kind }) => kind)
}

export async function repairs(setUp, urls) {
  const { owner, listing, plumber, tenant } = await addHousehold(setUp)
  const ids = []
  return {
    async round() {
      const raised = await postUntilAnswered(urls, tenant, '/tickets', {
        ...LEAK,
        propertyId: listing.id
      })
      expect(raised.status).toBe(201)
      const path = `/tickets/${raised.body.id}`
      ids.push(raised.body.id)
      await postUntilAnswered(urls, owner, `${path}/assign`, { assigneeId: plumber.id })
      for (const status of ['in_progress', 'completed']) {
        await postUntilAnswered(urls, plumber, `${path}/status`, { status })
      }
      await pause(600)
    },
    async check() {
      expect((await allOf(tenant, '/tickets')).map(({ id }) => id).sort()).toEqual(ids.toSorted())
      const [toldTenant, toldOwner] = [await noticesByLink(tenant), await noticesByLink(owner)]
      const steps = ['assigned', 'in_progress', 'completed']
      for (const path of ids.map((id) => `/tickets/${id}`)) {
        const { events } = await tenant.get(path)
        expect(events.map(({ toStatus }) => toStatus)).toEqual(['submitted', ...steps])
        expect(toldTenant(path)).toEqual(steps.map((step) => `ticket.${step}`))
        expect(toldOwner(path)).toEqual(['ticket.submitted', 'ticket.completed'])
      }
    }
  }
}

async function addRivals(setUp) {
  const owner = await setUp.person('owner')
  const tenants = await Promise.all([1, 2, 3].map(() => setUp.person('tenant')))
  const listing = await addListing(setUp, owner)
  for (const person of [owner, ...tenants]) await person.get('/me')
  return { owner, tenants, listing }
}

export async function visitRaces(setUp, urls) {
  const slotStart = instantAt(addDays(dayOf(new Date()), 5), '11:00').toISOString()
  const races = []
  return {
    async round() {
      const { owner, tenants, listing } = await persistently(() => addRivals(setUp))
      const ask = (tenant) =>
        postUntilAnswered(urls, tenant, '/visits', { propertyId: listing.id, slotStart })
      const ids = (await Promise.all(tenants.map(ask))).map(({ body }) => body.id)
      await Promise.all(ids.map((id) => postUntilAnswered(urls, owner, `/visits/${id}/confirm`)))
      races.push({ owner, tenants, ids })
      await pause(300)
    },
    async check() {
      for (const { owner, tenants, ids } of races) {
        const visits = await allOf(owner, '/visits')
        expect(visits.map(({ id }) => id).sort()).toEqual(ids.toSorted())
        expect(visits.map(({ status }) => status).sort()).toEqual([
          'confirmed',
          'declined',
          'declined'
        ])
        for (const [index, tenant] of tenants.entries()) {
          const { status } = visits.find(({ id }) => id === ids[index])
          expect((await noticesByLink(tenant))(`/visits/${ids[index]}`)).toEqual([
            `visit.${status}`
          ])
        }
      }
    }
  }
}

export async function bookingRaces(setUp, urls) {
  const stay = { startDate: addDays(dayOf(new Date()), 30), unit: 'month', quantity: 1 }
  const races = []
  return {
    async round() {
      const { owner, tenants, listing } = await persistently(() => addRivals(setUp))
      const hold = (tenant) =>
        postUntilAnswered(urls, tenant, '/bookings', { ...stay, propertyId: listing.id })
      const answers = await Promise.all(tenants.map(hold))
      expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409])
      const winner = answers.findIndex(({ status }) => status === 201)
      const [tenant, booking] = [tenants[winner], answers[winner].body]
      const { providerOrderId } = (
        await postUntilAnswered(urls, tenant, `/bookings/${booking.id}/pay`)
      ).body
      await postUntilAnswered(urls, tenant, `/demo/payments/${providerOrderId}`, {
        outcome: 'success'
      })
      races.push({ owner, tenant, booking })
      await pause(300)
    },
    async check() {
      for (const { owner, tenant, booking } of races) {
        expect(await allOf(owner, '/bookings')).toMatchObject([
          { id: booking.id, status: 'confirmed', payments: [{ status: 'paid' }] }
        ])
        const months = (await owner.get('/income')).items
        expect(months.reduce((sum, { amount }) => sum + amount, 0)).toBe(booking.total)
        expect((await noticesByLink(tenant))(`/bookings/${booking.id}`)).toEqual([
          'booking.confirmed'
        ])
      }
    }
  }
}

/** The tenant writes through the first server, and the owner listens on the second. */
export async function chatter(setUp, urls) {
  const { tenant, owner, id } = await addConversation(setUp)
  const sent = []
  const heard = []
  const sockets = []

  async function socketAt(side, person) {
    if (!sockets[side]?.connected) {
      sockets[side] = await apiClient(urls[side], person.accessToken).connect()
      if (side) sockets[side].on('message:new', ({ body }) => heard.push(body))
    }
    return sockets[side]
  }

  async function round() {
    const message = { conversationId: id, clientId: randomUUID(), body: `Message ${sent.length}` }
    await socketAt(1, owner).catch(() => {})
    await persistently(async () => {
      const answer = await (await socketAt(0, tenant)).emitWithAck('message:send', message)
      if (answer.error) throw new Error(answer.error.message)
    })
    sent.push(message.body)
    await pause(550)
  }

  return {
    round,
    async check() {
      await expect.poll(() => round().then(() => heard.at(-1) === sent.at(-1))).toBe(true)
      expect(heard).toEqual(sent.filter((body) => heard.includes(body)))
      expect((await history(owner, id)).map(({ body }) => body)).toEqual(sent)
      expect(await owner.get('/conversations/unread')).toEqual({ count: sent.length })
      sockets.forEach((socket) => socket.close())
    }
  }
}
