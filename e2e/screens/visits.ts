const find = async (person, query, choose) =>
  (await person.get(`/visits?limit=100&${query}`)).items.find(choose)

const visitPage =
  (query, choose = () => true) =>
  async (person) =>
    `/visits/${(await find(person, query, choose)).id}`

const listingPage = (search, page) => async (person) =>
  `/properties/${(await person.get(`/properties?q=${search}`)).items[0].id}/${page}`

async function reviewPage(owner) {
  for (const { propertyId } of (await owner.get('/me/agenda')).appointments) {
    const path = `/properties/${propertyId}/visit-review`
    if ((await owner.get(path)).visits.length) return path
  }
}

const tap = (page, role, name) => page.getByRole(role, { name }).first().click()
const day = (page, index) =>
  page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(index)

export default [
  {
    name: 'visit-picker-empty',
    as: 'tenant',
    path: listingPage('Hebbal', 'visit'),
    shows: 'Pick a time'
  },
  {
    name: 'visit-picker',
    as: 'tenant',
    path: listingPage('Indiranagar', 'visit'),
    async steps(page) {
      await page
        .getByRole('radio', { name: /you have another visit/ })
        .nth(1)
        .click()
      await tap(page, 'checkbox', /^9:30 am/)
      await tap(page, 'button', 'Add a backup time')
      await tap(page, 'checkbox', /^11:30 am/)
    },
    shows: 'First choice',
    docs: true
  },
  { name: 'my-visits', as: 'tenant', path: '/my-visits', shows: 'Confirmed', docs: true },
  {
    name: 'my-visits-past',
    as: 'tenant',
    path: '/my-visits',
    steps: (page) => tap(page, 'radio', 'Past'),
    shows: 'How was it?'
  },
  {
    name: 'visit-move',
    as: 'tenant',
    path: async (person) =>
      `/properties/${(await find(person, 'status=confirmed', ({ note }) => note)).propertyId}/visit`,
    shows: 'Your note goes with it'
  },
  {
    name: 'visit-confirmed',
    as: 'tenant',
    path: visitPage('status=confirmed'),
    shows: 'Where to meet',
    docs: true
  },
  { name: 'visit-pending', as: 'tenant', path: visitPage('status=pending'), shows: 'Request sent' },
  {
    name: 'visit-declined',
    as: 'tenant',
    path: visitPage('status=declined'),
    shows: 'offered these times',
    docs: true
  },
  {
    name: 'visit-expired',
    as: 'tenant',
    path: visitPage('status=cancelled'),
    shows: 'Nearest free times'
  },
  {
    name: 'visit-done',
    as: 'tenant',
    path: visitPage('status=done'),
    shows: 'What did you think?'
  },
  {
    name: 'visit-verdict',
    as: 'tenant',
    path: visitPage('status=done'),
    steps: (page) => tap(page, 'button', 'Not interested'),
    shows: 'What put you off?'
  },
  {
    name: 'visit-inbox',
    as: 'owner',
    path: '/requests/visits',
    shows: 'Waiting for your answer',
    docs: true
  },
  {
    name: 'visit-agenda',
    as: 'owner',
    path: '/requests/visits',
    steps: (page) => tap(page, 'radio', 'Agenda'),
    shows: 'no time between them',
    docs: true
  },
  {
    name: 'visit-request',
    as: 'owner',
    path: visitPage('status=pending', ({ choices }) => choices.length > 1),
    shows: 'earlier no-show'
  },
  {
    name: 'visit-travel-warning',
    as: 'owner',
    path: visitPage('status=pending', ({ note }) => note?.includes('terrace')),
    steps: (page) => tap(page, 'button', /^Confirm /),
    shows: 'Can you get there in time?'
  },
  {
    name: 'visit-decline',
    as: 'owner',
    path: visitPage('status=pending'),
    async steps(page) {
      await tap(page, 'button', 'Decline or offer other times')
      await tap(page, 'radio', 'I am busy then')
      await tap(page, 'button', /^Offer other times/)
      await day(page, 5).click()
      await tap(page, 'checkbox', '10:30 am')
    },
    shows: 'Decline and offer 1 time'
  },
  {
    name: 'visit-let',
    as: 'owner',
    path: visitPage('status=pending', ({ related }) => related),
    async steps(page) {
      await tap(page, 'button', 'Decline or offer other times')
      await tap(page, 'radio', 'It has been let')
    },
    shows: 'Pause the listing too'
  },
  {
    name: 'visit-offered',
    as: 'owner',
    path: visitPage('status=declined', ({ otherTimes }) => otherTimes.length),
    shows: 'You offered these times'
  },
  {
    name: 'visit-review',
    as: 'owner',
    path: reviewPage,
    shows: 'still on unless you cancel',
    docs: true
  },
  {
    name: 'visit-hosting',
    as: 'owner',
    path: visitPage('status=confirmed', ({ note }) => note),
    shows: 'Their note'
  },
  {
    name: 'visit-change-host',
    as: 'owner',
    path: visitPage('status=confirmed', ({ isHost }) => !isHost),
    steps: (page) => tap(page, 'button', 'Change host'),
    shows: 'Show it myself'
  },
  {
    name: 'visit-manager',
    as: 'manager',
    path: visitPage('status=confirmed', ({ isHost }) => isHost),
    shows: 'You confirmed'
  },
  { name: 'availability', as: 'owner', path: '/availability', shows: 'Blocked dates', docs: true },
  {
    name: 'availability-hours',
    as: 'owner',
    path: '/availability',
    steps: (page) => tap(page, 'button', /^Saturday/),
    shows: 'On these days'
  },
  {
    name: 'availability-block',
    as: 'owner',
    path: '/availability',
    steps: (page) => tap(page, 'button', 'Block dates'),
    shows: 'First day'
  },
  {
    name: 'visit-settings',
    as: 'owner',
    path: async (owner) =>
      `/properties/${(await find(owner, 'status=confirmed', ({ isHost }) => !isHost)).propertyId}/visit-settings`,
    shows: 'Who shows this place',
    docs: true
  }
]
