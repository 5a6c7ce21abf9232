const tap =
  (...names) =>
  async (page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click()
  }

const jobAbout = (words) => async (person) =>
  `/tickets/${(await person.get(`/tickets?q=${words}`)).items[0].id}`
const accepted = { as: 'owner', path: jobAbout('faucet') }
const opened = { as: 'owner', path: jobAbout('exhaust') }

export default [
  { name: 'job-accepted', ...accepted, shows: 'Job link', docs: true },
  { name: 'job-record', ...opened, steps: tap('Record a step'), shows: 'Gave a time', docs: true },
  {
    name: 'job-withdraw',
    ...opened,
    steps: tap('Job link', 'Withdraw the link'),
    shows: 'stops working'
  },
  { name: 'job-done', as: 'owner', path: jobAbout('backs+up'), shows: 'Read-only for' },
  { name: 'job-assign', ...accepted, steps: tap(/^Assigned to/), shows: 'By link', docs: true },
  {
    name: 'add-tradesperson',
    ...accepted,
    steps: tap(/^Assigned to/, /^Add a tradesperson/),
    shows: 'Save and assign'
  },
  { name: 'tradespeople', as: 'manager', path: '/tradespeople', shows: 'Electrical, Appliance' },
  {
    name: 'tradesperson',
    as: 'owner',
    path: '/staff',
    steps: tap(/^Imran Pasha/),
    shows: 'Remove this tradesperson'
  }
]
