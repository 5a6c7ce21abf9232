import { tokenIn } from '@/server/testing/joining'

import { personFor } from '../support/demo'

/** The link of the first job that a search for these words finds. */
const jobAbout = (words) => async (_nobody, server) => {
  const owner = await personFor(server, 'owner')
  const { items } = await owner.get(`/tickets?q=${encodeURIComponent(words)}`)
  return `/job/${tokenIn((await owner.post(`/tickets/${items[0].id}/link`)).url)}`
}
const tap = (name) => (page) => page.getByRole('button', { name, exact: true }).click()
const [offered, taken] = [jobAbout('exhaust fan rattles'), jobAbout('health faucet')]

export default [
  { name: 'job-new', as: null, path: offered, shows: 'Can you do this job?', docs: true },
  { name: 'job-no', as: null, path: offered, steps: tap('No'), shows: 'Too far' },
  { name: 'job-taken', as: null, path: taken, shows: 'On my way', docs: true },
  { name: 'job-ended', as: null, path: '/job/jEnded', shows: 'This link no longer works' }
]
