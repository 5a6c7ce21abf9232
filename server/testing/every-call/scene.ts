import { makers } from './calls'

export async function addPeople(server) {
  const owner = await server.person('owner')
  const staff = await server.person('staff', { ownerId: owner.id })
  const manager = await server.person('staff', { ownerId: owner.id, manages: 'all', name: 'Manju' })
  return { owner, staff, manager, tenant: await server.person('tenant') }
}

/** A tenant, their owner, and that owner's staff and manager. Each record is made when first named. */
export async function addScene(server) {
  const made = new Map()
  const scene = {
    server,
    ...(await addPeople(server)),
    get: (name) => made.get(name) ?? made.set(name, makers[name](scene)).get(name),

    /** Replaces each `$name` in a value. */
    async fill(value) {
      let json = JSON.stringify(value ?? null)
      for (const [mark, name] of json.matchAll(/\$(\w+)/g)) {
        json = json.replace(mark, await scene.get(name))
      }
      return JSON.parse(json) ?? undefined
    },

    getEach: (names) => scene.fill(names.map((name) => `$${name}`))
  }
  return scene
}
