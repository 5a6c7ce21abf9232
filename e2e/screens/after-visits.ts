const tap = (page, role, name) => page.getByRole(role, { name }).first().click()

const FOLLOW_UPS = '/requests/visits?view=follow-up'
const keenest = async (owner) => (await owner.get('/visit-follow-ups')).items[0]

export default [
  {
    name: 'visit-day',
    as: 'tenant',
    path: '/my-visits',
    async steps(page) {
      await tap(page, 'button', /^Map the day/)
      await page.getByRole('button', { name: /^Stop 1/ }).waitFor()
    },
    shows: 'between them',
    docs: true
  },
  {
    name: 'visit-compare',
    as: 'tenant',
    path: '/my-visits',
    steps: (page) => tap(page, 'radio', 'Compare'),
    shows: 'Bright kitchen',
    docs: true
  },
  {
    name: 'visit-private-note',
    as: 'tenant',
    path: async (tenant) => `/visits/${(await tenant.get('/me/visited-homes')).items[0].id}`,
    steps: (page) => tap(page, 'button', /Private note/),
    shows: 'Save note'
  },
  { name: 'visit-follow-ups', as: 'owner', path: FOLLOW_UPS, shows: 'Add as resident', docs: true },
  {
    name: 'visit-follow-up',
    as: 'owner',
    path: async (owner) => `/visits/${(await keenest(owner)).id}`,
    shows: 'Add as resident'
  },
  {
    name: 'visit-not-going-ahead',
    as: 'owner',
    path: FOLLOW_UPS,
    steps: (page) => tap(page, 'button', /^Not going ahead/),
    shows: 'Take off the list'
  },
  {
    name: 'visit-add-resident',
    as: 'owner',
    path: FOLLOW_UPS,
    steps: (page) => tap(page, 'button', /^Add as resident/),
    shows: 'Living there from'
  },
  {
    name: 'visit-figures',
    as: 'owner',
    path: async (owner) => `/properties/${(await keenest(owner)).propertyId}/visit-settings`,
    steps: (page) => page.getByText('Why they said no').scrollIntoViewIfNeeded(),
    shows: 'Where they came from',
    docs: true
  }
]
