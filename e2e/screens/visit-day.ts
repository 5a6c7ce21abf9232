const callersVisit = async (owner) =>
  (await owner.get('/visits?limit=100&status=confirmed')).items.find(({ isGuest }) => isGuest)

const tap = (page, role, name) => page.getByRole(role, { name }).first().click()

async function fillCaller(page) {
  await page.getByRole('textbox', { name: 'Name' }).fill('Divya Menon')
  await page.getByRole('textbox', { name: 'Phone number' }).fill('90000 00872')
}

export default [
  {
    name: 'visit-add',
    as: 'owner',
    path: '/visits/new',
    async steps(page) {
      await fillCaller(page)
      await tap(page, 'button', /^Property/)
      await tap(page, 'button', /Jayanagar/)
      await tap(page, 'checkbox', /^5:00 pm/)
    },
    shows: 'Confirm for',
    docs: true
  },
  {
    name: 'visit-add-walk-in',
    as: 'owner',
    path: '/visits/new',
    steps: (page) => tap(page, 'radio', 'They walked in'),
    shows: 'Confirm for now'
  },
  {
    name: 'visit-added',
    as: 'owner',
    path: async (owner) => `/visits/${(await callersVisit(owner)).id}`,
    shows: 'the visit link',
    docs: true
  },
  {
    name: 'visit-change-time',
    as: 'owner',
    path: async (owner) => `/visits/${(await callersVisit(owner)).id}/move`,
    shows: 'Morning'
  },
  {
    name: 'visit-link',
    as: 'owner',
    async path(owner) {
      const { url } = await owner.post(`/visits/${(await callersVisit(owner)).id}/link`)
      return `/visit/${new URL(url).searchParams.get('t')}`
    },
    shows: 'Where to meet',
    docs: true
  },
  {
    name: 'visit-still-coming',
    as: 'tenant',
    path: async (tenant) => `/visits/${(await tenant.get('/visits?status=confirmed')).items[0].id}`,
    shows: 'Still coming?',
    docs: true
  },
  {
    name: 'visit-who-came',
    as: 'owner',
    path: '/requests/visits?view=agenda',
    async steps(page) {
      await page.clock.setSystemTime(new Date('2027-01-06T08:50:00Z'))
      await page.reload()
    },
    shows: 'No-show',
    docs: true
  }
]
