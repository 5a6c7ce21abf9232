const INBOX = '/requests/maintenance'

/** The path of the first ticket that a search for these words finds. */
export const ticketAbout =
  (words, more = '') =>
  async (person) => {
    const { items } = await person.get(`/tickets?q=${encodeURIComponent(words)}`)
    return `/tickets/${items[0].id}${more}`
  }
export const tap =
  (...names) =>
  async (page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click()
  }
const leak = ticketAbout('pantry sink')

async function selectTwo(page) {
  await tap(/^More$/, 'Select several')(page)
  for (const name of [/switchboard/, /water pump/])
    await page.getByRole('checkbox', { name }).click()
}

async function searchResidents(page) {
  await page.getByRole('searchbox').fill('an')
  await page.getByRole('button', { name: /\+91/ }).first().waitFor()
}

async function logComplaint(page) {
  await searchResidents(page)
  await tap(/\+91/)(page)
  await page.getByRole('radio', { name: 'Geyser not heating' }).click()
}

async function ticketsOfResident(person) {
  const { items } = await person.get('/tickets?q=washbasin')
  return `/tickets/history?residentId=${items[0].bookingId}`
}

export default [
  { name: 'ticket-inbox', as: 'owner', path: INBOX, shows: /^Emergency$/, docs: true },
  {
    name: 'ticket-assign',
    as: 'owner',
    path: INBOX,
    steps: tap(/^Assign #/),
    shows: 'Best fit',
    docs: true
  },
  { name: 'ticket-filters', as: 'owner', path: INBOX, steps: tap('Filters'), shows: 'Unassigned' },
  { name: 'ticket-selection', as: 'owner', path: INBOX, steps: selectTwo, shows: '2 selected' },
  { name: 'ticket-owner', as: 'owner', path: leak, shows: 'Timeline', docs: true },
  {
    name: 'ticket-menu',
    as: 'owner',
    path: leak,
    steps: tap('More actions'),
    shows: 'I fixed it myself'
  },
  {
    name: 'ticket-repair-time',
    as: 'owner',
    path: leak,
    steps: tap(/^Repair time/),
    shows: 'Set time'
  },
  {
    name: 'ticket-urgency',
    as: 'owner',
    path: leak,
    steps: tap(/^Due/),
    shows: 'How urgent is it?'
  },
  {
    name: 'ticket-grouping',
    as: 'owner',
    path: leak,
    steps: tap('More actions', 'Group under'),
    shows: 'The lift is out of order'
  },
  {
    name: 'ticket-group',
    as: 'owner',
    path: ticketAbout('water pump'),
    steps: (page) => page.getByText('Timeline').scrollIntoViewIfNeeded(),
    shows: 'Reported by'
  },
  {
    name: 'ticket-group-waiting',
    as: 'owner',
    path: ticketAbout('water pump'),
    async steps(page) {
      await tap(/^Waiting for:/)(page)
      await page.getByRole('radio', { name: 'Waiting for a resident' }).click()
      await page.getByRole('checkbox').first().click()
    },
    shows: 'and to no other resident'
  },
  {
    name: 'ticket-group-left',
    as: 'owner',
    path: ticketAbout('internet is down'),
    shows: 'No reports left'
  },
  {
    name: 'ticket-edit',
    as: 'owner',
    path: leak,
    steps: tap('Change category or room'),
    shows: 'Room or spot'
  },
  { name: 'ticket-follow-up', as: 'owner', path: ticketAbout('AC drips'), shows: 'What was tried' },
  {
    name: 'ticket-timeline',
    as: 'owner',
    path: ticketAbout('sparked'),
    steps: (page) => page.getByRole('listitem').last().scrollIntoViewIfNeeded(),
    shows: 'Before',
    docs: true
  },
  { name: 'ticket-new-by-owner', as: 'owner', path: '/tickets/new', shows: 'Create ticket' },
  {
    name: 'ticket-reporters',
    as: 'owner',
    path: '/tickets/new',
    steps: searchResidents,
    shows: 'Keep typing'
  },
  {
    name: 'ticket-logging',
    as: 'manager',
    path: '/tickets/new',
    steps: logComplaint,
    shows: 'Quick check'
  },
  { name: 'ticket-history', as: 'owner', path: ticketsOfResident, shows: /washbasin/ },
  { name: 'ticket-emergency', as: 'owner', path: ticketAbout('switchboard'), shows: 'Timeline' },
  { name: 'manager-inbox', as: 'manager', path: INBOX, shows: /^Submitted$/ },
  { name: 'tasks', as: 'staff', path: '/tasks', shows: 'Start work', docs: true },
  { name: 'task', as: 'staff', path: leak, shows: 'Start work', docs: true },
  { name: 'task-note', as: 'staff', path: leak, steps: tap('Add a note'), shows: 'Nobody home' },
  {
    name: 'task-waiting',
    as: 'staff',
    path: ticketAbout('geyser'),
    steps: tap(/^Waiting for:/),
    shows: 'No longer waiting'
  },
  {
    name: 'task-completion',
    as: 'staff',
    path: ticketAbout('geyser', '/complete'),
    shows: 'Before photos',
    docs: true
  },
  { name: 'maintenance', as: 'tenant', path: '/maintenance', shows: /^Rate$/ },
  { name: 'ticket-new', as: 'tenant', path: '/tickets/new', shows: 'Me too', docs: true },
  {
    name: 'ticket-verdict',
    as: 'tenant',
    path: ticketAbout('washbasin'),
    shows: 'How was the repair?',
    docs: true
  }
]
