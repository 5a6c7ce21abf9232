import { tokenIn } from '@/server/testing/joining'

import { personFor } from '../support/demo'

async function sharedHome(server) {
  const owner = await personFor(server, 'owner')
  const { items } = await owner.get('/me/properties')
  const { id } = items.find(({ type, status }) => type === 'pg' && status === 'available')
  return { id, ...(await owner.post(`/properties/${id}/link`)) }
}
const link = async (_reader, server) => `/home/${tokenIn((await sharedHome(server)).url)}`
const screenOf = (name) => async (_reader, server) =>
  `/properties/${(await sharedHome(server)).id}/${name}`
const press = (page, name) => page.getByRole('button', { name }).click()

export default [
  { name: 'share-listing', as: 'owner', path: screenOf('share'), shows: 'Gate sign', docs: true },
  {
    name: 'share-as-manager',
    as: 'manager',
    path: '/profile',
    async steps(page) {
      await press(page, /^Share a listing/)
      await page
        .getByRole('button', { name: /Gulmohar/ })
        .last()
        .click()
    },
    shows: 'Gate sign'
  },
  { name: 'link-listing', as: null, path: link, shows: 'See free times', docs: true },
  {
    name: 'link-times',
    as: null,
    path: link,
    steps: (page) => press(page, 'See free times'),
    docs: true
  },
  {
    name: 'link-details',
    as: null,
    path: link,
    async steps(page) {
      await page.getByRole('checkbox').first().click()
      await page.getByLabel('Full name').fill('Kiran Rao')
    },
    shows: 'Send code',
    docs: true
  },
  {
    name: 'visit-about-you',
    as: 'tenant',
    path: screenOf('visit'),
    steps: (page) => press(page, /^About you/),
    shows: 'Move-in date'
  }
]
