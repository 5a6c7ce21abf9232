import { tap, ticketAbout } from './tickets'

const quoted = ticketAbout('deep clean')
const leak = ticketAbout('pantry sink')

async function pickTwoTimes(page) {
  await tap('Offer other times')(page)
  for (const name of ['7:30 am', '9:00 am']) await page.getByRole('checkbox', { name }).click()
}

// prettier-ignore
export default [
  {
    name: 'quote-today', as: 'owner', path: '/dashboard', shows: 'Quotes to approve', docs: true,
    steps: (page) => page.getByText('Quotes to approve').evaluate((node) => node.scrollIntoView({ block: 'center' }))
  },
  { name: 'quote-owner', as: 'owner', path: quoted, shows: 'Quote from', docs: true },
  { name: 'quote-decline', as: 'owner', path: quoted, steps: tap(/^Decline/), shows: 'Too high' },
  { name: 'quote-high-bill', as: 'owner', path: ticketAbout('washbasin'), shows: 'above the quote' },
  { name: 'quote-limits', as: 'owner', path: '/staff', steps: tap('Approval limits'), shows: 'Leave one empty' },
  { name: 'quote-new', as: 'staff', path: leak, steps: tap(/^Quote$/), shows: 'Total price' },
  { name: 'time-answer', as: 'tenant', path: leak, shows: 'Does this suit you?', docs: true },
  { name: 'time-others', as: 'tenant', path: leak, steps: pickTwoTimes, shows: 'Pick up to 3' },
  { name: 'time-offered', as: 'owner', path: ticketAbout('cricket ball'), shows: 'Tap one to agree', docs: true }
]
