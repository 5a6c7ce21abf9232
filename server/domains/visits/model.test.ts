import fc from 'fast-check'
import { expect, it } from 'vitest'

import { addDays, DAY, dayOf, HOUR, instantAt, MINUTE } from '@/contract/time'

import { addBooking } from '../../testing/bookings'
import { useServer } from '../../testing/use-server'
import { VisitModel } from '../../testing/visit-model'
import { addCover, visitScene } from '../../testing/visits'

const server = useServer()

const LET = 'It has been let'
const TIMES = ['10:00', '16:00']
const slot = fc.record({
  days: fc.integer({ min: 1, max: 3 }),
  time: fc.constantFrom(...TIMES)
})
const WEIGHTS = {
  ask: 12,
  confirm: 14,
  decline: 12,
  cancel: 5,
  accept: 9,
  propose: 5,
  keep: 1,
  places: 4,
  withdraw: 4,
  noShow: 12,
  retract: 4,
  verdict: 2,
  block: 3,
  host: 4,
  hand: 4,
  demote: 2,
  pause: 1,
  book: 1,
  wait: 6
}
const anyKind = fc.constantFrom(
  ...Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind))
)
const step = fc.noBias(
  fc.record({
    kinds: fc.array(anyKind, { minLength: 5, maxLength: 5 }),
    pick: fc.nat(599),
    slots: fc.uniqueArray(slot, { minLength: 1, maxLength: 2, selector: JSON.stringify }),
    roll: fc.nat(9)
  })
)

const scripted = (...steps) =>
  steps.map(([kind, days = 1, more]) => ({
    ...{ kinds: [kind], pick: 6, roll: 9, slots: [{ days, time: '10:00' }] },
    ...more
  }))
const allAsk = (days) => [100, 300, 500].map((pick) => ['ask', days, { pick }])

/** What chance seldom gives. */
const RARE_STORIES = [
  scripted(
    ...[['ask', 1], ['confirm'], ['ask', 2], ['decline', 3], ['cancel', 2]],
    ...[['ask', 1], ['confirm'], ['ask', 3], ['wait'], ['confirm']],
    ...[['ask', 1], ['block', 1], ['wait']]
  ),
  scripted(
    ...[['places'], ...allAsk(1), ['confirm'], ['confirm']],
    ...[...allAsk(2), ['confirm'], ['places', 1, { roll: 0 }]],
    ...[['propose', 3], ['accept'], ['propose', 2], ['keep']]
  ),
  scripted(['places'], ['ask', 1], ['confirm'], ['ask', 2], ['decline', 1], ['propose', 1]),
  scripted(
    ['ask', 1],
    ['confirm'],
    ['wait', 1, { roll: 2 }],
    ['noShow'],
    ['cancel', 2],
    ['retract']
  )
]

const isWaiting = ({ status }) => status === 'pending'

/** The visits on which each action is worth trying. */
const suits = {
  confirm: isWaiting,
  decline: isWaiting,
  cancel: ({ status }) => status === 'confirmed',
  propose: ({ status }) => status === 'confirmed',
  keep: ({ status, offers }) => status === 'confirmed' && offers.length,
  hand: (visit, model) => model.liveOf(visit.tenant).includes(visit),
  accept: ({ everOffered }, model) => everOffered[0] > model.now(),
  withdraw: ({ offers }) => offers.length,
  noShow: (visit, model) => !visit.noShow && model.mayRecordNoShow(visit),
  retract: ({ noShow }) => noShow,
  verdict: ({ status, verdict }) => status === 'done' && !verdict
}

async function newWorld() {
  const { owner, tenant, listing } = await visitScene(server, { type: 'pg', bedrooms: 5 })
  await addCover(owner, listing)
  const tenants = [tenant, await server.person('tenant'), await server.person('tenant')]
  const manager = await server.person('staff', { ownerId: owner.id, manages: [listing.id] })
  const model = new VisitModel(() => +server.clock.now(), owner.id)
  return { owner, manager, tenants, listing, model }
}

const iso = (time) => new Date(time).toISOString()

