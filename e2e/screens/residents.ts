import { demoInvitees } from '@/server/demo/staff'
import { addListing } from '@/server/testing/listings'

const tap = (name) => (page) => page.getByRole('button', { name }).last().click()
const choose = (page, name) => page.getByRole('radio', { name }).click()

const onList = { as: 'owner', path: '/residents' }
const onForm = { as: 'owner', path: '/residents/new' }

const onResident = (accepted) => ({
  as: 'owner',
  async path(owner) {
    const { items } = await owner.get(`/residents?accepted=${accepted}&limit=100`)
    return `/residents/${items.find(({ source }) => source === 'resident').id}`
  }
})

/** With an owner of its own, so that the demo's lists stay as they are. */
async function aStayWithNoLastDay(tenant, server) {
  const owner = await server.person('owner')
  const { id: propertyId } = await addListing(server, owner, { status: 'unavailable' })
  const { id } = await owner.post('/residents', { propertyId, name: 'Meera', phone: tenant.phone })
  await tenant.post(`/me/invitations/${id}/accept`)
  return `/bookings/${id}`
}

export default [
  { name: 'residents', ...onList, shows: 'Room ', docs: true },
  {
    name: 'residents-not-joined',
    as: 'manager',
    path: '/residents',
    steps: (page) => choose(page, /^Not joined/),
    shows: 'Their beds are kept'
  },
  { name: 'resident', ...onResident(false), shows: 'Not joined yet', docs: true },
  { name: 'resident-stay', ...onResident(true), steps: tap(/^Stay/), shows: 'Living there from' },
  {
    name: 'end-stay',
    ...onResident(true),
    async steps(page) {
      await tap('End stay')(page)
      await choose(page, 'On a later day')
    }
  },
  { name: 'add-resident', ...onForm, shows: 'No last day', docs: true },
  { name: 'stay-invitation', as: demoInvitees.resident.phone, path: '/', shows: 'Accept' },
  { name: 'entered-stay', as: '+919000070025', path: aStayWithNoLastDay, shows: 'Not set' }
]
