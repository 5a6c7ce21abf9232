import { after, HOUR, MINUTE } from '@/contract/time'

import { teamScene } from './visits'

/** `teamScene`, whose `visit` has someone come to the next hour's slot and moves the clock past it. */
export async function afterwardsScene(server) {
  const scene = await teamScene(server)
  let visits = 0

  async function visit({ verdict, ...who } = {}) {
    const n = visits++
    const slotStart = scene.at(`${10 + (n % 8)}:00`, 1 + Math.floor(n / 8))
    server.clock.set(after(slotStart, -HOUR / 4))
    const { id } = who.visitor
      ? await scene.owner.post('/visits', { propertyId: scene.listing.id, slotStart, ...who })
      : await scene.book(slotStart, who)
    server.clock.set(after(slotStart, 35 * MINUTE))
    if (verdict) await (who.by ?? scene.tenant).post(`/visits/${id}/feedback`, verdict)
    return { id, path: `/visits/${id}` }
  }

  return {
    ...scene,
    visit,
    newVisitor: (name) => server.person('tenant', { name }),
    toFollowUp: async (reader = scene.owner) =>
      (await reader.get('/visit-follow-ups')).items.map(({ name }) => name),
    figures: () => scene.owner.get(`/properties/${scene.listing.id}/visit-funnel`)
  }
}

export const yes = (reason?) => ({ interested: true, reason })
export const no = (reason?) => ({ interested: false, reason })