/** Does one thing through the API, expects it to be taken just when the model allows it, and says what it was. */
async function play({ owner, manager, tenants, listing, model }, { kinds, pick, slots, roll }) {
  const today = dayOf(server.clock.now())
  const times = slots.map(({ days, time }) => +instantAt(addDays(today, days), time))
  const tenant = tenants[Math.floor(pick / 200)]
  const member = pick % 3 ? owner : manager
  const host = pick % 5 < 2 ? owner : manager
  const suitedTo = (action) => model.visits.filter((visit) => suits[action](visit, model))
  const kind = kinds.find((each) => !suits[each] || suitedTo(each).length) ?? 'ask'
  const tried = async (sending, allowed, apply) => {
    const { status, body } = await sending
    expect(allowed ? [200, 201] : [400, 409], `${kind}: ${body.error?.message}`).toContain(status)
    return allowed ? (apply(body) ?? kind) : `${kind} refused`
  }
  const post = (who, visit, verb, body) => who.try.post(`/visits/${visit.id}/${verb}`, body)
  const refusal = { reason: roll ? 'Away' : LET, otherTimes: roll > 3 ? times.map(iso) : [] }
  const offered = roll > 3 ? times : []

  if (kind === 'wait') {
    const next = model.visits.find(
      ({ status, start }) => status === 'confirmed' && start > model.now()
    )
    if (next && roll > 1) server.clock.set(next.start + (roll > 5 ? HOUR : 16 * MINUTE))
    else server.clock.advance(roll ? 9 * HOUR : 15 * DAY)
    if (pick % 2) await server.runJobs()
    return kind
  }
  if (kind === 'ask') {
    const body = { slotStart: iso(times[0]), backups: times.slice(1).map(iso) }
    const live = model.liveOf(tenant)[0]
    const sending = live
      ? post(tenant, live, 'reschedule', body)
      : tenant.try.post('/visits', { propertyId: listing.id, ...body })
    return tried(sending, model.areFreeFor(tenant, times), ({ id }) => model.ask(id, tenant, times))
  }
  if (kind === 'block') {
    const date = roll > 3 ? dayOf(times[0]) : null
    await host.patch('/me/availability', { blocks: date ? [{ date }] : [] })
    return model.block(host.id, date) ?? kind
  }
  if (kind === 'host') {
    await owner.patch(`/properties/${listing.id}/visit-settings`, { hostId: host.id })
    return model.setHost(host.id) ?? kind
  }
  if (kind === 'places') {
    const visitorsPerSlot = roll < 4 ? 1 : roll < 5 ? 3 : 2
    await owner.patch(`/properties/${listing.id}/visit-settings`, { visitorsPerSlot })
    return model.setPlaces(visitorsPerSlot) ?? kind
  }
  if (kind === 'demote') {
    for (const manages of [[], [listing.id]]) await owner.patch(`/staff/${manager.id}`, { manages })
    return model.dropManager() ?? kind
  }
  if (kind === 'pause') {
    for (const status of ['unavailable', 'available']) {
      await owner.patch(`/properties/${listing.id}`, { status })
    }
    return model.pause() ?? kind
  }
  if (kind === 'book') {
    if (!model.bookedAt.has(tenant)) {
      await addBooking(server, listing, tenant, { bed: 1 + tenants.indexOf(tenant) })
      model.bookedAt.set(tenant, model.now())
    }
    return kind
  }

  // Mostly a visit that suits the action, and now and then any, as from a stale screen.
  const pool = pick % 7 ? suitedTo(kind) : model.visits
  const visit = pool[Math.floor(pick / 2) % pool.length]
  if (!visit) return 'nothing'
  const mayOffer =
    model.areFreeFor(visit.tenant, offered) && !offered.some((time) => visit.choices.includes(time))

  switch (kind) {
    case 'confirm': {
      const start = visit.choices.at(roll % 2 ? 0 : -1) ?? times[0]
      const sending = post(member, visit, kind, { slotStart: iso(start) })
      const allowed = isWaiting(visit) && model.areFree([start], visit.host)
      return tried(sending, allowed, () => model.confirm(visit, start))
    }
    case 'hand':
      return tried(
        post(member, visit, 'host', { hostId: host.id }),
        model.mayHand(visit, host.id),
        () => model.hand(visit, host.id)
      )
    case 'decline':
      return tried(post(member, visit, kind, refusal), isWaiting(visit) && mayOffer, () =>
        model.decline(visit, { asksAgain: !!roll, offers: offered })
      )
    case 'cancel': {
      const isLive = model.liveOf(visit.tenant).includes(visit)
      return pick % 2
        ? tried(post(visit.tenant, visit, kind), isLive, () =>
            model.cancel(visit, { asksAgain: false })
          )
        : tried(post(member, visit, kind, refusal), isLive && mayOffer, () =>
            model.cancel(visit, { asksAgain: !!roll, offers: offered })
          )
    }
    case 'accept': {
      const start = visit.everOffered[0] ?? times[0]
      const sending = post(visit.tenant, visit, kind, { slotStart: iso(start) })
      const allowed =
        visit.offers.includes(start) &&
        model.areFreeFor(visit.tenant, [start], model.hostOfOffers(visit))
      return tried(sending, allowed, ({ id }) => model.accept(id, visit, start))
    }
    case 'propose':
      return tried(
        post(member, visit, kind, { otherTimes: times.map(iso) }),
        visit.status === 'confirmed' && model.areFreeFor(visit.tenant, times, visit.host),
        () => model.offer(visit, times)
      )
    case 'keep':
      return tried(
        post(visit.tenant, visit, 'keep-time'),
        visit.status === 'confirmed',
        () => void (visit.offers = [])
      )
    case 'withdraw':
      if (!visit.offers.length) return 'nothing'
      return tried(
        post(member, visit, 'withdraw-offer', { slotStart: iso(visit.offers[0]) }),
        true,
        () => void visit.offers.shift()
      )
    case 'noShow':
      return tried(
        post(member, visit, 'no-show'),
        model.mayRecordNoShow(visit),
        () => void (visit.noShow = true)
      )
    case 'retract':
      return tried(member.try.delete(`/visits/${visit.id}/no-show`), true, () => {
        const was = visit.noShow
        visit.noShow = false
        return was && visit.status === 'cancelled' ? 'no-show taken back from an ended visit' : kind
      })
    default:
      return tried(
        post(visit.tenant, visit, 'feedback', { interested: true }),
        visit.status === 'done' && !visit.noShow,
        () => model.giveVerdict(visit)
      )
  }
}

