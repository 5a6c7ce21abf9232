import { makers } from './calls'

/** What no stranger's answer may hold. */
const PRIVATE_RECORDS = [
  ...[
    'tenant',
    'staff',
    'notification',
    'draft',
    'conversation',
    'paidBooking',
    'visitRequest',
    'visit'
  ],
  ...['ticket', 'task', 'repair', 'commonFault', 'invitation', 'stayInvitation']
]

export async function addPeople(server) {
  const owner = await server.person('owner')
  const staff = await server.person('staff', { ownerId: owner.id })
  const manager = await server.person('staff', { ownerId: owner.id, manages: 'all', name: 'Manju' })
  return { owner, staff, manager, tenant: await server.person('tenant') }
}

/** A tenant, their owner and that owner's staff. Each record between them is made when first named. */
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

    secrets: async () => [
      ...['tenant', 'owner', 'staff'].map((role) => scene[role].phone),
      ...(await scene.fill(PRIVATE_RECORDS.map((name) => `$${name}`)))
    ]
  }
  return scene
}
