import { eq } from 'drizzle-orm'

import { properties } from '../../db/schema/properties'
import { addListing } from '../listings'
import { idOf } from './shorthand'

/**
 * Adds the owner's other managers to a scene: one of another property, and one who manages all while
 * the records are made. `settleRights` then ends that, and narrows the scene's own manager to the
 * scene's properties.
 */
export async function addManagers(scene) {
  const { server, owner, manager } = scene
  const elsewhere = await idOf(addListing(server, owner, { title: 'Elsewhere' }))
  const hire = (manages) => server.person('staff', { ownerId: owner.id, manages })
  const otherManager = await hire([elsewhere])
  const formerManager = await hire('all')
  const setRights = ({ id }, manages) => owner.patch(`/staff/${id}`, { manages })

  async function listingIds() {
    await scene.get('listing')
    const all = await server.ctx.db
      .select()
      .from(properties)
      .where(eq(properties.ownerId, owner.id))
    return all.filter(({ id, archivedAt }) => id !== elsewhere && !archivedAt).map(({ id }) => id)
  }

  async function settleRights() {
    await setRights(manager, await listingIds())
    await setRights(formerManager, [])
  }
  return { ...scene, elsewhere, otherManager, formerManager, listingIds, setRights, settleRights }
}