async function expectSameVisits({ model }, reader) {
  const { items } = await reader.get('/visits?limit=100')
  const shown = items.map(
    ({ id, status, hostId, choices, otherTimes, noShows, earlierNoShows }) => [
      id,
      {
        status,
        hostId,
        choices: choices.map(({ start }) => start),
        otherTimes,
        noShows,
        earlierNoShows
      }
    ]
  )
  const expected = model.visits.map((visit) => [
    visit.id,
    {
      status: visit.status,
      hostId: visit.host,
      choices: visit.choices.map(iso),
      otherTimes: visit.offers.map(iso),
      noShows: visit.noShow ? ['tenant'] : [],
      earlierNoShows: model.noShowsBesides(visit)
    }
  ])
  expect(Object.fromEntries(shown)).toEqual(Object.fromEntries(expected))
}

async function expectSamePlaces({ owner, listing, model }) {
  const { days } = await owner.get(`/properties/${listing.id}/slot-days`)
  for (const { date, times, placesLeft } of days.slice(1, 4)) {
    for (const time of TIMES) {
      const start = +instantAt(date, time)
      const shown = times.includes(time) ? (placesLeft?.[times.indexOf(time)] ?? 1) : 0
      expect(shown, iso(start)).toBe(model.areFree([start]) ? model.placesLeft(start) : 0)
    }
  }
}

async function expectSameFigures({ owner, listing, model }) {
  const figures = await owner.get(`/properties/${listing.id}/visit-funnel`)
  const { medianAnswerMinutes, ...counts } = model.figures()
  expect(figures).toMatchObject(counts)
  expect(Math.abs(figures.medianAnswerMinutes - medianAnswerMinutes)).toBeLessThanOrEqual(0.5)
}

it('keeps places, offers, proposals, moves, hosts, no-shows and the listing’s figures as a plain model does', async () => {
  const seen = new Set()
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 80, maxLength: 80 }), async (steps) => {
      const world = await newWorld()
      for (const [index, each] of steps.entries()) {
        server.clock.advance(MINUTE)
        world.model.followClock()
        seen.add(await play(world, each))
        world.model.followClock()
        // Reading costs more than acting, and a difference seldom goes away by itself.
        if (index % 4 === 3)
          await expectSameVisits(world, index % 8 === 3 ? world.owner : world.manager)
        if (index % 8 === 7) await expectSamePlaces(world)
        if (index % 20 === 19) await expectSameFigures(world)
      }
    }),
    { numRuns: 8, examples: RARE_STORIES.map((steps) => [steps]), endOnFailure: true }
  )
  if (process.env.TEST_SEED) return
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'accept',
      'accept refused',
      'propose refused',
      'proposal taken',
      'keep',
      'lost to a full group',
      'lost to fewer places',
      'withdraw',
      'verdict',
      'moved',
      'moved after its time',
      'asked again',
      'amended',
      'offer ended with its visit',
      'lost to a block',
      'requests passed on',
      'handed over, pending',
      'handed over, confirmed',
      'passed to the owner',
      'declined by a pause',
      'no-show taken back from an ended visit'
    ])
  )
}, 300_000)
