import { addDays, dayOf } from '@/contract/time'
import { demoInvitees } from '@/server/demo/staff'
import { addListing } from '@/server/testing/listings'

const tap =
  (...names) =>
  async (page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click()
  }
const scrollTo = (words) => (page) =>
  page.getByText(words).evaluate((node) => node.scrollIntoView())

const onStaff = { as: 'owner', path: '/staff' }
const onReport = { as: 'owner', path: '/reports/maintenance' }

/** From an owner of its own, so that the demo's lists stay as they are. */
async function inviteWithLongNames({ phone, name }, server) {
  const owner = await server.person('owner', { name: 'Venkatanarasimha Rajuvaripeta Subramanyam' })
  const title = 'Sri Lakshmi Venkateshwara Luxury Paying Guest Accommodation for Gents'
  const { id: propertyId } = await addListing(server, owner, { title, status: 'unavailable' })
  const startDate = dayOf(server.clock.now())
  const stay = {
    propertyId,
    room: 'Second floor, rear',
    startDate,
    endDate: addDays(startDate, 99)
  }
  await owner.post('/residents', { phone, name, ...stay })
  await owner.post('/staff', { phone, name, trades: ['plumbing', 'electrical', 'appliance'] })
  return '/invitations'
}

export default [
  { name: 'owner-profile', as: 'owner', path: '/profile', shows: '3 people' },
  { name: 'staff', ...onStaff, shows: 'Yet to accept', docs: true },
  { name: 'staff-rules', ...onStaff, steps: scrollTo('Automatic assignment') },
  { name: 'staff-rule', ...onStaff, steps: tap(/^Electrical/), shows: 'Electrical tickets' },
  { name: 'invite-staff', ...onStaff, steps: tap('Invite staff', 'Send invitation') },
  { name: 'staff-member', ...onStaff, steps: tap(/^Suresh Babu/), shows: 'Save trades' },
  {
    name: 'make-manager',
    ...onStaff,
    async steps(page) {
      await tap(/^Suresh Babu/, /^Make manager/)(page)
      await page.getByRole('checkbox', { name: 'Banyan PG for Students' }).click()
    },
    shows: 'Cannot see income',
    docs: true
  },
  { name: 'staff-manager', ...onStaff, steps: tap(/^Manjula Devi/), shows: 'Remove as manager' },
  { name: 'manager-profile', as: 'manager', path: '/profile', shows: 'Manager of 2 properties' },
  {
    name: 'remove-staff',
    ...onStaff,
    steps: tap(/^Suresh Babu/, 'Remove from staff'),
    shows: 'Remove Suresh Babu'
  },
  {
    name: 'staff-invitation',
    as: demoInvitees.staff.phone,
    path: '/',
    shows: 'Accept',
    docs: true
  },
  { name: 'invitations', as: '+919000070026', path: inviteWithLongNames, shows: 'Accept' },
  { name: 'no-invitations', as: 'owner', path: '/invitations', shows: 'No invitations' },
  {
    name: 'maintenance-report',
    ...onReport,
    steps: tap('Previous month'),
    shows: 'Typical time to fix',
    docs: true
  },
  {
    name: 'report-costs',
    ...onReport,
    async steps(page) {
      await tap('Previous month')(page)
      await scrollTo(/labour, on/)(page)
    }
  }
]
