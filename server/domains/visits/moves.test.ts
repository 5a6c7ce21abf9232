import { describe, expect, it } from 'vitest'

import { DAY } from '@/contract/time'

import { useServer } from '../../testing/use-server'
import { noticeKinds, visitScene } from '../../testing/visits'

const server = useServer()

async function confirmedScene() {
  const scene = await visitScene(server)
  const { owner, tenant, listing, at, book } = scene
  const { id } = await book(at('10:00'), { note: 'Two of us' })
  return {
    ...scene,
    path: `/visits/${id}`,
    move: (body) => tenant.post(`/visits/${id}/reschedule`, body),
    figures: () => owner.get(`/properties/${listing.id}/visit-funnel`)
  }
}

describe('a move that is agreed after the old time', () => {
  it('leaves that time moved, and the new one to decide what was attended', async () => {
    const { owner, tenant, at, path, move, figures } = await confirmedScene()
    const { id } = await move({ slotStart: at('10:00', 3) })
    server.clock.set(at('12:00'))
    await server.runJobs()
    await owner.post(`/visits/${id}/confirm`)
    expect((await tenant.get(path)).ending).toBe('moved')
    expect(await noticeKinds(tenant)).toEqual(['confirmed', 'confirmed'])

    server.clock.set(at('11:00', 3))
    await owner.post(`/visits/${id}/no-show`)
    expect(await figures()).toMatchObject({ requests: 1, confirmed: 1, attended: 0 })
  })

  it('leaves it attended if the visitor gave a verdict', async () => {
    const { owner, tenant, at, path, move, figures } = await confirmedScene()
    const { id } = await move({ slotStart: at('10:00', 3) })
    server.clock.set(at('12:00'))
    await tenant.post(`${path}/feedback`, { interested: true })
    await owner.post(`/visits/${id}/confirm`)
    expect((await tenant.get(path)).status).toBe('done')
    expect(await figures()).toMatchObject({ requests: 1, attended: 1 })
  })
})

describe('a move to its own time', () => {
  it('is refused for a confirmed visit', async () => {
    const { at, move } = await confirmedScene()
    await expect(move({ slotStart: at('10:00') })).rejects.toThrow('same_time')
    await expect(move({ slotStart: at('12:00'), backups: [at('10:00')] })).rejects.toThrow(
      'same_time'
    )
  })

  it('changes nothing of a request but its backups and note', async () => {
    const { owner, tenant, at, ask } = await visitScene(server)
    const asked = await ask(at('10:00'))
    const again = (body) =>
      tenant.post(`/visits/${asked.id}/reschedule`, { slotStart: at('10:00'), ...body })
    expect(await again()).toEqual(asked)
    expect(await noticeKinds(owner)).toEqual(['requested'])
    await again({ backups: [at('16:00')], note: 'Or later' })
    expect((await owner.get('/visits')).items).toMatchObject([
      { id: asked.id, note: 'Or later', choices: [{ start: at('10:00') }, { start: at('16:00') }] }
    ])
  })
})

it('shows a move by its first choice, and gives the tenant the note that it would resend', async () => {
  const { tenant, at, path, move } = await confirmedScene()
  expect((await tenant.get('/me/agenda')).appointments).toMatchObject([{ note: 'Two of us' }])
  const asked = await move({ slotStart: at('18:00'), backups: [at('12:00')], note: '' })
  expect(asked.note).toBeNull()
  expect((await tenant.get(path)).related).toMatchObject({
    slotStart: at('12:00'),
    firstChoice: at('18:00')
  })
})

it('counts a lost slot and the next request as one, unless a fortnight lies between', async () => {
  const { owner, at, ask, figures } = await confirmedScene()
  const by = await server.person('tenant')
  const lose = async (days) => {
    await ask(at('16:00', days), { by })
    await owner.patch('/me/availability', { blocks: [{ date: at('16:00', days).slice(0, 10) }] })
    return (await figures()).requests
  }
  expect([await lose(2), await lose(3)]).toEqual([2, 2])
  server.clock.advance(15 * DAY)
  expect(await lose(16)).toBe(3)
})

describe('a no-show', () => {
  it.each(['moved', 'cancelled'])('is taken back long after the visit was %s', async (how) => {
    const { owner, tenant, at, path, move } = await confirmedScene()
    server.clock.set(at('10:20'))
    await owner.post(`${path}/no-show`)
    const { id } = await move({ slotStart: at('16:00') })
    await (how === 'moved' ? owner.post(`/visits/${id}/confirm`) : tenant.post(`${path}/cancel`))
    const next = () => owner.get(`/visits/${id}`)
    expect(await next()).toMatchObject({ earlierNoShows: 1, lastNoShowId: path.slice(-36) })

    server.clock.advance(30 * DAY)
    expect((await owner.delete(`${path}/no-show`)).noShows).toEqual([])
    const { earlierNoShows, history } = await next()
    expect(earlierNoShows).toBe(0)
    expect(history.map(({ kind }) => kind)).not.toContain('no_show')
    expect((await noticeKinds(tenant)).at(-1)).toBe('no_show_retracted')
  })

  it('is held against the tenant for a year', async () => {
    const { owner, at, ask, path } = await confirmedScene()
    server.clock.set(at('11:00'))
    await owner.post(`${path}/no-show`)
    const countOn = async (days) => {
      server.clock.set(at('11:00', days))
      return (await owner.get(`/visits/${(await ask(at('12:00', days))).id}`)).earlierNoShows
    }
    expect([await countOn(365), await countOn(366)]).toEqual([1, 0])
  })

  it('and a verdict rule each other out', async () => {
    const { owner, tenant, at, path } = await confirmedScene()
    const verdict = () => tenant.try.post(`${path}/feedback`, { interested: true })
    server.clock.set(at('11:00'))
    await owner.post(`${path}/no-show`)
    expect((await verdict()).status).toBe(409)
    await owner.delete(`${path}/no-show`)
    expect((await verdict()).status).toBe(200)
    for (const side of [owner, tenant])
      expect((await side.try.post(`${path}/no-show`)).status).toBe(409)
  })
})

it('keeps a verdict’s reason until it is changed', async () => {
  const { tenant, at, path } = await confirmedScene()
  server.clock.set(at('11:00'))
  const reasonAfter = async (body) => (await tenant.post(`${path}/feedback`, body)).feedback.reason
  await reasonAfter({ interested: true, reason: 'Fair rent' })
  expect(await reasonAfter({ interested: true })).toBe('Fair rent')
  expect(await reasonAfter({ interested: false })).toBeNull()
})
